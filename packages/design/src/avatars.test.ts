import { expect, it } from 'vitest';
import { getInitials } from './avatars';

it.each([
  ['ada king lovelace', 'AL'],
  ['Mum ❤️', 'M'],
  ['Ольга Иванова', 'ОИ'],
  ['山田', '山'],
  ['+1 202 555 0143', null],
])('takes from "%s" the initials %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
