import { DAY_MS, MB, MINUTE_MS } from '@nearside/protocol';
import { capturePhone } from '../support/capture';
import { test } from '../support/playwright';

/** Oldest first. */
const ENTRIES = [
  {
    ageMs: DAY_MS,
    kind: 'file',
    direction: 'toPhone',
    title: 'Договор аренды квартиры на 2027 год (подписанный).pdf',
    status: 'declined',
    bytes: 2 * MB,
  },
  { ageMs: DAY_MS, kind: 'call', direction: 'toPc', title: 'Dentist', status: 'missed' },
  {
    ageMs: 50 * MINUTE_MS,
    kind: 'file',
    direction: 'toPhone',
    title: 'Boarding pass.pdf',
    status: 'done',
    bytes: MB / 3,
    actions: ['open'],
  },
  {
    ageMs: 20 * MINUTE_MS,
    kind: 'photo',
    direction: 'toPc',
    title: 'IMG_2041.jpg',
    status: 'failed',
    error: 'unavailable',
    bytes: 5 * MB,
    route: 'relay',
    actions: ['retry'],
  },
  {
    ageMs: 4 * MINUTE_MS,
    kind: 'text',
    direction: 'toPhone',
    title: 'Priya Raman',
    status: 'sent',
  },
  {
    ageMs: 0,
    kind: 'file',
    direction: 'toPc',
    title: 'Lake trip.mp4',
    status: 'transferring',
    bytes: 840 * MB,
    progress: 0.62,
    bytesPerSecond: 48 * MB,
    actions: ['cancel'],
  },
];

const OTHER_STATUS_ENTRIES = [
  { kind: 'text', direction: 'toPhone', title: '(202) 555-0143', status: 'queued' },
  { kind: 'text', direction: 'toPhone', title: 'Sam Okafor', status: 'sending' },
  { kind: 'text', direction: 'toPhone', title: '山田 花子', status: 'unconfirmed' },
  { kind: 'text', direction: 'toPhone', title: 'Mum', status: 'failed', error: 'text_too_long' },
  { kind: 'call', direction: 'toPc', title: 'ليلى حداد', status: 'ringing' },
  { kind: 'call', direction: 'toPhone', title: 'Harbor Bank', status: 'active' },
  { kind: 'call', direction: 'toPhone', title: 'Noah Berg', status: 'ended' },
  { kind: 'call', direction: 'toPc', title: 'Unknown caller', status: 'rejected' },
  { kind: 'file', direction: 'toPhone', title: 'Lease.pdf', status: 'expired', error: 'expired' },
  { kind: 'file', direction: 'toPc', title: 'Backup.zip', status: 'cancelled', actions: ['retry'] },
  { kind: 'file', direction: 'toPc', title: 'Notes.txt', status: 'queued', actions: ['cancel'] },
  { kind: 'clipboard', direction: 'toPc', title: 'Copied text', status: 'done', bytes: 64 },
  {
    kind: 'link',
    direction: 'toPhone',
    title: 'https://example.com/lisbon',
    status: 'done',
    actions: ['open'],
  },
].map((entry) => ({ ...entry, ageMs: 0 }));

function saveEntries(phone, pairingId, entries) {
  const storedEntries = entries.map(({ ageMs, ...entry }) => ({
    ...entry,
    id: entry.title,
    pairingId,
    createdAt: Date.now() - ageMs,
  }));
  return phone.evaluate(
    ({ runtime }, all) => Promise.all(all.map((entry) => runtime.activity.save(entry))),
    storedEntries,
  );
}

test('captures Activity, empty and full', async ({ phonePage, phone, pair }) => {
  const pairingId = await pair();
  await phonePage.getByRole('tab', { name: 'Activity' }).click();
  await capturePhone(phonePage, 'activity-empty');

  await saveEntries(phone, pairingId, ENTRIES);
  await capturePhone(phonePage, 'activity');
});

test('captures the other kinds and statuses', async ({ phonePage, phone, pair, testbed }) => {
  const pairingId = await pair();
  await pair(await testbed.addDesktop({ name: 'Office' }));
  await phonePage.setViewportSize({ width: 360, height: 1340 });
  await phonePage.getByRole('tab', { name: 'Activity' }).click();
  await saveEntries(phone, pairingId, OTHER_STATUS_ENTRIES);
  await capturePhone(phonePage, 'activity-all-statuses');
});
