import { createDeferred } from '@nearside/link';
import { expect, it, vi } from 'vitest';
import { startPairedDevices } from '../support/devices';

const EMPTY_PHONE = { peerCount: 0, activityRowCount: 0, appearance: 'system' };

async function startDevicesWithData() {
  const devices = await startPairedDevices();
  const { phone, desktop, pairingId } = devices;
  await desktop.api.links.send({ pairingId, address: 'example.com' });
  await phone.runtime.settings.update((settings) => ({ ...settings, appearance: 'dark' }));

  const describePhone = async () => ({
    peerCount: phone.runtime.link.store.getState().peers.length,
    activityRowCount: (await phone.database.getAll('SELECT id FROM activity')).length,
    appearance: phone.runtime.settings.store.getState().appearance,
  });
  return { ...devices, describePhone };
}

it('finishes at the next start when the process ends midway', async () => {
  const { phone, describePhone } = await startDevicesWithData();
  const unpair = vi.spyOn(phone.runtime.link, 'unpair').mockReturnValue(createDeferred().promise);
  void phone.runtime.deleteMyData();
  await vi.waitFor(() => expect(unpair).toHaveBeenCalled());
  await phone.restart();
  expect(await describePhone()).toEqual(EMPTY_PHONE);
});

it('is not repeated at the next start once it has finished', async () => {
  const { phone, desktop, pair, describePhone } = await startDevicesWithData();
  await phone.runtime.deleteMyData();
  await pair(phone, desktop);
  await phone.restart();
  expect(await describePhone()).toMatchObject({ peerCount: 1 });
});

it('wipes everything else when a feature’s listener fails', async () => {
  const { phone, describePhone } = await startDevicesWithData();
  vi.spyOn(phone.runtime.services.notifier, 'dismiss').mockRejectedValue(new Error());
  await phone.runtime.deleteMyData();
  expect(await describePhone()).toEqual(EMPTY_PHONE);
});

it('wipes everything else, and reports the failure, when a key cannot be deleted', async () => {
  const { phone, describePhone } = await startDevicesWithData();
  vi.spyOn(phone.runtime.services.secrets, 'delete').mockRejectedValueOnce(new Error('keystore'));
  await expect(phone.runtime.deleteMyData()).rejects.toThrow('keystore');
  expect(await describePhone()).toEqual(EMPTY_PHONE);
});

it('removes a pairing whose key is missing', async () => {
  const { phone, pairingId } = await startDevicesWithData();
  await phone.secrets.delete(`pairing.${pairingId}`);
  await phone.restart();
  await phone.runtime.deleteMyData();
  expect(await phone.database.getAll('SELECT id FROM pairings')).toEqual([]);
});

it('clears the cache of decoded photos and picked files', async () => {
  const { phone } = await startDevicesWithData();
  await phone.runtime.deleteMyData();
  expect(phone.appCache.counters.clearCount).toBe(1);
});

it('removes at the next start the history that an interrupted unpairing has left', async () => {
  const { phone, pairingId, describePhone } = await startDevicesWithData();
  vi.spyOn(phone.runtime.activity, 'removePairing').mockResolvedValue();
  await phone.runtime.link.unpair(pairingId);
  await phone.restart();
  expect(await describePhone()).toMatchObject({ activityRowCount: 0 });
});
