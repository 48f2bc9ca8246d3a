import { MAX_ENVELOPE_LENGTH, SECOND_MS, SILENCE_TIMEOUT_MS } from '@nearside/protocol';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { listRoomDocuments } from '../../../../e2e/support/firebase-admin';
import {
  createTestBackend,
  observeRoom,
  startEmulatorProxy,
} from '../../../../e2e/support/firebase-backend';
import { createSignedPairing } from '../../../../e2e/support/pairing-keys';
import { systemScheduler } from '../tasks/system-scheduler';
import { DELETION_DELAY_MS } from './deletion-queue';

const shortenDelay = (longDelayMs) => ({
  ...systemScheduler,
  schedule: (delayMs, callback) =>
    systemScheduler.schedule(delayMs === longDelayMs ? 100 : delayMs, callback),
});

async function openPhoneRoom(backendOptions = {}) {
  const pairing = createSignedPairing();
  const backend = createTestBackend(backendOptions);
  return {
    ...pairing,
    backend,
    room: observeRoom(await backend.openRoom(pairing.phone)),
    openDesktopRoom: async () => observeRoom(await createTestBackend().openRoom(pairing.desktop)),
    listEvents: () => listRoomDocuments(pairing.roomId, 'events'),
  };
}

test('delivers stored and new events in order, to the other role only', async () => {
  const { room, createEvent, listEvents, openDesktopRoom } = await openPhoneRoom();
  const events = Array.from({ length: 20 }, () => createEvent());
  events.slice(0, 10).forEach(room.send);
  await expect.poll(listEvents).toHaveLength(10);
  const desktopRoom = await openDesktopRoom();
  events.slice(10).forEach(room.send);

  await expect.poll(() => desktopRoom.messages).toEqual(events);
  expect(room.messages).toEqual([]);
});

test('delivers an event of the maximum size', async () => {
  const { room, createEvent, openDesktopRoom } = await openPhoneRoom();
  const desktopRoom = await openDesktopRoom();
  room.send(createEvent('sealed', 'A'.repeat(MAX_ENVELOPE_LENGTH)));
  await expect.poll(() => desktopRoom.messages.length).toBe(1);
});

test('close deletes released events without the usual delay', async () => {
  const { room, createEvent, listEvents } = await openPhoneRoom({
    scheduler: { ...systemScheduler, schedule: () => () => {} },
  });
  const event = createEvent();
  room.send(event);
  await expect.poll(listEvents).toHaveLength(1);
  room.release([event.id]);
  room.close();
  await expect.poll(listEvents).toEqual([]);
});

test('release deletes only the named events', async () => {
  const { room, createEvent, listEvents } = await openPhoneRoom({
    scheduler: shortenDelay(DELETION_DELAY_MS),
  });
  const [released, retained] = [createEvent(), createEvent()];
  room.send(released);
  room.send(retained);
  room.release([released.id]);
  await expect.poll(listEvents).toMatchObject([retained]);
});

test('close commits the events already sent', async () => {
  const { room, createEvent, listEvents } = await openPhoneRoom();
  const event = createEvent();
  room.send(event);
  room.close();
  await expect.poll(listEvents).toMatchObject([event]);
  expect(room.closeCount).toBe(0);
});

test("opening deletes this role's earlier events and keeps the peer's", async () => {
  const { backend, phone, room, createEvent, listEvents, openDesktopRoom } = await openPhoneRoom();
  const desktopEvent = createEvent();
  (await openDesktopRoom()).send(desktopEvent);
  room.send(createEvent());
  await expect.poll(listEvents).toHaveLength(2);
  room.close();

  observeRoom(await backend.openRoom(phone));
  expect(await listEvents()).toMatchObject([desktopEvent]);
});

test('opening again reuses the sign-in', async () => {
  const proxy = await startEmulatorProxy('functions');
  const { backend, phone, room } = await openPhoneRoom({ config: proxy.config });
  room.close();
  proxy.setMode('reset');
  expect(observeRoom(await backend.openRoom(phone)).route).toBe('relay');
});

test('opening again ends a room that is still open', async () => {
  const { backend, phone, room } = await openPhoneRoom();
  observeRoom(await backend.openRoom(phone));
  expect(room.closeCount).toBe(1);
});

test('opening rejects with backend_unreachable while Firestore is down', async () => {
  const proxy = await startEmulatorProxy('firestore');
  proxy.setMode('reset');
  await expect(openPhoneRoom({ config: proxy.config })).rejects.toMatchObject({
    code: 'backend_unreachable',
  });
});

test('a write that does not commit in time closes the room', async () => {
  const proxy = await startEmulatorProxy('firestore');
  const scheduler = shortenDelay(SILENCE_TIMEOUT_MS);
  const { room, createEvent } = await openPhoneRoom({ config: proxy.config, scheduler });
  proxy.setMode('silent');
  room.send(createEvent());
  await expect.poll(() => room.closeCount).toBe(1);
});

test('an event written offline does not commit after the room is closed and reopened', async () => {
  const proxy = await startEmulatorProxy('firestore');
  const { backend, phone, room, createEvent, openDesktopRoom } = await openPhoneRoom({
    config: proxy.config,
  });
  const desktopRoom = await openDesktopRoom();
  proxy.setMode('reset');
  room.send(createEvent());
  room.close();
  await expect(backend.openRoom(phone)).rejects.toMatchObject({ code: 'backend_unreachable' });

  proxy.setMode('forward');
  const laterEvent = createEvent();
  observeRoom(await backend.openRoom(phone)).send(laterEvent);
  await expect.poll(() => desktopRoom.messages).toEqual([laterEvent]);
});

test('closed rooms let the Node process exit', async () => {
  const script = `
    import { systemScheduler as scheduler } from '@nearside/link';
    import { createFirebaseBackend, readFirebaseConfig } from '@nearside/link/firebase';
    const backend = createFirebaseBackend(readFirebaseConfig(process.env), { scheduler, logger: console });
    const [membership, event] = JSON.parse(process.argv[1]);
    for (const room of [await backend.openOffer(membership.keyPair, '00000000'), await backend.openRoom(membership)]) {
      room.send(event);
      room.close();
    }`;
  const { desktop, createEvent } = createSignedPairing();
  const input = JSON.stringify([desktop, createEvent('handshake')]);
  const exit = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', '--input-type', 'module', '--eval', script, input],
    {
      timeout: 45 * SECOND_MS,
    },
  );
  await expect(exit).resolves.toMatchObject({ stdout: '' });
});
