import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { watchPictures } from '@nearside/dev/headless/photos';
import { photoTransfer } from '@nearside/protocol/features/photos';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startPhotoDevices } from '../support/photos';
import { listFiles } from '../support/transfers';

/** Each file's content is its name. `ids` is in the order of `names`. */
async function startWithFiles(names) {
  const devices = await startPhotoDevices();
  for (const name of names) await devices.phone.photoLibrary.addImageFile(name, Buffer.from(name));
  const photos = await devices.listPhotos();
  const ids = names.map((name) => photos.find((photo) => photo.name === basename(name)).id);
  return { ...devices, ids, downloadDirectory: devices.desktop.services.defaultDownloadDirectory };
}

describe('originals', () => {
  it('are saved in order when a selection needs several jobs', async () => {
    const names = Array.from({ length: 52 }, (_, index) => `${index}.jpg`);
    const { desktop, pairingId, ids } = await startWithFiles(names);
    const paths = await desktop.api.photos.save({ pairingId, ids });
    expect(await Promise.all(paths.map((path) => readFile(path, 'utf8')))).toEqual(names);
  });

  it('are not pulled again for Show in folder', async () => {
    const { desktop, pairingId, ids } = await startWithFiles(['a.jpg']);
    const paths = await desktop.api.photos.save({ pairingId, ids });
    await desktop.api.photos.showInFileManager({ pairingId, id: ids[0] });
    expect(desktop.services.shell.revealedPaths).toEqual(paths);
  });

  it('are copied without a file in the download directory', async () => {
    const { desktop, pairingId, ids, downloadDirectory } = await startWithFiles(['a.jpg', 'b.jpg']);
    await desktop.api.photos.copyFiles({ pairingId, ids });
    expect(desktop.services.fileClipboard.copiedPaths.map((path) => basename(path))).toEqual([
      'a.jpg',
      'b.jpg',
    ]);
    expect(await listFiles(downloadDirectory)).toEqual([]);
  });

  it('leave the cache when the phone is unpaired', async () => {
    const { desktop, pairingId, ids } = await startWithFiles(['a.jpg']);
    await desktop.api.photos.copyFiles({ pairingId, ids });
    await desktop.api.phones.unpair({ pairingId });
    await expect.poll(() => existsSync(desktop.services.fileClipboard.copiedPaths[0])).toBe(false);
  });

  it('leave the cache when the photos toggle turns off', async () => {
    const { phone, desktop, pairingId, ids } = await startWithFiles(['a.jpg']);
    await desktop.api.photos.copyFiles({ pairingId, ids });
    await phone.runtime.toggles.setEnabled(pairingId, 'photos', false);
    await expect.poll(() => existsSync(desktop.services.fileClipboard.copiedPaths[0])).toBe(false);
  });

  it('leave the cache at the next start, also for a phone that is no longer paired', async () => {
    const { desktop } = await startPhotoDevices();
    const orphanDirectory = join(desktop.dataDirectory, 'photos', 'former-pairing');
    await mkdir(orphanDirectory, { recursive: true });
    await desktop.restart();
    await expect.poll(() => existsSync(orphanDirectory)).toBe(false);
  });

  it('are pulled once for a double click', async () => {
    const { desktop, pairingId, ids, downloadDirectory } = await startWithFiles(['a.jpg']);
    const showPhoto = () => desktop.api.photos.showInFileManager({ pairingId, id: ids[0] });
    await Promise.all([showPhoto(), showPhoto()]);
    expect(await listFiles(downloadDirectory)).toHaveLength(1);
  });

  it('fail with the cause when the photo was deleted', async () => {
    const { phone, desktop, pairingId, ids } = await startWithFiles(['a.jpg']);
    phone.photoLibrary.deletePhoto(ids[0]);
    await expect(desktop.api.photos.save({ pairingId, ids })).rejects.toMatchObject({
      cause: { code: 'source_missing' },
    });
  });

  it('are refused for a reference that is not a photo id', async () => {
    const { getDesktopPeer, createSource } = await startPhotoDevices();
    const pull = {
      id: crypto.randomUUID(),
      revision: 0,
      reference: await createSource('a.txt', 'a'),
    };
    await expect(getDesktopPeer().request(photoTransfer.pullRequest, pull)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('another app', () => {
  it('edits a file that returns to the gallery as a copy', async () => {
    const { phone, desktop, pairingId, ids, waitForJobs, listPhotos } = await startWithFiles([
      'a.jpg',
    ]);
    const locator = { pairingId, id: ids[0] };
    await desktop.api.photos.openExternally(locator);
    await writeFile(desktop.services.shell.openedPaths[0], 'edited');
    await waitForJobs(await desktop.api.photos.sendSavedCopy(locator), { status: 'done' });

    const readPicture = (name) => readFile(join(phone.directory, 'Pictures', name), 'utf8');
    expect([await readPicture('a.jpg'), await readPicture('a (edited).jpg')]).toEqual([
      'a.jpg',
      'edited',
    ]);
    await expect.poll(listPhotos).toHaveLength(2);
  });

  it('is not started for a name without an image extension', async () => {
    const { desktop, pairingId, addSmallPhoto, listPhotos } = await startPhotoDevices();
    const { id } = addSmallPhoto({ name: 'photo.bat' });
    await listPhotos();
    await expect(desktop.api.photos.openExternally({ pairingId, id })).rejects.toMatchObject({
      cause: { code: 'no_app_for_file' },
    });
  });
});

describe('the command line', () => {
  it('lists photos as JSON', async () => {
    const { runCommand } = await startWithFiles(['a.jpg']);
    const { output } = await runCommand('list-photos', '--json');
    expect(JSON.parse(output)).toMatchObject([{ name: 'a.jpg', mime: 'image/jpeg', bytes: 5 }]);
  });

  it.each(['Café 1.JPG', ' cafe\u0301 1.jpg '])(
    'pulls "%s" into a new directory',
    async (query) => {
      const { runCommand, directory } = await startWithFiles(['Café 1.JPG']);
      const outputDirectory = join(directory, 'new', 'output');
      const { exitStatus } = await runCommand(
        'pull-photo',
        query,
        '--output-directory',
        outputDirectory,
      );
      expect(exitStatus).toBe(0);
      expect(await readFile(join(outputDirectory, 'Café 1.JPG'), 'utf8')).toBe('Café 1.JPG');
    },
  );

  it.each([
    ['an unknown name', 'b.jpg', 'No photo is named b.jpg'],
    ['a shared name', 'a.jpg', '2 photos are named a.jpg'],
  ])('fails for %s', async (_title, query, expected) => {
    const { runCommand } = await startWithFiles(['a.jpg', 'Trip/a.jpg']);
    expect(await runCommand('pull-photo', query)).toEqual({
      exitStatus: 1,
      output: expect.stringContaining(expected),
    });
  });
});

it('the headless library follows the files in Pictures', async () => {
  const { phone, listPhotos } = await startPhotoDevices();
  const root = join(phone.directory, 'Pictures');
  const listNames = async () => (await listPhotos()).map(({ name }) => name).sort();
  await mkdir(root, { recursive: true });
  await writeFile(join(root, 'before.jpg'), 'a');
  onTestFinished(await watchPictures(phone.photoLibrary, root));

  await mkdir(join(root, 'Trip'));
  await writeFile(join(root, 'Trip', 'after.png'), 'b');
  await writeFile(join(root, 'notes.txt'), 'c');
  await expect.poll(listNames).toEqual(['after.png', 'before.jpg']);
  await rm(join(root, 'Trip'), { recursive: true });
  await expect.poll(listNames).toEqual(['before.jpg']);
});
