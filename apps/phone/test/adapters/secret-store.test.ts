import { createSecretStore } from '../../src/platform/android/secret-store';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

test('a secret is readable until it is deleted', async () => {
  const secrets = createSecretStore();

  await secrets.set('pairing.1', 'value');
  expect(await secrets.get('pairing.1')).toBe('value');
  await secrets.delete('pairing.1');
  expect(await secrets.get('pairing.1')).toBeNull();
});
