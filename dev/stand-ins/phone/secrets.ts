import type { SecretStore } from '@nearside/link';
import type { StateStorage } from './environment';

/** Unencrypted, with the key restriction of expo-secure-store. */
export function createSecretsStandIn(storage: StateStorage): SecretStore {
  function getStorageKey(key: string): string {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`secret key "${key}" has an invalid character`);
    return `secret.${key}`;
  }

  return {
    get: async (key) => storage.getItem(getStorageKey(key)),
    set: async (key, value) => storage.setItem(getStorageKey(key), value),
    delete: async (key) => storage.removeItem(getStorageKey(key)),
  };
}
