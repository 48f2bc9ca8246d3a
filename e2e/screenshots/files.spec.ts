import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ROOT_DIRECTORY } from '@nearside/dev/process';
import { KB, MB } from '@nearside/protocol';
import { captureDesktop, capturePhone } from '../support/capture';
import { createChunkGate } from '../support/chunk-gate';
import { dispatchFileDrag, shareFile } from '../support/file-steps';
import { expect, test } from '../support/playwright';

test('Transfers tab', async ({ desktopPage, desktop, nodePhone, pairNodePhone, openDesktop }) => {
  const pairingId = await pairNodePhone();
  await openDesktop('/transfers');
  await expect(desktopPage.getByText('Nothing transferred yet')).toBeVisible();
  await captureDesktop(desktopPage, 'transfers-empty');

  const dragTimer = setInterval(
    () => void dispatchFileDrag(desktopPage, 'dragover', 'a.txt', 'a'),
    200,
  );
  await captureDesktop(desktopPage, 'transfers-drop');
  clearInterval(dragTimer);

  const { files } = nodePhone.runtime.features;
  const addFile = (name: string, size: number) =>
    nodePhone.files.addFile(`Documents/${name}`, new Uint8Array(size));
  const sendToPhone = (path: string) => desktop.api.files.sendPaths({ pairingId, paths: [path] });
  const sendToPc = async (uris: string[]) =>
    files.getJobs(pairingId).waitForJob(await files.sendFiles(pairingId, uris));
  async function answerOffer(answer: 'accept' | 'decline') {
    await expect.poll(() => files.offers.getState().offers).toHaveLength(1);
    files.offers.getState().offers[0][answer]();
  }

  await sendToPhone(await addFile('Old backup.zip', MB));
  await answerOffer('decline');
  const picture = await readFile(join(ROOT_DIRECTORY, 'apps/phone/assets/icon.png'));
  await sendToPc([await nodePhone.files.addFile('Documents/Logo.png', picture)]);
  await sendToPc([
    await addFile(
      '契約書_最終版 — signed by both parties, with every appendix and attachment.pdf',
      840 * KB,
    ),
    await addFile('Voice memo.m4a', MB),
  ]);
  nodePhone.files.store.setState({ isStorageFull: true });
  await sendToPhone(await addFile('Podcast episode 12.mp3', 2 * MB));
  await answerOffer('accept');
  await expect(desktopPage.getByText('Failed')).toBeVisible();
  nodePhone.files.store.setState({ isStorageFull: false });
  await addFile('Lisbon/Itinerary.pdf', 300 * KB);
  await sendToPhone(dirname(await addFile('Lisbon/Tickets.pdf', 120 * KB)));
  createChunkGate(14 * MB).install(nodePhone);
  await files.sendFiles(pairingId, [await addFile('Birthday.mp4', 32 * MB)]);
  await desktopPage.getByRole('button', { name: /^Files of/ }).click();
  await expect(desktopPage.getByText('43%')).toBeVisible();
  await captureDesktop(desktopPage, 'transfers');

  nodePhone.network.setConnection('none');
  await desktopPage.setViewportSize({ width: 900, height: 700 });
  await captureDesktop(desktopPage, 'transfers-offline');
});

test('file sheets on the phone', async ({ phonePage, desktopPage, phone, pair, openDesktop }) => {
  await pair();
  await openDesktop('/transfers');
  const fileChooser = desktopPage.waitForEvent('filechooser');
  await desktopPage.getByRole('button', { name: 'Send files' }).click();
  const names = ['Quarterly report — final version.pdf', 'Beach.jpg', 'Budget.xlsx'];
  await (
    await fileChooser
  ).setFiles(names.map((name) => ({ name, mimeType: '', buffer: Buffer.alloc(900 * KB) })));
  await expect(phonePage.getByRole('dialog')).toBeVisible();
  await capturePhone(phonePage, 'incoming-files');
  await phonePage.getByRole('button', { name: 'Save' }).click();

  await shareFile(phone, 'Shopping list.txt', 'Milk, eggs, bread');
  await expect(phonePage.getByRole('dialog', { name: /^Send to/ })).toBeVisible();
  await capturePhone(phonePage, 'share');
  await phonePage.getByRole('button', { name: /^Save on the computer/ }).click();
  await expect(phonePage.getByRole('listitem').first()).toContainText('Done');
  await capturePhone(phonePage, 'activity-files');
});
