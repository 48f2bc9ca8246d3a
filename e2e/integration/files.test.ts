import { mkdir, readFile, rm, stat, truncate, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { UNSUPPORTED_MODEL } from '@nearside/dev/stand-ins/phone/device';
import { createApiUrl } from '@nearside/desktop/src/shared/api-paths';
import { UPLOAD_PATH } from '@nearside/desktop/src/shared/files-api';
import { GB, KB, MB, MINUTE_MS } from '@nearside/protocol';
import { fileTransfer } from '@nearside/protocol/features/files';
import { describe, expect, test } from 'vitest';
import { hashFile, listFiles, startTransferDevices } from '../support/transfers';

const DONE = { status: 'done', progress: 1 };

describe.each(['toPhone', 'toPc'] as const)('files %s', (direction) => {
  async function transfer(contents: [path: string, content: string | number][]) {
    const devices = await startTransferDevices();
    const paths = await Promise.all(
      contents.map(([path, content]) => devices.createSource(path, content)),
    );
    await devices.waitForJobs(await devices.send(direction, paths), DONE);
    return { ...devices, paths, output: devices.getOutputDirectory(direction) };
  }

  test('a file of several chunks arrives with identical bytes', async () => {
    const { paths, output } = await transfer([['video.mp4', 3 * MB + 17]]);
    expect(await hashFile(join(output, 'video.mp4'))).toBe(await hashFile(paths[0]));
  });

  test('the modification time is preserved', async () => {
    const { createSource, send, waitForJobs, getOutputDirectory } = await startTransferDevices();
    const path = await createSource('old.txt', 'old');
    const modifiedAt = new Date('2019-03-04T05:06:07.890Z');
    await utimes(path, modifiedAt, modifiedAt);
    await waitForJobs(await send(direction, [path]), DONE);
    expect((await stat(join(getOutputDirectory(direction), 'old.txt'))).mtime).toEqual(modifiedAt);
  });

  test('an empty file completes and does not block its batch', async () => {
    const { output } = await transfer([
      ['empty.txt', ''],
      ['three.txt', 'abc'],
    ]);
    expect(await readFile(join(output, 'empty.txt'), 'utf8')).toBe('');
    expect(await readFile(join(output, 'three.txt'), 'utf8')).toBe('abc');
  });

  test('a job of no bytes completes', async () => {
    const { output } = await transfer([['empty.txt', '']]);
    await expect.poll(() => listFiles(output)).toEqual(['empty.txt']);
  });

  test('a second file with the same name is numbered', async () => {
    const { output } = await transfer([
      ['a/invoice.pdf', 'first'],
      ['b/invoice.pdf', 'second'],
    ]);
    expect(await readFile(join(output, 'invoice.pdf'), 'utf8')).toBe('first');
    expect(await readFile(join(output, 'invoice (1).pdf'), 'utf8')).toBe('second');
  });

  test('names that are illegal elsewhere arrive under the closest valid name', async () => {
    const { output } = await transfer(
      ['a|b:c<1>.txt', 'ñ🙂.txt', 'NUL', 'notes.', '...'].map((name) => [name, 'x']),
    );
    expect(await listFiles(output)).toEqual(['_NUL', 'a_b_c_1_.txt', 'file', 'notes', 'ñ🙂.txt']);
  });

  test('a large batch of small files arrives complete', async () => {
    const { paths, output } = await transfer(
      Array.from({ length: 150 }, (_, index) => [`${index}.bin`, 10 * KB + index]),
    );
    const receivedHashes = await Promise.all(
      paths.map((_, index) => hashFile(join(output, `${index}.bin`))),
    );
    expect(receivedHashes).toEqual(await Promise.all(paths.map(hashFile)));
  });

  test('a file over 1 GB is refused before it is offered', async () => {
    const { createSource, send, getJobs } = await startTransferDevices();
    const path = await createSource('huge.bin', '');
    await truncate(path, GB + 1);
    const jobs = Object.values(await getJobs(await send(direction, [path]))).filter(Boolean);
    expect(jobs).toMatchObject([
      { status: 'failed', error: 'file_too_large', transferredBytes: 0 },
    ]);
  });
});

describe('where files are saved', () => {
  test('a directory keeps its structure, and its images go to the gallery', async () => {
    const { createSource, send, waitForJobs, phone } = await startTransferDevices();
    const notesPath = await createSource('Trip/notes.txt', 'notes');
    await createSource('Trip/Day 1/beach.jpg', 100);
    await waitForJobs(await send('toPhone', [dirname(notesPath)]), {
      ...DONE,
      name: 'Trip',
      fileCount: 2,
      itemCount: 1,
    });
    expect(await listFiles(join(phone.directory, 'Download'))).toEqual(['Trip/notes.txt']);
    expect(await listFiles(join(phone.directory, 'Pictures'))).toEqual(['Trip/Day 1/beach.jpg']);
  });

  test('an offered path cannot leave the download directory', async () => {
    const { createSource, phone, getPhoneJobs, waitForJobs, getOutputDirectory } =
      await startTransferDevices();
    const source = await phone.files.describe(await createSource('a.txt', 'a'));
    await waitForJobs(
      getPhoneJobs().send(fileTransfer, [{ ...source, path: '/../../a.txt' }]),
      DONE,
    );
    expect(await listFiles(getOutputDirectory('toPc'))).toEqual(['a.txt']);
  });

  test('a file that has a directory’s name is kept', async () => {
    const { createSource, send, waitForJobs, getOutputDirectory } = await startTransferDevices();
    const output = getOutputDirectory('toPhone');
    await mkdir(output, { recursive: true });
    await writeFile(join(output, 'Trip'), 'existing');
    await waitForJobs(
      await send('toPhone', [dirname(await createSource('Trip/notes.txt', 'notes'))]),
      DONE,
    );
    expect(await listFiles(output)).toEqual(['Trip', 'Trip (1)/notes.txt']);
  });
});

describe('offers', () => {
  async function offerFiles(options = {}) {
    const devices = await startTransferDevices({ isAccepting: false, ...options });
    const paths = [
      await devices.createSource('a.txt', 'a'),
      await devices.createSource('b.txt', 'bb'),
    ];
    const id = await devices.send('toPhone', paths);
    await devices.waitForJobs(id, { status: 'offered' });
    return { ...devices, id };
  }

  async function dropFile({ desktop, pairingId }) {
    const { origin, searchParams } = new URL(desktop.uiUrl);
    const url = createApiUrl({ origin, token: searchParams.get('token') }, UPLOAD_PATH);
    const { uploadId } = await (await fetch(url, { method: 'POST', body: 'dropped' })).json();
    const uploads = [{ uploadId, path: 'dropped.txt', modifiedAt: 1_600_000_000_000 }];
    return desktop.api.files.sendUploads({ pairingId, uploads, isDrag: true });
  }

  test('a batch is one offer, which Save completes', async () => {
    const { id, getOffers, waitForJobs } = await offerFiles();
    expect(getOffers()).toMatchObject([{ job: { fileCount: 2, bytes: 3 } }]);
    getOffers()[0].accept();
    await waitForJobs(id, DONE);
  });

  test('a declined offer saves nothing', async () => {
    const { id, getOffers, waitForJobs, getOutputDirectory } = await offerFiles();
    getOffers()[0].decline();
    await waitForJobs(id, { status: 'declined' });
    expect(await listFiles(getOutputDirectory('toPhone'))).toEqual([]);
  });

  test('an unanswered offer expires after 5 minutes', async () => {
    const { id, clock, waitForJobs, getOffers } = await offerFiles();
    await clock.advance(5 * MINUTE_MS);
    await waitForJobs(id, { status: 'expired' });
    expect(getOffers()).toEqual([]);
  });

  test('an offer is a notification until the app is in the foreground', async () => {
    const { phone } = await offerFiles({
      phone: { prepare: ({ lifecycle }) => lifecycle.setAppOpen(false) },
    });
    expect(phone.notifier.store.getState().notices).toMatchObject([
      { body: 'a.txt and 1 more · 3 B' },
    ]);
    phone.lifecycle.setAppOpen(true);
    expect(phone.notifier.store.getState().notices).toEqual([]);
  });

  test('an offer survives a restart of the phone', async () => {
    const { id, phone, getOffers, waitForJobs } = await offerFiles();
    await phone.restart();
    await expect.poll(getOffers).toHaveLength(1);
    getOffers()[0].accept();
    await waitForJobs(id, DONE);
  });

  test('a drag skips the prompt on a supported model', async () => {
    const devices = await startTransferDevices({ isAccepting: false });
    await devices.waitForJobs(await dropFile(devices), DONE);
    expect(await readFile(join(devices.getOutputDirectory('toPhone'), 'dropped.txt'), 'utf8')).toBe(
      'dropped',
    );
  });

  test('a drag needs Save on an unsupported model', async () => {
    const devices = await startTransferDevices({
      isAccepting: false,
      phone: { model: UNSUPPORTED_MODEL },
    });
    await devices.waitForJobs(await dropFile(devices), { status: 'offered' });
    expect(devices.getOffers()).toHaveLength(1);
  });

  test('the copy of a dropped file is deleted once it is sent', async () => {
    const devices = await startTransferDevices();
    await devices.waitForJobs(await dropFile(devices), DONE);
    await expect
      .poll(() => listFiles(join(devices.desktop.dataDirectory, 'transfers', 'uploads')))
      .toEqual([]);
  });

  test('a source that vanished before Save fails with that cause', async () => {
    const { id, directory, getOffers, waitForJobs, getOutputDirectory } = await offerFiles();
    await rm(join(directory, 'sources', 'b.txt'));
    getOffers()[0].accept();
    await waitForJobs(id, { status: 'failed', error: 'source_missing' });
    expect(await listFiles(getOutputDirectory('toPhone'))).toEqual([]);
  });
});

describe('refusals', () => {
  test('a source that is shorter than its stated size never becomes done', async () => {
    const { createSource, phone, getPhoneJobs, waitForJobs, getOutputDirectory } =
      await startTransferDevices();
    const source = await phone.files.describe(await createSource('short.bin', 990));
    const id = getPhoneJobs().send(fileTransfer, [{ ...source, size: 1000 }]);
    await waitForJobs(id, { status: 'failed', error: 'source_changed' });
    expect(await listFiles(getOutputDirectory('toPc'))).toEqual([]);
  });

  test('nothing is offered while Files is turned off', async () => {
    const { createSource, send, getJobs, phone, pairingId, getDesktopPeer } =
      await startTransferDevices();
    await phone.runtime.toggles.setEnabled(pairingId, 'files', false);
    await expect
      .poll(() => getDesktopPeer().getRefusal({ feature: 'files' }))
      .toBe('feature_disabled');
    const id = await send('toPhone', [await createSource('a.txt', 'a')]);
    expect(await getJobs(id)).toMatchObject({
      onDesktop: { error: 'feature_disabled' },
      onPhone: undefined,
    });
  });

  test('the desktop needs the local network for a phone that is set to local only', async () => {
    const { createSource, send, getJobs, phone, waitForRoute, getDesktopPeer } =
      await startTransferDevices();
    await phone.runtime.settings.update((settings) => ({ ...settings, isRelayAllowed: false }));
    await expect.poll(() => getDesktopPeer().store.getState().profile?.isRelayAllowed).toBe(false);
    phone.network.setConnection('otherNetwork');
    await waitForRoute(null);
    const { onDesktop } = await getJobs(await send('toPhone', [await createSource('a.txt', 'a')]));
    expect(onDesktop).toMatchObject({ status: 'failed', error: 'local_network_required' });
  });

  test('a full phone fails the job, and a tap in Activity retries it', async () => {
    const { createSource, send, waitForJobs, phone } = await startTransferDevices();
    phone.files.store.setState({ isStorageFull: true });
    const id = await send('toPhone', [await createSource('a.txt', 'a')]);
    await waitForJobs(id, { status: 'failed', error: 'storage_full' });

    phone.files.store.setState({ isStorageFull: false });
    const { activity } = phone.runtime;
    await activity.runAction(activity.store.getState().entries[0], 'retry');
    await waitForJobs(id, DONE);
    expect(activity.store.getState().entries).toMatchObject([
      { title: 'a.txt', status: 'done', actions: ['open'] },
    ]);
  });
});
