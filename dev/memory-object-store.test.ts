import { defineObjectStoreContract } from '../e2e/support/object-store-contract';
import { createMemoryObjectStore } from './memory-object-store';

defineObjectStoreContract(async () => {
  let time = 0;
  const store = createMemoryObjectStore({ getWallTime: () => time });
  return {
    store,
    ageObjects(durationMs) {
      time += durationMs;
    },
    disconnect: () => store.setAvailable(false),
  };
});
