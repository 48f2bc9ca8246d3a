import { join } from 'node:path';
import type { Logger, SecretStore } from '@nearside/link';
import { z } from 'zod';
import { openDocument } from './document';

/** Keeps values in a file that only this user can read. */
export function createFileSecretStore(
  dataDirectory: string,
  logger: Logger,
  fileName = 'secrets.json',
): SecretStore {
  const document = openDocument({
    path: join(dataDirectory, fileName),
    schema: z.record(z.string(), z.string()),
    initialValue: {},
    logger,
  });
  const values = new Map(Object.entries(document.get()));
  return {
    get: async (key) => values.get(key) ?? null,
    async set(key, value) {
      await document.set(Object.fromEntries(values.set(key, value)));
    },
    async delete(key) {
      if (values.delete(key)) await document.set(Object.fromEntries(values));
    },
  };
}
