import { expect, it } from 'vitest';
import { countSegments } from './sms-segments';

it.each([
  [160, 'a', 1],
  [161, 'a', 2],
  [1600, 'a', 11],
  [80, '€', 1],
  [81, '€', 2],
  [70, 'ê', 1],
  [71, 'ê', 2],
  [35, '😀', 1],
  [36, '😀', 2],
  [67, '😀', 3],
])('counts %i × %s as %i segments', (length, character, expected) => {
  expect(countSegments(character.repeat(length)).segmentCount).toBe(expected);
});

it('reports the room left in the last segment', () => {
  expect(countSegments('a'.repeat(161)).remainingCount).toBe(145);
});
