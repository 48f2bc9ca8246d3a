import { createKeyPair, createManualCode, DAY_MS } from '@nearside/protocol';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';
import { getRoomRef, hasAuthUser, readRoom } from '../../e2e/support/firebase-admin';
import { createTestBackend } from '../../e2e/support/firebase-backend';
import { createSignedPairing } from '../../e2e/support/pairing-keys';
import {
  callFunction,
  createClaimParams,
  createOfferParams,
  createRegistrationParams,
} from './call-function';

const REJECTED = { code: 'pairing_rejected' };
const EXPIRED = { code: 'code_expired' };

const register = (membership) =>
  callFunction('pairCustomToken', createRegistrationParams(membership));
const claim = (locator, keyPair = createKeyPair()) =>
  callFunction('claimPairingOffer', createClaimParams(locator, keyPair));

async function openOffer(manualCode = createManualCode()) {
  const pairing = createSignedPairing();
  await callFunction('openPairingOffer', createOfferParams(pairing.desktop.keyPair, manualCode));
  return pairing;
}

describe('offers', () => {
  test('refuses an offer for a key that the caller does not hold', async () => {
    const params = {
      ...createOfferParams(createKeyPair()),
      desktopPubKey: createKeyPair().publicKey,
    };
    expect(await callFunction('openPairingOffer', params)).toEqual(REJECTED);
  });

  test('refuses an offer for a registered room', async () => {
    const { desktop } = createSignedPairing();
    await register(desktop);
    expect(await callFunction('openPairingOffer', createOfferParams(desktop.keyPair))).toEqual(
      REJECTED,
    );
  });

  test('refuses a claim for a key that the caller does not hold', async () => {
    const { roomId, record } = await openOffer();
    const params = {
      ...createClaimParams({ roomId }, createKeyPair()),
      phonePubKey: record.phonePubKey,
    };
    expect(await callFunction('claimPairingOffer', params)).toEqual(REJECTED);
  });

  test("refuses a second phone's claim", async () => {
    const { roomId } = await openOffer();
    await claim({ roomId });
    expect(await claim({ roomId })).toEqual(EXPIRED);
  });

  test('lets the same phone repeat its claim', async () => {
    const { roomId, phone } = await openOffer();
    await claim({ roomId }, phone.keyPair);
    expect(await claim({ roomId }, phone.keyPair)).toMatchObject({ roomId });
  });

  test('refuses a claim after the offer expired', async () => {
    const { roomId } = await openOffer();
    await getRoomRef(roomId).update({ claimableUntil: Timestamp.now() });
    expect(await claim({ roomId })).toEqual(EXPIRED);
  });

  test('refuses a manual code that two offers share', async () => {
    const manualCode = createManualCode();
    await openOffer(manualCode);
    await openOffer(manualCode);
    expect(await claim({ manualCode })).toEqual(EXPIRED);
  });

  test("deletes the Auth user when an offer's room is deleted", async () => {
    const { roomId, desktop } = createSignedPairing();
    (await createTestBackend().openOffer(desktop.keyPair, createManualCode())).close();
    expect(await hasAuthUser(roomId)).toBe(true);
    await getRoomRef(roomId).delete();
    await expect.poll(() => hasAuthUser(roomId)).toBe(false);
  });
});

describe('pairCustomToken', () => {
  test.each(['phone', 'desktop'] as const)(
    "issues the %s a token with the pairing's uid and its role",
    async (role) => {
      const pairing = createSignedPairing();
      const { token } = await register(pairing[role]);
      expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString())).toMatchObject({
        uid: pairing.pairingId,
        claims: { roomId: pairing.roomId, role, publicKey: pairing[role].keyPair.publicKey },
      });
    },
  );

  test("replaces an offer's claim and expiry with the signed record", async () => {
    const { roomId, pairingId, record, phone } = await openOffer();
    await claim({ roomId });
    await register(phone);
    const { desktopPubKey, phonePubKey } = record;
    expect(await readRoom(roomId)).toEqual({
      state: 'active',
      pairingId,
      desktopPubKey,
      phonePubKey,
    });
  });

  test("refuses the other device's role", async () => {
    expect(await register({ ...createSignedPairing().phone, role: 'desktop' })).toEqual(REJECTED);
  });

  test.each(['roomId', 'desktopSignature', 'phoneSignature'])(
    'refuses a record with a foreign %s',
    async (field) => {
      const { phone } = createSignedPairing();
      const record = { ...phone.record, [field]: createSignedPairing().record[field] };
      expect(await register({ ...phone, record })).toEqual(REJECTED);
    },
  );

  test('refuses a second record for the same room', async () => {
    const { desktop } = createSignedPairing();
    await register(desktop);
    expect(await register(createSignedPairing(desktop.keyPair).phone)).toEqual(REJECTED);
  });

  test('refuses a repeated proof', async () => {
    const params = createRegistrationParams(createSignedPairing().phone);
    await callFunction('pairCustomToken', params);
    expect(await callFunction('pairCustomToken', params)).toEqual(REJECTED);
  });

  test.each([-DAY_MS, DAY_MS])(
    'answers a proof that is %i ms off with the server time',
    async (skewMs) => {
      const params = createRegistrationParams(createSignedPairing().phone, Date.now() + skewMs);
      expect(await callFunction('pairCustomToken', params)).toEqual({
        code: 'proof_expired',
        serverTime: expect.any(Number),
      });
    },
  );
});

describe('revokePairing', () => {
  test("refuses another pairing's revocation", async () => {
    const params = {
      ...createSignedPairing().signRevocation('phone'),
      record: createSignedPairing().record,
    };
    expect(await callFunction('revokePairing', params)).toEqual(REJECTED);
  });

  test('refuses a record that names another phone than the room', async () => {
    const { desktop } = createSignedPairing();
    await register(desktop);
    const params = createSignedPairing(desktop.keyPair).signRevocation('phone');
    expect(await callFunction('revokePairing', params)).toEqual(REJECTED);
  });

  test('keeps the first revocation when both devices revoke', async () => {
    const { roomId, signRevocation } = createSignedPairing();
    const first = signRevocation('phone');
    await callFunction('revokePairing', first);
    expect(await callFunction('revokePairing', signRevocation('desktop'))).toEqual({});
    expect(await readRoom(roomId)).toEqual({ state: 'revoked', revocation: first.revocation });
  });
});
