import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startPairedDevices, startUnpairedDevices } from '../support/devices';
import { hasAuthUser, listFeedback, listRoomDocuments, readRoom } from '../support/firebase-admin';
import { getRoomId } from '../support/relay-recorder';

const startOfflinePhone = async () =>
  (await startUnpairedDevices({ hasBackend: true, phone: { connection: 'none' } })).phone;

describe('Delete my data', () => {
  const DELETED = {
    roomState: 'revoked',
    eventTypes: ['pair.revoked'],
    objectCount: 0,
    feedbackCount: 0,
    hasAuthUser: false,
  };

  async function startDevicesWithData() {
    const devices = await startPairedDevices({
      hasBackend: true,
      phone: { connection: 'otherNetwork' },
    });
    const roomId = await getRoomId(devices.phone, devices.pairingId);
    const body = randomUUID();
    expect(await devices.phone.runtime.feedback.submit(body, null)).toBe('sent');
    await devices.getPhonePeer().getDataPath().objectStore.put('chunk-0', new Uint8Array(1));

    const readBackendState = async () => ({
      roomState: (await readRoom(roomId)).state,
      eventTypes: (await listRoomDocuments(roomId, 'events')).map(({ type }) => type),
      objectCount: (await listRoomDocuments(roomId, 'objects')).length,
      feedbackCount: (await listFeedback(body)).length,
      hasAuthUser: await hasAuthUser(roomId),
    });
    return { ...devices, readBackendState };
  }

  test("removes the room's content, the feedback and the Auth user, and unpairs the computer", async () => {
    const { phone, desktop, readBackendState } = await startDevicesWithData();
    await phone.runtime.deleteMyData();
    await expect.poll(readBackendState).toEqual(DELETED);
    await expect.poll(() => desktop.link.store.getState().peers).toEqual([]);
  });

  test('made offline, finishes after a restart once the phone is online', async () => {
    const { phone, readBackendState } = await startDevicesWithData();
    phone.network.setConnection('none');
    await phone.runtime.deleteMyData();
    await phone.restart();
    expect(phone.runtime.link.store.getState().peers).toEqual([]);
    expect(await readBackendState()).toMatchObject({ roomState: 'active', feedbackCount: 1 });

    phone.network.setConnection('otherNetwork');
    await expect.poll(readBackendState).toEqual(DELETED);
  });
});

test('feedback written offline is sent after a restart once the phone is online', async () => {
  const phone = await startOfflinePhone();
  const body = randomUUID();
  expect(await phone.runtime.feedback.submit(body, 'link.started')).toBe('queued');
  await phone.restart();

  phone.network.setConnection('mobileData');
  await expect
    .poll(() => listFeedback(body))
    .toMatchObject([{ includeLogs: true, logs: 'link.started' }]);
});

describe('supported models', () => {
  test('a phone is unsupported until it has fetched the list', async () => {
    const phone = await startOfflinePhone();
    expect(phone.runtime.supportedModels.isSupported()).toBe(false);
    phone.network.setConnection('mobileData');
    await expect.poll(() => phone.runtime.supportedModels.isSupported()).toBe(true);
  });

  test('the cached list applies after an offline restart', async () => {
    const { phone } = await startUnpairedDevices({ hasBackend: true });
    phone.network.setConnection('none');
    await phone.restart();
    expect(phone.runtime.supportedModels.isSupported()).toBe(true);
  });
});
