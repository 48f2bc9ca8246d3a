import type { ObjectStore } from '@nearside/link';
import { HOUR_MS } from '@nearside/protocol';
import { MAX_RELAY_OBJECT_BYTES } from '@nearside/protocol/features/backend';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';

interface ObjectStoreFixture {
  store: ObjectStore;
  /** Makes the stored objects `durationMs` older. */
  ageObjects(durationMs: number): Promise<void> | void;
  disconnect(): void;
}

const BYTES = new Uint8Array([0, 1, 254, 255]);

/** Defines the tests that every `ObjectStore` passes. */
export function defineObjectStoreContract(createFixture: () => Promise<ObjectStoreFixture>) {
  test.each([0, 1, MAX_RELAY_OBJECT_BYTES])('returns a stored object of %i bytes', async (size) => {
    const { store } = await createFixture();
    const bytes = randomBytes(size);
    await store.put('chunk-0', bytes);
    expect(bytes.equals(await store.get('chunk-0'))).toBe(true);
  });

  test('refuses an object over the size limit with too_large', async () => {
    const { store } = await createFixture();
    const put = store.put('chunk-0', new Uint8Array(MAX_RELAY_OBJECT_BYTES + 1));
    await expect(put).rejects.toMatchObject({ code: 'too_large' });
  });

  test('replaces an object when its key is put again', async () => {
    const { store } = await createFixture();
    await store.put('chunk-0', new Uint8Array([9]));
    await store.put('chunk-0', BYTES);
    expect(await store.get('chunk-0')).toEqual(BYTES);
  });

  test('reports a deleted object as expired', async () => {
    const { store } = await createFixture();
    await store.put('chunk-0', BYTES);
    await store.delete('chunk-0');
    await expect(store.get('chunk-0')).rejects.toMatchObject({ code: 'expired' });
  });

  test('accepts the deletion of a missing object', async () => {
    const { store } = await createFixture();
    await expect(store.delete('missing')).resolves.toBeUndefined();
  });

  test('returns an object after 23 hours', async () => {
    const { store, ageObjects } = await createFixture();
    await store.put('chunk-0', BYTES);
    await ageObjects(23 * HOUR_MS);
    expect(await store.get('chunk-0')).toEqual(BYTES);
  });

  test('reports an object as expired after 24 hours', async () => {
    const { store, ageObjects } = await createFixture();
    await store.put('chunk-0', BYTES);
    await ageObjects(24 * HOUR_MS);
    await expect(store.get('chunk-0')).rejects.toMatchObject({ code: 'expired' });
  });

  test.each(['put', 'get', 'delete'] as const)(
    'rejects %s with unavailable during an outage',
    async (method) => {
      const { store, disconnect } = await createFixture();
      disconnect();
      await expect(store[method]('chunk-0', BYTES)).rejects.toMatchObject({ code: 'unavailable' });
    },
  );
}
