import { allowPairing, createOffer, waitForStep } from '@nearside/dev/devices/pairing';
import { DAY_MS, defineRequest, LinkError, SECOND_MS } from '@nearside/protocol';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startPairedDevices, startUnpairedDevices } from '../support/devices';
import { echoRequest, serveEcho } from '../support/echo';
import { getRoomRef, listRoomDocuments, readRoom } from '../support/firebase-admin';
import { containsMarker, createMarker, startMarkerCheck } from '../support/marker-check';
import { getRoomId, recordRoomDocuments } from '../support/relay-recorder';

const ON_LAN = { hasBackend: true };
const ON_OTHER_NETWORK = { hasBackend: true, phone: { connection: 'otherNetwork' } } as const;

const setRelayAllowed = (phone, isRelayAllowed) =>
  phone.runtime.settings.update((settings) => ({ ...settings, isRelayAllowed }));
const listPeers = (link) => link.store.getState().peers;

describe('pairing across networks', () => {
  test('a QR code pairs through the relay', async () => {
    const { getRoutes } = await startPairedDevices(ON_OTHER_NETWORK);
    expect(getRoutes()).toEqual(['relay', 'relay']);
  });

  test('a manual code pairs through the relay', async () => {
    const { phone, desktop } = await startUnpairedDevices(ON_OTHER_NETWORK);
    const { manualCode, qrCode } = await createOffer(desktop.link);
    await expect.poll(() => readRoom(JSON.parse(qrCode).roomId)).toBeDefined();

    phone.runtime.link.pairing.startWithManualCode(manualCode);
    await Promise.all([allowPairing(phone.runtime.link), allowPairing(desktop.link)]);

    expect(listPeers(phone.runtime.link)[0].store.getState().route).toBe('relay');
  });

  test.each([DAY_MS, -DAY_MS])(
    'a phone whose clock is %i ms off pairs and answers',
    async (skewMs) => {
      const { getPhonePeer, getDesktopPeer } = await startPairedDevices({
        hasBackend: true,
        phone: {
          connection: 'otherNetwork',
          prepare: ({ scheduler }) => scheduler.setSkew(skewMs),
        },
      });
      serveEcho(getPhonePeer());
      expect(await getDesktopPeer().request(echoRequest, { text: 'hi' })).toEqual({ text: 'hi' });
    },
  );

  test('a refused registration stays on Confirm with pairing_rejected', async () => {
    const { phone, desktop } = await startUnpairedDevices(ON_LAN);
    const { pairing } = phone.runtime.link;
    const { qrCode } = await createOffer(desktop.link);
    await getRoomRef(JSON.parse(qrCode).roomId).set({
      state: 'active',
      phonePubKey: 'another-key',
    });

    pairing.startWithQrCode(qrCode);
    for (const device of [pairing, desktop.link.pairing]) {
      await waitForStep(device.store, 'confirming');
      device.allow();
    }

    await expect
      .poll(pairing.store.getState)
      .toMatchObject({ step: 'confirming', error: 'pairing_rejected' });
  });

  test('devices that paired without internet access use the relay later', async () => {
    const { phone, waitForRoute, getRoutes } = await startPairedDevices({
      hasBackend: true,
      phone: { connection: 'noInternet' },
    });
    phone.network.setConnection('otherNetwork');
    await waitForRoute('relay');
    expect(getRoutes()).toEqual(['relay', 'relay']);
  });
});

describe('routes', () => {
  test('each request runs once while the link moves to the relay and back', async () => {
    const { phone, waitForRoute, getPhonePeer, getDesktopPeer } = await startPairedDevices(ON_LAN);
    const appendRequest = defineRequest({
      type: 'test.append',
      feature: null,
      params: z.string(),
      result: z.string(),
      isIdempotent: false,
    });
    const handledValues = [];
    getPhonePeer().handle(appendRequest, (value) => {
      handledValues.push(value);
      return value;
    });

    for (const [connection, route] of [
      ['otherNetwork', 'relay'],
      ['sameNetwork', 'lan'],
    ] as const) {
      const request = getDesktopPeer().request(appendRequest, route);
      phone.network.setConnection(connection);
      await waitForRoute(route);
      expect(await request).toBe(route);
    }

    expect(handledValues).toEqual(['relay', 'lan']);
  });

  test('client isolation falls back to the relay', async () => {
    const { getRoutes } = await startPairedDevices({
      hasBackend: true,
      phone: { connection: 'clientIsolation' },
    });
    expect(getRoutes()).toEqual(['relay', 'relay']);
  });

  test.each(['phone', 'desktop'] as const)(
    'the link returns on the relay after the %s restarts',
    async (role) => {
      const devices = await startPairedDevices(ON_OTHER_NETWORK);
      await devices[role].restart();
      await devices.waitForRoute('relay');
      serveEcho(devices.getPhonePeer());
      expect(await devices.getDesktopPeer().request(echoRequest, { text: 'hi' })).toEqual({
        text: 'hi',
      });
    },
  );

  test('neither device writes to Firestore while the LAN is up', async () => {
    const { phone, pairingId, clock } = await startPairedDevices(ON_LAN);
    const roomId = await getRoomId(phone, pairingId);
    const documents = await recordRoomDocuments(roomId);
    await clock.advance(45 * SECOND_MS);
    expect([...documents, ...(await listRoomDocuments(roomId, 'events'))]).toEqual([]);
  });

  test('with local only, the phone writes nothing to Firestore away from the LAN', async () => {
    const { phone, pairingId, clock, getRoutes } = await startPairedDevices(ON_LAN);
    await setRelayAllowed(phone, false);
    const documents = await recordRoomDocuments(await getRoomId(phone, pairingId));
    const openRoom = vi.spyOn(phone.backend, 'openRoom');

    phone.network.setConnection('otherNetwork');
    await clock.advance(45 * SECOND_MS);

    expect(getRoutes()).toEqual([null, null]);
    expect(openRoom).not.toHaveBeenCalled();
    expect(documents.filter(({ data }) => data.senderRole === 'phone')).toEqual([]);
  });

  test('switching to local only ends a relay session on both devices', async () => {
    const { phone, getRoutes } = await startPairedDevices(ON_OTHER_NETWORK);
    await setRelayAllowed(phone, false);
    await expect.poll(getRoutes).toEqual([null, null]);
  });
});

