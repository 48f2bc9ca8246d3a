import { expect, it } from 'vitest';
import { startCallingDevices } from '../support/calls';
import { createMarker, startMarkerCheck } from '../support/marker-check';

it('carries a call and the call log over the relay without exposing the caller', async () => {
  const devices = await startCallingDevices({
    hasBackend: true,
    phone: { connection: 'clientIsolation' },
  });
  const { phone, answerCall, endCall, getRecent } = devices;
  await devices.waitForRoute('relay');
  const { findMarker } = await startMarkerCheck(devices);
  const marker = createMarker();

  phone.modem.receiveCall(marker);
  await answerCall();
  await endCall('active');

  await expect
    .poll(getRecent)
    .toMatchObject({ calls: [{ kind: 'incoming', person: { displayName: marker } }] });
  expect(await findMarker(marker)).toEqual([]);
});
