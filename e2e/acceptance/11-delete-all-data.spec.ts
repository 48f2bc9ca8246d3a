import { hasAuthUser, listFeedback } from '../support/firebase-admin';
import { expect, test } from '../support/playwright';

test.use({ hasBackend: true });

test('Delete my data returns to Welcome with no pairing, history or backend record left', async ({
  phonePage,
  phone,
  desktop,
  testbed,
  pair,
}) => {
  const laptop = await testbed.addDesktop({ name: 'Laptop' });
  const pairingId = await pair();
  await pair(laptop);
  const feedbackBody = `Feedback from pairing ${pairingId}`;
  await phone.evaluate(
    async ({ runtime }, { pairingId, feedbackBody }) => {
      await runtime.feedback.submit(feedbackBody, null);
      await runtime.activity.save({
        id: 'entry',
        pairingId,
        kind: 'text',
        direction: 'toPhone',
        title: 'Priya Raman',
        status: 'sent',
        createdAt: Date.now(),
      });
    },
    { pairingId, feedbackBody },
  );
  const roomIds = await phone.evaluate(async ({ phone }) => {
    const rows = await phone.database.getAll('SELECT json FROM pairings');
    return rows.map(({ json }) => JSON.parse(json).record.roomId);
  });
  expect(await listFeedback(feedbackBody)).toHaveLength(1);

  await phonePage.getByRole('tab', { name: 'Settings' }).click();
  await phonePage.getByRole('button', { name: /^Delete my data/ }).click();
  await phonePage.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(phonePage.getByRole('button', { name: 'Pair with computer' })).toBeVisible();
  await expect.poll(() => listFeedback(feedbackBody)).toEqual([]);
  await expect.poll(() => Promise.all(roomIds.map(hasAuthUser))).toEqual([false, false]);
  await expect
    .poll(() => [desktop, laptop].flatMap(({ link }) => link.store.getState().peers))
    .toEqual([]);

  await pair(laptop);
  await phonePage.getByRole('tab', { name: 'Activity' }).click();
  await expect(phonePage.getByText('Nothing transferred yet')).toBeVisible();
  await phonePage.getByRole('tab', { name: 'Devices' }).click();
  await expect(phonePage.getByRole('button', { name: /^Options for/ })).toHaveCount(1);
});
