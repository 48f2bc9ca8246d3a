import { randomUUID } from 'node:crypto';
import type { Logger, SecretStore } from '@nearside/link';
import { createFileSecretStore } from '../storage/file-secret-store';

const SERVICE_NAME = 'Nearside';

async function openEntry(account: string) {
  const { AsyncEntry } = await import('@napi-rs/keyring');
  // The library's default on Linux falls back to the kernel's keyring, which a reboot empties.
  return new AsyncEntry(SERVICE_NAME, account, { linux: { store: 'secret-service' } });
}

/** The operating system's keychain. Every method rejects when it is absent or stays locked. */
export const systemKeychain: SecretStore = {
  get: async (account) => (await (await openEntry(account)).getPassword()) ?? null,
  set: async (account, value) => (await openEntry(account)).setPassword(value),
  async delete(account) {
    await (await openEntry(account)).deletePassword();
  },
};

/**
 * Stores each secret in `keychain`, or in a private file when that fails. The keychain's accounts
 * are recorded, so that a locked keychain is an error and is never mistaken for a missing secret.
 */
export function createSecretStore(
  dataDirectory: string,
  keychain: SecretStore,
  logger: Logger,
): SecretStore {
  const fileSecrets = createFileSecretStore(dataDirectory, logger);
  const accounts = createFileSecretStore(dataDirectory, logger, 'keychain-accounts.json');

  return {
    async get(key) {
      const account = await accounts.get(key);
      if (account === null) return fileSecrets.get(key);
      return keychain.get(account).catch((error: unknown) => {
        throw new Error('Your keychain could not be opened. Unlock it and start Nearside again.', {
          cause: error,
        });
      });
    },
    async set(key, value) {
      const account = (await accounts.get(key)) ?? randomUUID();
      try {
        await keychain.set(account, value);
      } catch {
        logger.log('keychain.unavailable');
        await fileSecrets.set(key, value);
        await accounts.delete(key);
        return;
      }
      await accounts.set(key, account);
      await fileSecrets.delete(key);
    },
    async delete(key) {
      const account = await accounts.get(key);
      if (account !== null) await keychain.delete(account);
      await accounts.delete(key);
      await fileSecrets.delete(key);
    },
  };
}
