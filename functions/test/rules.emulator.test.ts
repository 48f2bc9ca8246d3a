import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getRunningEmulators } from '@nearside/dev/emulators';
import { DAY_MS, HOUR_MS, MAX_ENVELOPE_LENGTH, MAX_HANDSHAKE_LENGTH, KB } from '@nearside/protocol';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { getAdminFirestore, getRoomRef } from '../../e2e/support/firebase-admin';

setLogLevel('silent');
const environment = await initializeTestEnvironment({ projectId: getRunningEmulators().projectId });
afterAll(() => environment.cleanup());

const getDateIn = (durationMs) => new Date(Date.now() + durationMs);

/** Creates a room, and a client that by default holds its phone's token. */
async function createRoomFixture({
  room = {},
  claims = {},
  uid = undefined,
  isSignedIn = true,
} = {}) {
  const [roomId, pairingId] = [randomUUID(), randomUUID()];
  const members = { pairingId, phonePubKey: 'phone-key', desktopPubKey: 'desktop-key' };
  await getRoomRef(roomId).set(
    room.state === 'revoked' ? room : { state: 'active', ...members, ...room },
  );

  const token = { roomId, role: 'phone', publicKey: 'phone-key', ...claims };
  const context = isSignedIn
    ? environment.authenticatedContext(uid ?? pairingId, token)
    : environment.unauthenticatedContext();
  const metadata = {
    senderRole: 'phone',
    createdAt: serverTimestamp(),
    expiresAt: getDateIn(DAY_MS),
  };
  const envelope = {
    v: 1,
    id: randomUUID(),
    type: 'handshake',
    pairingId,
    ts: '',
    payload: { data: '' },
    sig: '',
  };
  return {
    roomPath: `rooms/${roomId}`,
    firestore: context.firestore(),
    /** Valid documents whose author is the phone. */
    documents: { events: { ...envelope, ...metadata }, objects: { data: '', ...metadata } },
  };
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Tries each operation on an existing document, and returns the names of those that succeed. */
async function listAllowedOperations(firestore, collectionPath, data, documentId = randomUUID()) {
  await getAdminFirestore()
    .doc(`${collectionPath}/${documentId}`)
    .set({ ...data, createdAt: new Date() }, { merge: true });
  const ref = doc(firestore, collectionPath, documentId);
  const results = {
    get: await isAllowed(getDoc(ref)),
    list: await isAllowed(getDocs(collection(firestore, collectionPath))),
    create: await isAllowed(setDoc(doc(firestore, collectionPath, randomUUID()), data)),
    update: await isAllowed(setDoc(ref, data)),
    delete: await isAllowed(deleteDoc(ref)),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

const PENDING_ROOM = { state: 'pending', expiresAt: getDateIn(HOUR_MS) };

describe.each([
  {
    client: 'the author',
    options: {},
    events: ['get', 'list', 'create', 'delete'],
    objects: ['get', 'create', 'update', 'delete'],
  },
  {
    client: 'the other role',
    options: { claims: { role: 'desktop', publicKey: 'desktop-key' } },
    events: ['get', 'list'],
    objects: ['get'],
  },
  {
    client: 'another pairing',
    options: { uid: 'other', claims: { roomId: 'other' } },
    events: [],
    objects: [],
  },
  {
    client: 'a phone that the record does not name',
    options: { claims: { publicKey: 'other-key' } },
    events: [],
    objects: [],
  },
  {
    client: 'a member of a pending room',
    options: { room: PENDING_ROOM },
    events: ['get', 'list', 'create', 'delete'],
    objects: [],
  },
  {
    client: 'a member of an expired pending room',
    options: { room: { ...PENDING_ROOM, expiresAt: getDateIn(-1) } },
    events: [],
    objects: [],
  },
  {
    client: 'a member of a revoked room',
    options: { room: { state: 'revoked' } },
    events: ['get', 'list'],
    objects: [],
  },
  {
    client: 'another pairing in a revoked room',
    options: { room: { state: 'revoked' }, claims: { roomId: 'other' } },
    events: [],
    objects: [],
  },
  { client: 'a signed-out client', options: { isSignedIn: false }, events: [], objects: [] },
])('$client', ({ options, ...expected }) => {
  test.each(['events', 'objects'])(
    'has only the expected operations on %s',
    async (collectionId) => {
      const { firestore, roomPath, documents } = await createRoomFixture(options);
      const operations = await listAllowedOperations(
        firestore,
        `${roomPath}/${collectionId}`,
        documents[collectionId],
      );
      expect(operations).toEqual(expected[collectionId]);
    },
  );

  test('has no operation on its room document', async () => {
    const { firestore, roomPath } = await createRoomFixture(options);
    expect(await listAllowedOperations(firestore, 'rooms', {}, roomPath.split('/')[1])).toEqual([]);
  });

  test("has no operation on the server's collections", async () => {
    const { firestore } = await createRoomFixture(options);
    const collectionIds = ['config', 'feedback', 'rateLimits', 'usedProofs', 'unknown'];
    const operations = await Promise.all(
      collectionIds.map((id) => listAllowedOperations(firestore, id, {})),
    );
    expect(operations.flat()).toEqual([]);
  });
});

test('a member cannot query events across rooms', async () => {
  const { firestore } = await createRoomFixture();
  expect(await isAllowed(getDocs(collectionGroup(firestore, 'events')))).toBe(false);
});

async function canCreate(collectionId, fields, { room = {}, documentId = 'document' } = {}) {
  const { firestore, roomPath, documents } = await createRoomFixture({ room });
  const entries = Object.entries({ ...documents[collectionId], ...fields }).filter(
    ([, value]) => value !== undefined,
  );
  return isAllowed(
    setDoc(doc(firestore, roomPath, collectionId, documentId), Object.fromEntries(entries)),
  );
}

describe.each(['events', 'objects'])('a new document in %s', (collectionId) => {
  test.each([
    ['an unknown field', { note: 'text' }],
    ["the other role's senderRole", { senderRole: 'desktop' }],
    ["a client's createdAt", { createdAt: new Date(0) }],
    ['no expiresAt', { expiresAt: undefined }],
    ['a numeric expiresAt', { expiresAt: Date.now() + HOUR_MS }],
    ['a past expiresAt', { expiresAt: getDateIn(-1) }],
    ['an expiresAt over 25 hours ahead', { expiresAt: getDateIn(26 * HOUR_MS) }],
  ])('is refused with %s', async (_, fields) => {
    expect(await canCreate(collectionId, fields)).toBe(false);
  });
});

test.each([
  ['another version', { v: 2 }],
  ['an unknown type', { type: 'messages.send' }],
  ["another pairing's id", { pairingId: randomUUID() }],
  ['an oversized id', { id: 'a'.repeat(37) }],
  ['an oversized ts', { ts: 'a'.repeat(41) }],
  ['an oversized sig', { sig: 'a'.repeat(89) }],
  ['an unknown payload field', { payload: { data: '', note: '' } }],
  ['an oversized handshake', { payload: { data: 'a'.repeat(MAX_HANDSHAKE_LENGTH + 1) } }],
  [
    'oversized ciphertext',
    { type: 'sealed', payload: { data: 'a'.repeat(MAX_ENVELOPE_LENGTH + 1) } },
  ],
  ['data in a revocation', { type: 'pair.revoked', payload: { data: 'a' } }],
])('an event is refused with %s', async (_, fields) => {
  expect(await canCreate('events', fields)).toBe(false);
});

test.each(['sealed', 'pair.revoked'])('a %s event needs an active room', async (type) => {
  expect(await canCreate('events', { type })).toBe(true);
  expect(await canCreate('events', { type }, { room: PENDING_ROOM })).toBe(false);
});

test('an oversized object is refused', async () => {
  expect(await canCreate('objects', { data: 'a'.repeat(960 * KB + 1) })).toBe(false);
});

test.each(['a.b', 'a'.repeat(129)])('an object with the key %s is refused', async (documentId) => {
  expect(await canCreate('objects', {}, { documentId })).toBe(false);
});

test("a member cannot replace the other role's object with its own", async () => {
  const { firestore, roomPath, documents } = await createRoomFixture();
  await getAdminFirestore().doc(`${roomPath}/objects/chunk`).set({ senderRole: 'desktop' });
  expect(
    await isAllowed(setDoc(doc(firestore, roomPath, 'objects', 'chunk'), documents.objects)),
  ).toBe(false);
});

test.each([
  ['its expiresAt', { createdAt: new Date(), expiresAt: getDateIn(-1) }],
  [
    '24 hours, whatever its expiresAt',
    { createdAt: getDateIn(-DAY_MS), expiresAt: getDateIn(HOUR_MS) },
  ],
])('an object is unreadable after %s', async (_, fields) => {
  const { firestore, roomPath } = await createRoomFixture();
  await getAdminFirestore().doc(`${roomPath}/objects/chunk`).set(fields);
  expect(await isAllowed(getDoc(doc(firestore, roomPath, 'objects', 'chunk')))).toBe(false);
});
