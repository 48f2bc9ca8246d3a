import { expect, test } from 'vitest';
import { selectPhone } from './select-phone';

const WORK = { pairingId: 'id-1', name: 'Work Phone' };
const HOME = { pairingId: 'id-2', name: 'Pixel 9' };

test('the only phone needs no selector', () => {
  expect(selectPhone([WORK], undefined)).toBe(WORK);
});

test.each([' work  PHONE ', 'ID-1'])('the selector "%s" matches', (selector) => {
  expect(selectPhone([WORK, HOME], selector)).toBe(WORK);
});

test('several phones without a selector are listed in the error', () => {
  expect(() => selectPhone([WORK, HOME], undefined)).toThrow(/--phone.*Work Phone.*Pixel 9/);
});

test('an unknown selector is named in the error', () => {
  expect(() => selectPhone([WORK], 'Tablet')).toThrow('No paired phone is called "Tablet"');
});

test('the error says when no phone is paired', () => {
  expect(() => selectPhone([], undefined)).toThrow('No phone is paired');
});
