import { encodeUtf8 } from '@nearside/protocol';
import { expect, it } from 'vitest';
import { createTextClip, startClipboardDevices } from '../support/clipboard';
import { createMarker, startMarkerCheck } from '../support/marker-check';

async function startRelayedDevices() {
  const devices = await startClipboardDevices({
    hasBackend: true,
    phone: { connection: 'otherNetwork' },
  });
  await devices.waitForRoute('relay');
  return { ...devices, ...(await startMarkerCheck(devices)), marker: createMarker() };
}

it('carries text and an image over the relay without exposing them', async () => {
  const devices = await startRelayedDevices();
  const { phone, desktop, marker } = devices;

  desktop.services.clipboard.copy(createTextClip(marker));
  await devices.sendFromDesktop();
  expect(devices.getPhoneClip()).toEqual(createTextClip(marker));

  phone.clipboard.copy({
    type: 'image',
    mime: 'image/png',
    bytes: encodeUtf8(marker.repeat(20_000)),
  });
  await devices.sendFromPhone();
  expect(Buffer.from(devices.getDesktopClip().bytes).toString()).toBe(marker.repeat(20_000));

  expect(await devices.findMarker(marker)).toEqual([]);
});

it('carries links over the relay without exposing them', async () => {
  const { phone, desktop, pairingId, marker, findMarker, getPhonePeer } =
    await startRelayedDevices();
  const { links } = phone.runtime.features;
  const url = `https://example.com/${marker}`;

  await desktop.api.links.send({ pairingId, address: url });
  await links.sendLink(getPhonePeer(), url);

  expect(links.pendingLinks.getState().links).toMatchObject([{ url }]);
  expect(desktop.services.alertPresenter.shown.at(-1).body).toContain(url);
  expect(await findMarker(marker)).toEqual([]);
});
