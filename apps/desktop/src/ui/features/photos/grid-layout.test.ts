import { expect, it } from 'vitest';
import { findNeighbor, layOutRows } from './grid-layout';

const createPhoto = (id, day, hour) => ({ id, takenAt: new Date(2026, 4, day, hour).getTime() });
const rows = layOutRows(
  [
    ...['a', 'b', 'c', 'd'].map((id) => createPhoto(id, 2, 0)),
    ...['e', 'f'].map((id) => createPhoto(id, 1, 23)),
  ],
  3,
);

it('starts a header at local midnight and wraps each day', () => {
  const summaries = rows.map(
    ({ type, photos }) => `${type} ${photos.map(({ id }) => id).join('')}`,
  );
  expect(summaries).toEqual(['header abcd', 'tiles abc', 'tiles d', 'header ef', 'tiles ef']);
});

it.each([
  ['ArrowRight', 'd', 'e'],
  ['ArrowLeft', 'd', 'c'],
  ['ArrowDown', 'c', 'd'],
  ['ArrowUp', 'f', 'd'],
  ['Home', 'f', 'a'],
  ['End', 'a', 'f'],
  ['ArrowLeft', 'a', undefined],
  ['ArrowDown', 'e', undefined],
])('%s moves from %s to %s', (key, id, expectedId) => {
  expect(findNeighbor(rows, id, key)?.id).toBe(expectedId);
});
