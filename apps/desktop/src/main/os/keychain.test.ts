import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../../test/temporary-directory';
import { createSecretStore } from './keychain';

function setUpKeychain() {
  const directory = createTemporaryDirectory();
  const keychain = { entries: new Map(), isAvailable: true };
  const createMethod = (name) => async (account, value) => {
    if (!keychain.isAvailable) throw new Error('keychain is locked');
    return keychain.entries[name](account, value);
  };
  const methods = {
    get: createMethod('get'),
    set: createMethod('set'),
    delete: createMethod('delete'),
  };
  return {
    directory,
    keychain,
    openStore: () => createSecretStore(directory, methods, { log() {} }),
  };
}

test('a secret in the keychain is in no file', async () => {
  const { directory, openStore } = setUpKeychain();
  await openStore().set('key', 'secret-value');
  expect(await openStore().get('key')).toBe('secret-value');
  expect(
    readdirSync(directory)
      .map((name) => readFileSync(join(directory, name)))
      .join(),
  ).not.toContain('secret-value');
});

test('a secret survives a restart without a keychain', async () => {
  const { keychain, openStore } = setUpKeychain();
  keychain.isAvailable = false;
  await openStore().set('key', 'secret-value');
  expect(await openStore().get('key')).toBe('secret-value');
});

test('a locked keychain is an error and not a missing secret', async () => {
  const { keychain, openStore } = setUpKeychain();
  await openStore().set('key', 'secret-value');
  keychain.isAvailable = false;
  await expect(openStore().get('key')).rejects.toThrow('Unlock it');
});

test('deleting a secret removes its keychain entry', async () => {
  const { keychain, openStore } = setUpKeychain();
  await openStore().set('key', 'secret-value');
  await openStore().delete('key');
  expect(keychain.entries.size).toBe(0);
});
