import { generatePhotos } from '@nearside/dev/sample-data/photos';
import {
  largeRendition,
  previewRendition,
  thumbnailRendition,
} from '@nearside/protocol/features/photos';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { startPhotoDevices } from '../support/photos';

const listNames = (states) => states.at(-1)?.list?.photos.map(({ name }) => name);
const readBytes = async (response) => Buffer.from(await response.arrayBuffer());

describe('the list', () => {
  it('holds the newest 2,000 photos, newest first', async () => {
    const { phone, listPhotos } = await startPhotoDevices();
    generatePhotos(phone, 2001);
    const photos = await listPhotos();
    expect(photos).toEqual((await phone.photoLibrary.listNewest(2001)).slice(0, 2000));
  });

  it('shows its first page while the rest is still loading', async () => {
    const { phone, observeLibrary } = await startPhotoDevices();
    generatePhotos(phone, 500);
    const { listNewest } = phone.photoLibrary;
    phone.photoLibrary.listNewest = (limit) =>
      limit < 500 ? listNewest(limit) : new Promise(() => {});
    const states = await observeLibrary();
    await expect.poll(() => listNames(states)).toHaveLength(120);
    expect(states.at(-1).isComplete).toBe(false);
  });

  it('gains a new photo and loses a deleted one', async () => {
    const { phone, addSmallPhoto, observeLibrary } = await startPhotoDevices();
    const { id } = addSmallPhoto({ name: 'old.jpg', takenAt: 1000 });
    const states = await observeLibrary();
    await expect.poll(() => listNames(states)).toEqual(['old.jpg']);
    addSmallPhoto({ name: 'new.jpg' });
    await expect.poll(() => listNames(states)).toEqual(['new.jpg', 'old.jpg']);
    phone.photoLibrary.deletePhoto(id);
    await expect.poll(() => listNames(states)).toEqual(['new.jpg']);
  });

  it('gains a photo that was taken while offline', async () => {
    const { phone, addSmallPhoto, observeLibrary, waitForRoute } = await startPhotoDevices();
    const states = await observeLibrary();
    await expect.poll(() => listNames(states)).toEqual([]);
    phone.network.setConnection('none');
    await waitForRoute(null);
    addSmallPhoto({ name: 'offline.jpg' });
    phone.network.setConnection('sameNetwork');
    await expect.poll(() => listNames(states)).toEqual(['offline.jpg']);
  });

  it('is forgotten and refused once Photos is turned off', async () => {
    const { phone, pairingId, addSmallPhoto, observeLibrary, listPhotos } =
      await startPhotoDevices();
    addSmallPhoto();
    const states = await observeLibrary();
    await expect.poll(() => listNames(states)).toHaveLength(1);
    await phone.runtime.toggles.setEnabled(pairingId, 'photos', false);
    await expect.poll(() => states.at(-1).list).toBeNull();
    await expect(listPhotos()).rejects.toMatchObject({ cause: { code: 'feature_disabled' } });
  });
});

describe('partial access', () => {
  async function startWithPartialAccess() {
    const devices = await startPhotoDevices();
    generatePhotos(devices.phone, 30);
    devices.phone.photoLibrary.setPartialAccess(true);
    const states = await devices.observeLibrary();
    await expect.poll(() => listNames(states)).toHaveLength(12);
    return { ...devices, states };
  }

  it('is reported with the list', async () => {
    const { states } = await startWithPartialAccess();
    expect(states.at(-1).list.hasPartialAccess).toBe(true);
  });

  it('is extended from a notification while the app is in the background', async () => {
    const { phone, desktop, pairingId, states } = await startWithPartialAccess();
    phone.lifecycle.setAppOpen(false);
    await desktop.api.photos.requestSelection({ pairingId });
    expect(JSON.stringify(phone.notifier.store.getState())).toContain('Select more photos');
    phone.notifier.tap('photo-selection');
    await expect.poll(() => listNames(states)).toHaveLength(24);
  });

  it('ends when the user allows all photos', async () => {
    const { phone, states } = await startWithPartialAccess();
    phone.photoLibrary.setPartialAccess(false);
    await expect.poll(() => states.at(-1).list.hasPartialAccess).toBe(false);
    expect(listNames(states)).toHaveLength(30);
  });
});

describe('renditions', () => {
  /** 800 by 400 as stored, red on the left and blue on the right. Upright, red is on top. */
  const createSidewaysImage = () =>
    sharp({ create: { width: 400, height: 400, channels: 3, background: 'red' } })
      .extend({ right: 400, background: 'blue' })
      .withMetadata({ orientation: 6 });

  const SIDEWAYS_FILES = [
    ['portrait.heic', () => createSidewaysImage().heif({ compression: 'av1', effort: 0 })],
    ['orientation-6.jpg', () => createSidewaysImage().jpeg()],
  ];

  it.each(SIDEWAYS_FILES)(
    '%s has an upright JPEG thumbnail of at most 320 px',
    async (name, createImage) => {
      const { phone, listPhotos, fetchRendition } = await startPhotoDevices();
      await phone.photoLibrary.addImageFile(name, await createImage().toBuffer());
      const [photo] = await listPhotos();
      const thumbnail = sharp(await readBytes(await fetchRendition(thumbnailRendition, photo)));
      expect(await thumbnail.metadata()).toMatchObject({ format: 'jpeg', width: 160, height: 320 });
      const [topRed] = await thumbnail.raw().toBuffer();
      expect(topRed).toBeGreaterThan(200);
    },
  );

  it.each(SIDEWAYS_FILES)('the original of %s arrives unchanged', async (name, createImage) => {
    const { phone, pairingId, listPhotos, fetchApi } = await startPhotoDevices();
    const original = await createImage().toBuffer();
    await phone.photoLibrary.addImageFile(name, original);
    const [{ id }] = await listPhotos();
    expect(await readBytes(await fetchApi(`/photos/original/${pairingId}/${id}`))).toEqual(
      original,
    );
  });

  it.each([
    [previewRendition, 2048],
    [largeRendition, 2400],
  ])('are scaled down and never up (%#)', async (rendition, expectedWidth) => {
    const { addSmallPhoto, fetchRendition } = await startPhotoDevices();
    const response = await fetchRendition(
      rendition,
      addSmallPhoto({
        width: 2400,
        height: 1800,
        drawSvg: () => '<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="60"/>',
      }),
    );
    expect(await sharp(await readBytes(response)).metadata()).toMatchObject({
      width: expectedWidth,
    });
  });

  it('name the cause for a damaged file', async () => {
    const { phone, listPhotos, fetchRendition } = await startPhotoDevices();
    await phone.photoLibrary.addImageFile('damaged.jpg', Buffer.from('not a picture'));
    const response = await fetchRendition(thumbnailRendition, (await listPhotos())[0]);
    expect(await response.json()).toMatchObject({ code: 'picture_unreadable' });
  });
});
