import { CHUNK_BYTES } from '@nearside/protocol/features/transfer';
import { expect, test, vi } from 'vitest';
import { systemScheduler } from '../tasks/system-scheduler';
import { openFileSink } from './file-sink';

const CHUNK = new Uint8Array(CHUNK_BYTES);

/** `stagedSizes` is what an earlier run left behind, by file index. */
async function openSink(
  sizes,
  { stagedSizes = {}, checkpoint = { committedBytes: 0, completeCount: 0 } } = {},
) {
  const steps = [];
  const staging = {
    prepare: async () => {},
    write: vi.fn(async (index, offset, bytes) => {
      stagedSizes[index] = Math.max(stagedSizes[index] ?? 0, offset + bytes.length);
    }),
    sync: async (index) => void steps.push(`sync ${index}`),
    getSize: async (index) => stagedSizes[index] ?? null,
    publish: async (index) => void steps.push(`publish ${index}`),
  };
  const sink = await openFileSink({
    files: sizes.map((size) => ({ path: 'a', mime: '', size, modifiedAt: null })),
    staging,
    scheduler: systemScheduler,
    checkpoint,
    publishedCount: 0,
    saveCheckpoint: async ({ committedBytes }) => void steps.push(`save ${committedBytes}`),
    onPublished: () => {},
    onComplete: () => steps.push('complete'),
    onError: (error) => steps.push(error),
  });
  return { sink, staging, steps };
}

test('the offset passes a chunk only when every earlier one is written', async () => {
  const { sink } = await openSink([3 * CHUNK_BYTES]);
  await sink.write(CHUNK_BYTES, CHUNK);
  expect(sink.getOffset()).toBe(0);
  await sink.write(0, CHUNK);
  expect(sink.getOffset()).toBe(2 * CHUNK_BYTES);
});

test('a repeated chunk is written once', async () => {
  const { sink, staging } = await openSink([2 * CHUNK_BYTES]);
  await Promise.all([sink.write(0, CHUNK), sink.write(0, CHUNK)]);
  await sink.write(0, CHUNK);
  expect(staging.write).toHaveBeenCalledTimes(1);
});

test.each([
  ['short', 0, CHUNK.subarray(1)],
  ['misaligned', 1, CHUNK],
  ['surplus', 2 * CHUNK_BYTES, CHUNK],
])('a %s chunk is refused', async (_name, offset, bytes) => {
  const { sink } = await openSink([2 * CHUNK_BYTES]);
  await expect(sink.write(offset, bytes)).rejects.toMatchObject({ code: 'transfer_corrupt' });
});

test('a checkpoint syncs the partial file, is saved, and only then publishes', async () => {
  const { sink, steps } = await openSink([CHUNK_BYTES, 2 * CHUNK_BYTES]);
  await sink.write(0, CHUNK);
  await sink.write(CHUNK_BYTES, CHUNK);
  await sink.flush();
  expect(steps).toEqual(['sync 1', `save ${2 * CHUNK_BYTES}`, 'publish 0']);
});

test('after a crash while publishing, only the files that are still staged are published', async () => {
  const checkpoint = { committedBytes: 6, completeCount: 2 };
  const { sink, steps } = await openSink([3, 3], { stagedSizes: { 1: 3 }, checkpoint });
  await sink.flush();
  expect(steps).toEqual(['save 6', 'publish 1', 'complete']);
});

test('a partial file that was lost is received again from its start', async () => {
  const checkpoint = { committedBytes: 3 + CHUNK_BYTES, completeCount: 1 };
  const { sink } = await openSink([3, 2 * CHUNK_BYTES], { checkpoint });
  expect(sink.getOffset()).toBe(3);
});
