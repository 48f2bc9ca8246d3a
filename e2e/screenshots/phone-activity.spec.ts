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

test('captures Activity, empty and full', async ({ phonePage, phone, pair }) => {
  const pairingId = await pair();
  await phonePage.getByRole('tab', { name: 'Activity' }).click();
  await capturePhone(phonePage, 'activity-empty');

  const entries = ENTRIES.map(({ ageMs, ...entry }) => ({
    ...entry,
    id: entry.title,
    pairingId,
    createdAt: Date.now() - ageMs,
  }));
  await phone.evaluate(
    ({ runtime }, all) => Promise.all(all.map((entry) => runtime.activity.save(entry))),
    entries,
  );
  await capturePhone(phonePage, 'activity');
});
