import { Timestamp } from 'firebase-admin/firestore';
import { getRoomRef } from '../../../../e2e/support/firebase-admin';
import {
  createTestBackend,
  observeRoom,
  startEmulatorProxy,
} from '../../../../e2e/support/firebase-backend';
import { defineObjectStoreContract } from '../../../../e2e/support/object-store-contract';
import { createSignedPairing } from '../../../../e2e/support/pairing-keys';

defineObjectStoreContract(async () => {
  const { roomId, phone } = createSignedPairing();
  const proxy = await startEmulatorProxy('firestore');
  const room = observeRoom(await createTestBackend({ config: proxy.config }).openRoom(phone));
  return {
    store: room.objectStore,
    async ageObjects(durationMs) {
      for (const object of (await getRoomRef(roomId).collection('objects').get()).docs) {
        const subtractDuration = (field) =>
          Timestamp.fromMillis(object.get(field).toMillis() - durationMs);
        await object.ref.update({
          createdAt: subtractDuration('createdAt'),
          expiresAt: subtractDuration('expiresAt'),
        });
      }
    },
    disconnect: () => proxy.setMode('reset'),
  };
});
