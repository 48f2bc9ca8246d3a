import { openNodeDatabase } from '@nearside/dev/stand-ins/node/database';
import { expect, test } from 'vitest';
import { loadActivity, MAX_ACTIVITY_ENTRY_COUNT } from './activity';
import { openUserStorage } from './storage';

async function openActivity() {
  const database = openNodeDatabase();
  await openUserStorage(database);
  const listStoredEntries = async () => (await loadActivity(database)).store.getState().entries;
  return { activity: await loadActivity(database), listStoredEntries };
}

function createEntry(index, change = {}) {
  return {
    id: `${index}`,
    pairingId: 'studio',
    kind: 'text',
    direction: 'toPhone',
    title: 'Mom',
    status: 'queued',
    createdAt: index,
    ...change,
  };
}

test('saving an entry again replaces it where it is', async () => {
  const { activity, listStoredEntries } = await openActivity();
  await activity.save(createEntry(1));
  await activity.save(createEntry(2));
  await activity.save(createEntry(1, { status: 'sent' }));
  expect(await listStoredEntries()).toEqual([createEntry(2), createEntry(1, { status: 'sent' })]);
});

test('the oldest entry is deleted when the history is full', async () => {
  const { activity, listStoredEntries } = await openActivity();
  for (let index = 0; index <= MAX_ACTIVITY_ENTRY_COUNT; index++)
    await activity.save(createEntry(index));
  const entries = await listStoredEntries();
  expect([entries.length, entries.at(-1).id]).toEqual([MAX_ACTIVITY_ENTRY_COUNT, '1']);
});

test('unpairing removes only that computer’s entries', async () => {
  const { activity, listStoredEntries } = await openActivity();
  await activity.save(createEntry(1));
  await activity.save(createEntry(2, { pairingId: 'office' }));
  await activity.removePairing('studio');
  expect(await listStoredEntries()).toMatchObject([{ pairingId: 'office' }]);
});
