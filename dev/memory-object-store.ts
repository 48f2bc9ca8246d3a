import type { ObjectStore, Scheduler } from '@nearside/link';
import { LinkError, RELAY_OBJECT_LIFETIME_MS } from '@nearside/protocol';
import { MAX_RELAY_OBJECT_BYTES } from '@nearside/protocol/features/backend';

export interface MemoryObjectStore extends ObjectStore {
  /** While false, every operation rejects with `unavailable`. */
  setAvailable(isAvailable: boolean): void;
  listKeys(): string[];
}

/** An `ObjectStore` with the limits, expiry and errors of the Firestore adapter. */
export function createMemoryObjectStore(
  clock: Pick<Scheduler, 'getWallTime'> = { getWallTime: Date.now },
): MemoryObjectStore {
  const objects = new Map<string, { bytes: Uint8Array; expiresAt: number }>();
  let isAvailable = true;

  function assertAvailable() {
    if (!isAvailable) throw new LinkError('unavailable', 'the object store is unavailable');
  }

  return {
    async put(key, bytes) {
      if (bytes.length > MAX_RELAY_OBJECT_BYTES) {
        throw new LinkError(
          'too_large',
          `object of ${bytes.length} bytes exceeds ${MAX_RELAY_OBJECT_BYTES}`,
        );
      }
      assertAvailable();
      objects.set(key, {
        bytes: new Uint8Array(bytes),
        expiresAt: clock.getWallTime() + RELAY_OBJECT_LIFETIME_MS,
      });
    },
    async get(key) {
      assertAvailable();
      const object = objects.get(key);
      if (!object || clock.getWallTime() >= object.expiresAt) {
        throw new LinkError('expired', 'object is expired or deleted');
      }
      return new Uint8Array(object.bytes);
    },
    async delete(key) {
      assertAvailable();
      objects.delete(key);
    },
    setAvailable(value) {
      isAvailable = value;
    },
    listKeys: () => [...objects.keys()],
  };
}
