import { MAX_ENVELOPE_LENGTH, MINUTE_MS } from '@nearside/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceTime, collectNotes, noteEvent, startPairedLinks } from './support/link-pair';

/** Sends a note from the phone, and returns its envelope without delivering it. */
function captureNote({ phone, lan }, note) {
  const { intercept } = lan;
  lan.intercept = () => [];
  phone.peer.send(noteEvent, note);
  lan.intercept = intercept;
  return lan.sent.at(-1).event;
}

function deliverTo(role, { lan }, value) {
  lan.getOpenSocket(role).receive(typeof value === 'string' ? value : JSON.stringify(value));
}

test('an event arrives without its type or content showing on the wire', async () => {
  const links = await startPairedLinks();
  const notes = collectNotes(links.desktop);
  const event = captureNote(links, 'secret words');
  deliverTo('desktop', links, event);
  expect(notes).toEqual(['secret words']);
  expect(`${JSON.stringify(event)}${atob(event.payload.data)}`).not.toMatch(/secret|test\.note/);
});

test.each([
  ['id', { id: '00000000-0000-4000-8000-000000000000' }],
  ['ts', { ts: '2020-01-01T00:00:00.000Z' }],
  ['type', { type: 'handshake' }],
  ['pairingId', { pairingId: '00000000-0000-4000-8000-000000000000' }],
  ['payload', { payload: { data: 'AAAA' } }],
  ['sig', { sig: 'AAAAAAAAAAAAAAAAAAAAAA==' }],
  ['v', { v: 2 }],
])('an event with a changed %s is dropped', async (_field, change) => {
  const links = await startPairedLinks();
  const notes = collectNotes(links.desktop);
  deliverTo('desktop', links, { ...captureNote(links, 'note'), ...change });
  expect(notes).toEqual([]);
});

test('an unknown envelope field is ignored', async () => {
  const links = await startPairedLinks();
  const notes = collectNotes(links.desktop);
  deliverTo('desktop', links, { ...captureNote(links, 'note'), addedLater: true });
  expect(notes).toEqual(['note']);
});

test('a reflected event is dropped', async () => {
  const links = await startPairedLinks();
  const notes = collectNotes(links.phone);
  deliverTo('phone', links, captureNote(links, 'note'));
  expect(notes).toEqual([]);
});

test('replaying a recorded session on a new socket changes nothing', async () => {
  const { phone, desktop, lan } = await startPairedLinks();
  const notes = collectNotes(desktop);
  phone.peer.send(noteEvent, 'note');
  await advanceTime();
  const state = desktop.state;
  const phoneEvents = lan.sent.filter(({ sender }) => sender === 'phone').map(({ event }) => event);
  const helloIndex = phoneEvents.findIndex((event) => event.payload.data.includes('"hello"'));

  const socket = lan.openSocket(`ws://${lan.endpoint.address}`);
  phoneEvents.slice(helloIndex).forEach((event) => socket.send(JSON.stringify(event)));
  await advanceTime(100);
  expect(notes).toEqual(['note']);
  expect(desktop.state).toBe(state);
});

test('malformed and oversized messages leave the session working', async () => {
  const links = await startPairedLinks();
  const notes = collectNotes(links.desktop);
  const event = captureNote(links, 'note');
  const state = links.desktop.state;
  const garbage = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc
      .record({
        type: fc.constantFrom('sealed', 'handshake', 'pair.revoked'),
        sig: fc.base64String(),
        payload: fc.record({ data: fc.oneof(fc.string(), fc.base64String()) }),
      })
      .map((change) => ({ ...event, ...change })),
  );
  for (const value of fc.sample(garbage, { seed: 1, numRuns: 300 }))
    deliverTo('desktop', links, value);
  deliverTo('desktop', links, { ...event, payload: { data: 'A'.repeat(MAX_ENVELOPE_LENGTH + 4) } });

  deliverTo('desktop', links, event);
  expect(notes).toEqual(['note']);
  expect(links.desktop.state).toBe(state);
});

test('events that are repeated and reordered arrive once and in order', async () => {
  const links = await startPairedLinks();
  const notes = collectNotes(links.desktop);
  const expectedNotes = ['a', 'b', 'c', 'd', 'e'];
  const indexes = [0, 1, 2, 3, 4, 0, 2, 4];
  fc.assert(
    fc.property(fc.shuffledSubarray(indexes, { minLength: indexes.length }), (order) => {
      const events = expectedNotes.map((note) => captureNote(links, note));
      order.forEach((index) => deliverTo('desktop', links, events[index]));
      expect(notes.splice(0)).toEqual(expectedNotes);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a gap that stays open restarts the session', async () => {
  const links = await startPairedLinks();
  const notes = collectNotes(links.desktop);
  captureNote(links, 'lost');
  links.phone.peer.send(noteEvent, 'after the gap');
  await advanceTime(11_000);
  links.phone.peer.send(noteEvent, 'in the new session');
  await advanceTime();
  expect(notes).toEqual(['in the new session']);
});

test('an event above the frame limit is not sent', async () => {
  const { phone } = await startPairedLinks();
  expect(phone.peer.send(noteEvent, 'a'.repeat(MAX_ENVELOPE_LENGTH))).toBe(false);
});

test('an idle link sends one heartbeat each way every 20 seconds', async () => {
  const { lan } = await startPairedLinks();
  lan.sent.length = 0;
  await advanceTime(MINUTE_MS);
  expect(lan.sent).toHaveLength(6);
});
