import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MB, MINUTE_MS } from '@nearside/protocol';
import { JOB_CHUNK_BYTES, JOB_CHUNKS_IN_FLIGHT } from '@nearside/protocol/features/transfer';
import { describe, expect, test } from 'vitest';
import { createChunkGate } from '../support/chunk-gate';
import { hashFile, listFiles, startTransferDevices } from '../support/transfers';

const HOLD_OFFSET = 2 * JOB_CHUNK_BYTES.lan;
/** Leaves one chunk unread beyond those in flight. */
const LARGE_FILE_BYTES = HOLD_OFFSET + JOB_CHUNKS_IN_FLIGHT.lan * JOB_CHUNK_BYTES.lan + MB;

describe.each(['toPhone', 'toPc'] as const)('an interrupted transfer %s', (direction) => {
  /** Sends a small file and a large one, and holds the transfer at `HOLD_OFFSET`. */
  async function startHeldTransfer() {
    const gate = createChunkGate(HOLD_OFFSET);
    const desktopOptions = { host: '127.0.0.1' };
    const devices = await startTransferDevices({
      phone: { prepare: gate.install },
      desktop: desktopOptions,
    });
    const smallPath = await devices.createSource('small.txt', 'small');
    const path = await devices.createSource('large.bin', LARGE_FILE_BYTES);
    const id = await devices.send(direction, [smallPath, path]);
    await expect.poll(() => gate.heldRequests).toHaveLength(JOB_CHUNKS_IN_FLIGHT.lan);
    const output = devices.getOutputDirectory(direction);
    const listReceivedFiles = async () => [
      ...(await listFiles(output)),
      ...(await listFiles(join(devices.phone.directory, 'staging'))),
    ];

    async function expectCompleteFiles() {
      await devices.waitForJobs(id, { status: 'done' });
      expect(await hashFile(join(output, 'large.bin'))).toBe(await hashFile(path));
      await expect.poll(listReceivedFiles).toEqual(['large.bin', 'small.txt']);
    }

    async function expectResumedAtHoldOffset() {
      await expectCompleteFiles();
      expect(Math.min(...gate.offsets)).toBe(HOLD_OFFSET);
    }

    async function disconnect() {
      devices.phone.network.setConnection('none');
      await devices.waitForRoute(null);
      gate.release();
    }

    return {
      ...devices,
      gate,
      desktopOptions,
      id,
      path,
      disconnect,
      listReceivedFiles,
      expectCompleteFiles,
      expectResumedAtHoldOffset,
    };
  }

  const listPartialFiles = (paths: string[]) => paths.filter((path) => path !== 'small.txt');

  test('resumes at the acknowledged offset after the link is cut', async () => {
    const { phone, disconnect, expectResumedAtHoldOffset } = await startHeldTransfer();
    await disconnect();
    phone.network.setConnection('sameNetwork');
    await expectResumedAtHoldOffset();
  });

  test('resumes after the phone restarts', async () => {
    const { phone, disconnect, expectResumedAtHoldOffset } = await startHeldTransfer();
    await disconnect();
    await phone.restart();
    phone.network.setConnection('sameNetwork');
    await expectResumedAtHoldOffset();
  });

  test('resumes after the companion restarts', async () => {
    const { phone, desktop, gate, expectResumedAtHoldOffset } = await startHeldTransfer();
    await desktop.restart();
    gate.release();
    await phone.runtime.link.reconnect();
    await expectResumedAtHoldOffset();
  });

  test('resumes after the computer’s address changes', async () => {
    const { phone, desktop, desktopOptions, disconnect, expectResumedAtHoldOffset } =
      await startHeldTransfer();
    await disconnect();
    desktopOptions.host = '127.0.0.2';
    await desktop.restart();
    phone.discovery.setAnnouncements([{ address: '127.0.0.2', port: desktop.lanPort }]);
    phone.network.setConnection('sameNetwork');
    await expectResumedAtHoldOffset();
  });

  test('resumes after a pause', async () => {
    const { phone, gate, id, waitForJobs, expectResumedAtHoldOffset } = await startHeldTransfer();
    phone.runtime.pause.setPaused(true);
    await waitForJobs(id, { status: 'queued', error: 'paused' });
    gate.release();
    phone.runtime.pause.setPaused(false);
    await expectResumedAtHoldOffset();
  });

  test('fails on both devices after 10 minutes apart, and leaves no partial file', async () => {
    const { clock, id, disconnect, waitForJobs, listReceivedFiles } = await startHeldTransfer();
    await disconnect();
    await clock.advance(10 * MINUTE_MS);
    await waitForJobs(id, { status: 'failed', error: 'transfer_stalled' });
    await expect.poll(async () => listPartialFiles(await listReceivedFiles())).toEqual([]);
  });

  test('fails when the source changed meanwhile, and a retry sends the new bytes', async () => {
    const { phone, desktop, pairingId, id, path, disconnect, waitForJobs, expectCompleteFiles } =
      await startHeldTransfer();
    await disconnect();
    await writeFile(path, randomBytes(LARGE_FILE_BYTES));
    phone.network.setConnection('sameNetwork');
    await waitForJobs(id, { status: 'failed', error: 'source_changed' });
    await desktop.api.files.retry({ pairingId, id });
    await expectCompleteFiles();
  });

  test('leaves no partial file when the source vanishes', async () => {
    const { gate, id, path, waitForJobs, listReceivedFiles } = await startHeldTransfer();
    await rm(path);
    gate.release();
    await waitForJobs(id, { status: 'failed', error: 'source_missing' });
    await expect.poll(async () => listPartialFiles(await listReceivedFiles())).toEqual([]);
  });

  test('leaves no partial file when it is cancelled', async () => {
    const { id, getPhoneJobs, waitForJobs, listReceivedFiles } = await startHeldTransfer();
    getPhoneJobs().cancel(id);
    await waitForJobs(id, { status: 'cancelled' });
    await expect.poll(async () => listPartialFiles(await listReceivedFiles())).toEqual([]);
  });

  test('learns of a cancellation that happened while offline', async () => {
    const { phone, desktop, pairingId, clock, id, disconnect, waitForRoute, waitForJobs } =
      await startHeldTransfer();
    await disconnect();
    await desktop.api.files.cancel({ pairingId, id });
    phone.network.setConnection('sameNetwork');
    await waitForRoute('lan');
    await clock.advance(MINUTE_MS / 6);
    await waitForJobs(id, { status: 'cancelled' });
  });

  test('fails when Files is turned off', async () => {
    const { phone, pairingId, id, waitForJobs } = await startHeldTransfer();
    await phone.runtime.toggles.setEnabled(pairingId, 'files', false);
    await waitForJobs(id, { status: 'failed', error: 'feature_disabled' });
  });

  test('leaves no partial file when the devices are unpaired', async () => {
    const { phone, pairingId, listReceivedFiles } = await startHeldTransfer();
    await phone.runtime.link.unpair(pairingId);
    await expect.poll(async () => listPartialFiles(await listReceivedFiles())).toEqual([]);
  });
});
