import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: number | string) {
  let drawCount = 0;
  const getFraction = () =>
    createHash('md5').update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    isBelow: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)]!,
  };
}
