import { readFile } from 'node:fs/promises';
import { MB } from '@nearside/protocol';
import { previewRendition, thumbnailRendition } from '@nearside/protocol/features/photos';
import { expect, it } from 'vitest';
import { createMarker, startMarkerCheck } from '../support/marker-check';
import { startPhotoDevices } from '../support/photos';

async function startOnRelay() {
  const devices = await startPhotoDevices({
    hasBackend: true,
    phone: { connection: 'clientIsolation' },
  });
  await devices.waitForRoute('relay');
  return devices;
}

it('carries a photo’s name and content over the relay without exposing them', async () => {
  const devices = await startOnRelay();
  const { phone, desktop, pairingId, listPhotos } = devices;
  const { findMarker } = await startMarkerCheck(devices);
  const marker = createMarker();
  await phone.photoLibrary.addImageFile(`${marker}.jpg`, Buffer.from(marker));

  const [{ id }] = await listPhotos();
  const [path] = await desktop.api.photos.save({ pairingId, ids: [id] });

  expect(await readFile(path, 'utf8')).toBe(marker);
  expect(await findMarker(marker)).toEqual([]);
});

it('sends only thumbnails over mobile data by default', async () => {
  const { phone, desktop, pairingId, addSmallPhoto, listPhotos, fetchRendition } =
    await startOnRelay();
  phone.network.setMetered(true);
  const photo = addSmallPhoto();
  await listPhotos();

  expect((await fetchRendition(thumbnailRendition, photo)).ok).toBe(true);
  const expectedError = { code: 'mobile_data_disabled' };
  expect(await (await fetchRendition(previewRendition, photo)).json()).toMatchObject(expectedError);
  await expect(desktop.api.photos.save({ pairingId, ids: [photo.id] })).rejects.toMatchObject({
    cause: expectedError,
  });
});

it('refuses an original above 100 MB on the relay', async () => {
  const { desktop, pairingId, addSmallPhoto, listPhotos } = await startOnRelay();
  const { id } = addSmallPhoto({ bytes: 150 * MB });
  await listPhotos();
  await expect(desktop.api.photos.save({ pairingId, ids: [id] })).rejects.toMatchObject({
    cause: { code: 'local_network_required' },
  });
});
