import { MB } from '@nearside/protocol';
import { describe, expect, test } from 'vitest';
import { createContentExchanges, testContent } from '../support/content';
import { startPairedDevices } from '../support/devices';

describe.each(['phone', 'desktop'] as const)('the %s', (role) => {
  async function startFetcher() {
    const devices = await startPairedDevices();
    const exchanges = createContentExchanges(devices);
    const fetchContent = (size, options?) =>
      exchanges[role].fetch(testContent, { size, text: 'abc' }, options);
    return { ...devices, provider: exchanges.provider, fetchContent };
  }

  test('fetches content of every size up to the limit', async () => {
    const { fetchContent } = await startFetcher();
    for (const size of [0, 100, MB + 1, 2 * MB]) {
      expect(Buffer.alloc(size, 'abc').equals((await fetchContent(size)).bytes)).toBe(true);
    }
  });

  test('is refused content over the limit', async () => {
    const { fetchContent } = await startFetcher();
    await expect(fetchContent(2 * MB + 1)).rejects.toMatchObject({ code: 'too_large' });
  });

  test('is refused content whose feature is turned off', async () => {
    const { fetchContent, phone, pairingId } = await startFetcher();
    await phone.runtime.toggles.setEnabled(pairingId, 'files', false);
    await expect(fetchContent(1)).rejects.toMatchObject({ code: 'feature_disabled' });
  });

  test('cancels a fetch that the provider has not answered', async () => {
    const { fetchContent, provider } = await startFetcher();
    const controller = new AbortController();
    provider.mockImplementationOnce(() => new Promise(() => controller.abort()));
    await expect(fetchContent(1, { signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});
