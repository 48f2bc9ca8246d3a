import { ringChanged, startRing } from '@nearside/protocol/features/ring';
import { expect, it } from 'vitest';
import { startPairedDevices } from '../support/devices';
import { createMarker, startMarkerCheck } from '../support/marker-check';

it('reports the status over the relay without exposing it', async () => {
  const devices = await startPairedDevices({
    hasBackend: true,
    phone: { connection: 'mobileData' },
  });
  const { phone, desktop, pairingId } = devices;
  const { findMarker } = await startMarkerCheck(devices);

  phone.statusMonitor.setBattery({ percent: 37, isCharging: true });

  await expect
    .poll(() => desktop.api.status.get({ pairingId }))
    .toMatchObject({ battery: { percent: 37, isCharging: true }, networkType: 'cellular' });
  // A status has no free text, so a field name is the marker.
  expect(await findMarker('isCharging')).toEqual([]);
});

it('rings over the relay without exposing the request or the computer’s name', async () => {
  const marker = createMarker().slice(0, 30);
  const devices = await startPairedDevices({
    hasBackend: true,
    phone: { connection: 'mobileData' },
    desktop: { name: marker },
  });
  const { phone, desktop, pairingId } = devices;
  const { findMarker } = await startMarkerCheck(devices);

  await desktop.api.ring.start({ pairingId });

  await expect.poll(() => desktop.api.ring.getState({ pairingId })).toEqual({ isRinging: true });
  expect(phone.ringer.store.getState().notification.body).toContain(marker);
  for (const text of [marker, startRing.type, ringChanged.type]) {
    expect(await findMarker(text)).toEqual([]);
  }
});