describe('unpairing', () => {
  test("the computer learns through the relay of the phone's offline unpair", async () => {
    const { phone, desktop, pairingId } = await startPairedDevices(ON_LAN);
    phone.network.setConnection('none');
    await phone.runtime.link.unpair(pairingId);
    phone.network.setConnection('otherNetwork');
    await expect.poll(() => listPeers(desktop.link)).toEqual([]);
  });

  test("a phone that was offline learns through the relay of the computer's unpair", async () => {
    const { phone, desktop, pairingId } = await startPairedDevices(ON_LAN);
    const roomId = await getRoomId(phone, pairingId);
    phone.network.setConnection('none');
    await desktop.link.unpair(pairingId);
    await expect.poll(() => readRoom(roomId)).toMatchObject({ state: 'revoked' });
    await desktop.stop();

    phone.network.setConnection('otherNetwork');
    await expect.poll(() => listPeers(phone.runtime.link)).toEqual([]);
  });

  test("the phone learns through the relay of the computer's offline unpair", async () => {
    const { phone, desktop, pairingId } = await startPairedDevices(ON_OTHER_NETWORK);
    const revokePairing = vi
      .spyOn(desktop.services.backend, 'revokePairing')
      .mockRejectedValue(new LinkError('backend_unreachable'));
    await desktop.link.unpair(pairingId);
    await desktop.stop();
    expect(listPeers(phone.runtime.link)).toHaveLength(1);

    revokePairing.mockRestore();
    await desktop.restart();
    await expect.poll(() => listPeers(phone.runtime.link)).toEqual([]);
  });

  test("a connected phone learns through the relay of the computer's unpair", async () => {
    const { phone, desktop, pairingId } = await startPairedDevices(ON_OTHER_NETWORK);
    await desktop.link.unpair(pairingId);
    await expect.poll(() => listPeers(phone.runtime.link)).toEqual([]);
  });
});

describe('confidentiality', () => {
  test("a request's content appears in no document or log", async () => {
    const devices = await startPairedDevices(ON_OTHER_NETWORK);
    const { findMarker } = await startMarkerCheck(devices);
    const marker = createMarker();
    serveEcho(devices.getPhonePeer());

    await devices.getDesktopPeer().request(echoRequest, { text: marker });

    expect(await findMarker(marker)).toEqual([]);
  });

  test('a text and its reply cross the relay and appear in no document or log', async () => {
    const devices = await startPairedDevices(ON_OTHER_NETWORK);
    const { phone, desktop, pairingId } = devices;
    const { findMarker } = await startMarkerCheck(devices);
    const [marker, number] = [createMarker(), '+12025550143'];

    phone.smsStore.receiveText({ from: number, body: marker });
    await expect
      .poll(async () => JSON.stringify(await desktop.api.messages.listConversations({ pairingId })))
      .toContain(marker);
    await desktop.api.messages.send({ pairingId, to: [number], body: marker });
    await expect.poll(() => JSON.stringify(phone.smsRadio.listTransmissions())).toContain(marker);

    expect([...(await findMarker(marker)), ...(await findMarker(number.slice(2)))]).toEqual([]);
  });

  test("the computer's name appears in no document of a pairing through the relay", async () => {
    const name = createMarker().slice(0, 40);
    const { phone, desktop } = await startUnpairedDevices({
      ...ON_OTHER_NETWORK,
      desktop: { name },
    });
    const { qrCode } = await createOffer(desktop.link);
    const documents = await recordRoomDocuments(JSON.parse(qrCode).roomId);

    phone.runtime.link.pairing.startWithQrCode(qrCode);
    await Promise.all([allowPairing(phone.runtime.link), allowPairing(desktop.link)]);

    expect(documents).not.toEqual([]);
    expect(containsMarker(JSON.stringify(documents), name)).toBe(false);
  });

  test('the marker check finds a marker that is stored as base64', async () => {
    const devices = await startPairedDevices(ON_OTHER_NETWORK);
    const { findMarker } = await startMarkerCheck(devices);
    const marker = createMarker();
    serveEcho(devices.getPhonePeer());
    await devices.getDesktopPeer().request(echoRequest, { text: '' });

    await devices
      .getPhonePeer()
      .getDataPath()
      .objectStore.put('plaintext', Buffer.from(`x${marker}`));

    await expect
      .poll(() => findMarker(marker))
      .toEqual([expect.stringContaining('objects/plaintext')]);
  });
});
