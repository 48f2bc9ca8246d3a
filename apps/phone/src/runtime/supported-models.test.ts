import { expect, test } from 'vitest';
import { matchesModel } from './supported-models';

test.each([
  ['Pixel 9', 'pixel 9'],
  ['Pixel 9*', 'Pixel 9 Pro XL'],
  ['SM-S9*B', 'SM-S916B'],
  ['Phone (2)', 'Phone (2)'],
])('"%s" matches the model "%s"', (pattern, model) => {
  expect(matchesModel(pattern, model)).toBe(true);
});

test.each([
  ['Pixel 9', 'Pixel 9 Pro'],
  ['Pixel.9', 'Pixel 9'],
  ['', 'Pixel 9'],
])('"%s" does not match the model "%s"', (pattern, model) => {
  expect(matchesModel(pattern, model)).toBe(false);
});
