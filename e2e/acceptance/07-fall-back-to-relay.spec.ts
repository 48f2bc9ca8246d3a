import { stat } from 'node:fs/promises';
import { DAY_MS, MB, MINUTE_MS } from '@nearside/protocol';
import { getRoomRef } from '../support/firebase-admin';
import { getVisibleText } from '../support/pairing-steps';
import { addPreviewPhoto, getViewer } from '../support/photo-steps';
import { expect, test } from '../support/playwright';

const RELAY_TIMEOUT_MS = MINUTE_MS;

test.use({ hasBackend: true, phoneOptions: { connection: 'otherNetwork' } });

test('a 5 MB photo crosses the relay in objects that expire after 24 hours', async ({
  phonePage,
  desktopPage,
  phone,
  desktop,
  pair,
  openDesktop,
}) => {
  test.slow();
  await addPreviewPhoto(phone, { name: 'harbor.jpg', bytes: 5 * MB });
  const pairingId = await pair();
  const roomId = await phone.evaluate(async ({ phone }) => {
    const [{ json }] = await phone.database.getAll('SELECT json FROM pairings');
    return JSON.parse(json).record.roomId;
  });
  // The phone deletes each object once it is received, so they are recorded as they appear.
  const lifetimesByKey = new Map();
  const stopRecording = getRoomRef(roomId)
    .collection('objects')
    .onSnapshot(({ docs }) => {
      for (const document of docs) {
        const { createdAt, expiresAt } = document.data();
        lifetimesByKey.set(document.id, expiresAt.toMillis() - createdAt.toMillis());
      }
    });

  await openDesktop('/photos');
  await desktopPage
    .getByRole('gridcell', { name: 'harbor.jpg' })
    .click({ timeout: RELAY_TIMEOUT_MS });
  await getViewer(desktopPage).getByRole('button', { name: 'Save' }).click();
  await expect(desktopPage.getByText('Saved 1 photo')).toBeVisible({ timeout: RELAY_TIMEOUT_MS });
  stopRecording();

  const [job] = await desktop.api.files.list({ pairingId });
  expect(job).toMatchObject({ kind: 'photo', route: 'relay', status: 'done' });
  expect((await stat(job.savedFiles[0].uri)).size).toBe(5 * MB);

  const jobLifetimes = [...lifetimesByKey].filter(([key]) => key.startsWith(job.objectKey));
  expect(jobLifetimes.length).toBeGreaterThan(0);
  for (const [, lifetimeMs] of jobLifetimes)
    expect(Math.abs(lifetimeMs - DAY_MS)).toBeLessThan(MINUTE_MS);

  await phonePage.getByRole('tab', { name: 'Activity' }).click();
  await expect(getVisibleText(phonePage, 'harbor.jpg')).toBeVisible();
  await expect(getVisibleText(phonePage, 'Done')).toBeVisible();
});
