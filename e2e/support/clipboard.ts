import { SECOND_MS } from '@nearside/protocol';
import type { Clip } from '@nearside/protocol/features/clipboard';
import { expect } from 'vitest';
import { startPairedDevices } from './devices';

type Options = Parameters<typeof startPairedDevices>[0];

export const createTextClip = (text: string): Clip => ({ type: 'text', text });

export function createImageClip(byteCount: number): Clip {
  return { type: 'image', mime: 'image/png', bytes: new Uint8Array(byteCount).fill(7) };
}

export async function startClipboardDevices(options?: Options) {
  const devices = await startPairedDevices(options);
  const { phone, desktop, pairingId, clock } = devices;
  /** Separates two copies by more than the link's latency, and lets pending work finish. */
  const advanceClock = () => clock.advance(2 * SECOND_MS);

  return {
    ...devices,
    advanceClock,
    getPhoneClip: () => phone.clipboard.store.getState().clip,
    getDesktopClip: () => desktop.services.clipboard.store.getState().clip,
    sendFromPhone: () => phone.runtime.features.clipboard.sendClipboard(pairingId),
    sendFromDesktop: () => desktop.api.clipboard.send({ pairingId }),
    listActivity: () => phone.runtime.activity.store.getState().entries,

    async setAutoSync(isEnabled: boolean) {
      await phone.runtime.settings.update((settings) => ({
        ...settings,
        isClipboardAutoSyncEnabled: isEnabled,
      }));
      await expect
        .poll(() => desktop.services.clipboard.counters.watcherCount)
        .toBe(isEnabled ? 1 : 0);
      await advanceClock();
    },
  };
}
