import { JOB_CHUNK_BYTES } from '@nearside/protocol/features/transfer';
import { expect, test } from 'vitest';
import { createChunkGate } from '../support/chunk-gate';
import { startTransferDevices, type Direction } from '../support/transfers';

/** Holds a transfer before its first chunk, and returns that chunk's request. */
async function holdFirstChunk(direction: Direction) {
  const gate = createChunkGate(0);
  const devices = await startTransferDevices({ phone: { prepare: gate.install } });
  const id = await devices.send(direction, [
    await devices.createSource('a.bin', JOB_CHUNK_BYTES.lan + 1),
  ]);
  await expect.poll(() => gate.heldRequests).toHaveLength(2);
  const { url, body } = gate.heldRequests.find((request) => request.url.endsWith('/0'));
  return { ...devices, gate, id, url, body };
}

const postStatus = async (url, body) => (await fetch(url, { method: 'POST', body })).status;

test('a download without the stream’s key is refused', async () => {
  const { url } = await holdFirstChunk('toPhone');
  expect(await postStatus(url, new Uint8Array(28))).toBe(403);
});

test('a chunk is refused at another offset', async () => {
  const { url, body } = await holdFirstChunk('toPc');
  expect(await postStatus(url.replace(/0$/, String(JOB_CHUNK_BYTES.lan)), body)).toBe(403);
});

test('an altered chunk does not disturb the transfer', async () => {
  const { url, body, gate, id, waitForJobs } = await holdFirstChunk('toPc');
  expect(await postStatus(url, Uint8Array.from(body).fill(0, 100, 110))).toBe(403);
  gate.release();
  await waitForJobs(id, { status: 'done' });
});

test('a stream is closed once its job has ended', async () => {
  const { url, body, gate, id, waitForJobs } = await holdFirstChunk('toPhone');
  gate.release();
  await waitForJobs(id, { status: 'done' });
  expect(await postStatus(url, body)).toBe(404);
});
