import pLimit from 'p-limit';

/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  return pLimit(1);
}
