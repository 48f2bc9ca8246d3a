import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { KB, LinkError, MB } from '@nearside/protocol';
import { JOB_CHUNK_BYTES } from '@nearside/protocol/features/transfer';
import { describe, expect, test, vi } from 'vitest';
import { createChunkGate } from '../support/chunk-gate';
import { createContentExchanges, testContent } from '../support/content';
import { getRoomRef } from '../support/firebase-admin';
import { createMarker, startMarkerCheck } from '../support/marker-check';
import { getRoomId } from '../support/relay-recorder';
import { hashFile, startTransferDevices } from '../support/transfers';

const ON_RELAY = { hasBackend: true, phone: { connection: 'otherNetwork' } } as const;

async function expectNoObjects({ phone, pairingId }) {
  const objects = getRoomRef(await getRoomId(phone, pairingId)).collection('objects');
  await expect.poll(async () => (await objects.listDocuments()).length).toBe(0);
}

describe.each(['toPhone', 'toPc'] as const)('a file %s through the relay', (direction) => {
  test('arrives intact, unreadable on the way, and leaves no object', async () => {
    const devices = await startTransferDevices(ON_RELAY);
    const { findMarker } = await startMarkerCheck(devices);
    const marker = createMarker();
    const path = await devices.createSource(`${marker}.txt`, Buffer.alloc(MB + KB, marker));

    await devices.waitForJobs(await devices.send(direction, [path]), {
      status: 'done',
      route: 'relay',
    });

    expect(await hashFile(join(devices.getOutputDirectory(direction), `${marker}.txt`))).toBe(
      await hashFile(path),
    );
    expect(await findMarker(marker)).toEqual([]);
    await expectNoObjects(devices);
  });

  test('needs the local network above 100 MB', async () => {
    const { createSource, send, getJobs } = await startTransferDevices(ON_RELAY);
    const path = await createSource('large.bin', '');
    await truncate(path, 100 * MB + 1);
    const jobs = Object.values(await getJobs(await send(direction, [path]))).filter(Boolean);
    expect(jobs).toMatchObject([{ status: 'failed', error: 'local_network_required' }]);
  });

  test('continues a transfer that began on the LAN', async () => {
    const gate = createChunkGate(JOB_CHUNK_BYTES.lan);
    const devices = await startTransferDevices({
      hasBackend: true,
      phone: { prepare: gate.install },
    });
    const path = await devices.createSource('a.bin', JOB_CHUNK_BYTES.lan + MB);
    const id = await devices.send(direction, [path]);
    await expect.poll(() => gate.heldRequests).toHaveLength(1);

    devices.phone.network.setConnection('otherNetwork');

    await devices.waitForJobs(id, { status: 'done', route: 'relay' });
    expect(await hashFile(join(devices.getOutputDirectory(direction), 'a.bin'))).toBe(
      await hashFile(path),
    );
  });
});

test('mobile data carries a file only once it is allowed', async () => {
  const { phone, createSource, send, waitForJobs, getPhoneJobs } = await startTransferDevices({
    hasBackend: true,
    phone: { connection: 'mobileData' },
  });
  const id = await send('toPhone', [await createSource('a.txt', 'a')]);
  await waitForJobs(id, { status: 'failed', error: 'mobile_data_disabled', transferredBytes: 0 });

  await phone.runtime.settings.update((settings) => ({ ...settings, isMobileDataAllowed: true }));
  getPhoneJobs().retry(id);
  await waitForJobs(id, { status: 'done' });
});

test('an object store error fails the job on both devices', async () => {
  const { createSource, send, waitForJobs, getDesktopPeer } = await startTransferDevices(ON_RELAY);
  vi.spyOn(getDesktopPeer().getDataPath().objectStore, 'put').mockRejectedValue(
    new LinkError('unavailable'),
  );
  await waitForJobs(await send('toPhone', [await createSource('a.txt', 'a')]), {
    status: 'failed',
    error: 'unavailable',
  });
});

test('a relay transfer outlasts a lost connection', async () => {
  const { phone, createSource, send, waitForJobs, getPhonePeer, getJobs } =
    await startTransferDevices(ON_RELAY);
  vi.spyOn(getPhonePeer().getDataPath().objectStore, 'put').mockImplementationOnce(async () => {
    phone.network.setConnection('none');
    throw new LinkError('unavailable');
  });
  const id = await send('toPc', [await createSource('a.txt', 'a')]);
  await expect.poll(() => phone.network.getState().type).toBe('none');
  await expect
    .poll(async () => (await getJobs(id)).onPhone.status, { timeout: 15_000 })
    .toBe('queued');

  phone.network.setConnection('otherNetwork');
  await waitForJobs(id, { status: 'done' });
});

test('content crosses the relay in both directions and leaves no object', async () => {
  const devices = await startTransferDevices(ON_RELAY);
  const { phone, desktop } = createContentExchanges(devices);
  for (const exchange of [phone, desktop]) {
    const { bytes } = await exchange.fetch(testContent, { size: 600 * KB, text: 'abc' });
    expect(Buffer.alloc(600 * KB, 'abc').equals(bytes)).toBe(true);
  }
  await expectNoObjects(devices);
});
