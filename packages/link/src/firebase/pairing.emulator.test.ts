import { createManualCode, DAY_MS } from '@nearside/protocol';
import { expect, test } from 'vitest';
import { hasAuthUser, listRoomDocuments, readRoom } from '../../../../e2e/support/firebase-admin';
import {
  createTestBackend,
  observeRoom,
  startEmulatorProxy,
} from '../../../../e2e/support/firebase-backend';
import { createSignedPairing } from '../../../../e2e/support/pairing-keys';
import { createDeferred } from '../tasks/deferred';
import { systemScheduler } from '../tasks/system-scheduler';

async function openOfferRooms(backendOptions = {}) {
  const pairing = createSignedPairing();
  const manualCode = createManualCode();
  const desktopBackend = createTestBackend(backendOptions);
  const phoneBackend = createTestBackend(backendOptions);
  const desktopRoom = observeRoom(
    await desktopBackend.openOffer(pairing.desktop.keyPair, manualCode),
  );
  const { desktopPubKey, room } = await phoneBackend.claimOffer(
    { manualCode },
    pairing.phone.keyPair,
  );
  return { ...pairing, desktopPubKey, phoneBackend, desktopRoom, phoneRoom: observeRoom(room) };
}

test("a claim by manual code returns the desktop's key", async () => {
  const { desktopPubKey, record } = await openOfferRooms();
  expect(desktopPubKey).toBe(record.desktopPubKey);
});

test.each([0, -DAY_MS, DAY_MS])(
  'a pending room carries a handshake with a clock skew of %i ms',
  async (skewMs) => {
    const { createEvent, phoneRoom, desktopRoom } = await openOfferRooms({
      scheduler: { ...systemScheduler, getWallTime: () => Date.now() + skewMs },
    });
    const event = createEvent('handshake');
    phoneRoom.send(event);
    await expect.poll(() => desktopRoom.messages).toEqual([event]);
  },
);

test('a refused write closes the room', async () => {
  const { createEvent, phoneRoom } = await openOfferRooms();
  phoneRoom.send(createEvent('sealed'));
  await expect.poll(() => phoneRoom.closeCount).toBe(1);
});

test("an offer's rooms stay open after registration", async () => {
  const { createEvent, phone, phoneBackend, phoneRoom, desktopRoom } = await openOfferRooms();
  await phoneBackend.registerPairing(phone);
  const [phoneEvent, desktopEvent] = [createEvent('handshake'), createEvent('handshake')];
  phoneRoom.send(phoneEvent);
  desktopRoom.send(desktopEvent);
  await expect
    .poll(() => [desktopRoom.messages, phoneRoom.messages])
    .toEqual([[phoneEvent], [desktopEvent]]);
});

test("opening the pairing's room keeps the last event of the offer's room", async () => {
  const { createEvent, roomId, phone, phoneBackend, phoneRoom, desktopRoom } =
    await openOfferRooms();
  const lastEvent = createEvent('handshake');
  phoneRoom.send(createEvent('handshake'));
  phoneRoom.send(lastEvent);
  await expect.poll(() => desktopRoom.messages).toHaveLength(2);
  observeRoom(await phoneBackend.openRoom(phone));
  expect(await listRoomDocuments(roomId, 'events')).toMatchObject([lastEvent]);
});

test('a claim of an unknown offer rejects with code_expired', async () => {
  const { roomId, phone } = createSignedPairing();
  await expect(createTestBackend().claimOffer({ roomId }, phone.keyPair)).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('a claim that arrives before its offer succeeds once the offer opens', async () => {
  const { roomId, record, phone, desktop } = createSignedPairing();
  const firstRefusal = createDeferred();
  const claim = createTestBackend({ logger: { log: () => firstRefusal.resolve() } }).claimOffer(
    { roomId },
    phone.keyPair,
  );
  await firstRefusal.promise;
  observeRoom(await createTestBackend().openOffer(desktop.keyPair, createManualCode()));

  const { desktopPubKey, room } = await claim;
  room.close();
  expect(desktopPubKey).toBe(record.desktopPubKey);
});

test('registration with a foreign key rejects with pairing_rejected', async () => {
  const membership = {
    ...createSignedPairing().phone,
    keyPair: createSignedPairing().phone.keyPair,
  };
  await expect(createTestBackend().registerPairing(membership)).rejects.toMatchObject({
    code: 'pairing_rejected',
  });
});

test.each(['reset', 'silent'] as const)(
  'registration rejects with backend_unreachable on a %s connection',
  async (mode) => {
    const proxy = await startEmulatorProxy('functions');
    proxy.setMode(mode);
    const scheduler = {
      ...systemScheduler,
      schedule: (delayMs, callback) => systemScheduler.schedule(delayMs / 20, callback),
    };
    const registration = createTestBackend({ config: proxy.config, scheduler }).registerPairing(
      createSignedPairing().phone,
    );
    await expect(registration).rejects.toMatchObject({ code: 'backend_unreachable' });
  },
);

test('a peer with an open room receives the revocation', async () => {
  const { desktop, signRevocation } = createSignedPairing();
  const desktopRoom = observeRoom(await createTestBackend().openRoom(desktop));
  const signed = signRevocation('phone');
  await createTestBackend().revokePairing(signed);
  await expect.poll(() => desktopRoom.messages).toEqual([signed.revocation]);
});

test.each([true, false])(
  'a later openRoom rejects with the revocation (signed in: %s)',
  async (isSignedIn) => {
    const { phone, signRevocation } = createSignedPairing();
    const phoneBackend = createTestBackend();
    if (isSignedIn) await phoneBackend.registerPairing(phone);
    const signed = signRevocation('desktop');
    await createTestBackend().revokePairing(signed);
    await expect(phoneBackend.openRoom(phone)).rejects.toMatchObject({
      code: 'pairing_revoked',
      revocation: signed.revocation,
    });
  },
);

test('revocation leaves only the signed revocation', async () => {
  const { roomId, phone, createEvent, signRevocation } = createSignedPairing();
  const backend = createTestBackend();
  const room = observeRoom(await backend.openRoom(phone));
  room.send(createEvent());
  await room.objectStore.put('chunk-0', new Uint8Array(1));
  await expect.poll(() => listRoomDocuments(roomId, 'events')).toHaveLength(1);

  const signed = signRevocation('phone');
  await backend.revokePairing(signed);

  expect(await readRoom(roomId)).toEqual({ state: 'revoked', revocation: signed.revocation });
  expect(await listRoomDocuments(roomId, 'events')).toMatchObject([signed.revocation]);
  expect(await listRoomDocuments(roomId, 'objects')).toEqual([]);
  expect(await hasAuthUser(roomId)).toBe(false);
});

test("deleteMyData revokes more pairings than one call's limit", async () => {
  const pairings = Array.from({ length: 21 }, () => createSignedPairing());
  const revocations = pairings.map((pairing) => pairing.signRevocation('phone'));
  await createTestBackend().deleteMyData({ revocations, feedbackKey: null });
  const rooms = await Promise.all(pairings.map(({ roomId }) => readRoom(roomId)));
  expect(rooms.map((room) => room?.state)).toEqual(Array(21).fill('revoked'));
});
