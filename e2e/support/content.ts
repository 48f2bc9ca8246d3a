import { nodeCipher } from '@nearside/desktop/src/main/transfers/node-cipher';
import { systemScheduler } from '@nearside/link';
import { createChunkServer, createContentExchange } from '@nearside/link/transfer';
import { defineContent, MB } from '@nearside/protocol';
import { vi } from 'vitest';
import { z } from 'zod';
import type { PairedDevices } from './devices';

export const testContent = defineContent({
  type: 'test.content',
  feature: 'files',
  params: z.object({ size: z.int(), text: z.string() }),
  maxBytes: 2 * MB,
});

/**
 * Gives each peer a further content exchange. Both provide `testContent` as `size` bytes that
 * repeat `text`. On the LAN their chunk requests go straight to a chunk server.
 */
export function createContentExchanges({ getPhonePeer, getDesktopPeer }: PairedDevices) {
  const server = createChunkServer();
  const client = {
    async post({ url, body }) {
      const [streamId, offset] = url.split('/').slice(-2);
      return (
        (await server.findRoute(streamId, offset)?.respond(body, () => {})) ?? { status: 404, body }
      );
    },
  };
  const services = { scheduler: systemScheduler, logger: { log() {} }, cipher: nodeCipher };
  const phone = createContentExchange(getPhonePeer(), {
    ...services,
    lan: { role: 'phone', client },
  });
  const desktop = createContentExchange(getDesktopPeer(), {
    ...services,
    lan: { role: 'desktop', server },
  });
  const provider = vi.fn(async ({ size, text }) => ({
    bytes: Buffer.alloc(size, text),
    mime: 'text/plain',
  }));
  phone.provide(testContent, provider);
  desktop.provide(testContent, provider);
  return { phone, desktop, provider };
}
