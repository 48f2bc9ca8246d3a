import type { SecretStore } from '@nearside/link';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Values are encrypted with an Android Keystore key that also works while the screen is locked. */
export function createSecretStore(): SecretStore {
  return {
    get: (key) => getItemAsync(key),
    set: (key, value) => setItemAsync(key, value),
    delete: (key) => deleteItemAsync(key),
  };
}
