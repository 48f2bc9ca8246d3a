import { join } from 'node:path';
import { pairingSchema, type Logger, type PairingRepository } from '@nearside/link';
import { z } from 'zod';
import { openDocument } from './document';

export function createPairingRepository(dataDirectory: string, logger: Logger): PairingRepository {
  const document = openDocument({
    path: join(dataDirectory, 'pairings.json'),
    schema: z.array(pairingSchema),
    initialValue: [],
    logger,
  });
  const pairings = new Map(document.get().map((pairing) => [pairing.id, pairing]));
  return {
    list: async () => [...pairings.values()],
    save(pairing) {
      pairings.set(pairing.id, pairing);
      return document.set([...pairings.values()]);
    },
    remove(pairingId) {
      pairings.delete(pairingId);
      return document.set([...pairings.values()]);
    },
  };
}
