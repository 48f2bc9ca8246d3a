import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createTemporaryDirectory } from '../../../test/temporary-directory';
import { createFileSecretStore } from './file-secret-store';
import { openPhoneStorage } from './phone-storage';

const logger = { log() {} };

async function openDraft(directory) {
  const storage = await openPhoneStorage(
    directory,
    createFileSecretStore(directory, logger),
    logger,
  );
  let dispose;
  const peer = { pairingId: 'phone', onDispose: (listener) => (dispose = listener) };
  return { storage, draft: storage.createDocumentOpener(peer)('draft', z.string(), ''), dispose };
}

test('a document survives a restart', async () => {
  const directory = createTemporaryDirectory();
  await (await openDraft(directory)).draft.set('See you at six');
  expect((await openDraft(directory)).draft.get()).toBe('See you at six');
});

test('the file does not hold the plain text', async () => {
  const directory = createTemporaryDirectory();
  await (await openDraft(directory)).draft.set('See you at six');
  expect(readFileSync(join(directory, 'phones/phone/draft.bin'), 'latin1')).not.toContain(
    'See you',
  );
});

test('unpairing deletes the documents, despite pending and later writes', async () => {
  const directory = createTemporaryDirectory();
  const { draft, dispose } = await openDraft(directory);
  await Promise.all([draft.set('pending'), dispose('unpaired')]);
  await draft.set('later');
  expect(readdirSync(join(directory, 'phones'))).toEqual([]);
});

test('the documents of a pairing that no longer exists are removed', async () => {
  const directory = createTemporaryDirectory();
  const { storage, draft } = await openDraft(directory);
  await draft.set('orphaned');
  await storage.removeAllExcept(['other']);
  expect(readdirSync(join(directory, 'phones'))).toEqual([]);
});
