import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger, Peer, SecretStore } from '@nearside/link';
import type { Phone } from '../context';
import { openDocument, type ClosableDocument, type Codec } from './document';
import { PRIVATE_DIRECTORY_MODE } from './files';
import { removeTemporaryFiles } from './temporary-files';

const STORAGE_KEY_REF = 'storage-key';
const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The encrypted documents of every phone, in one directory for each pairing. */
export interface PhoneStorage {
  createDocumentOpener(peer: Peer): Phone['openDocument'];
  /** Completes deletions, and discards writes, that a crash interrupted. */
  removeAllExcept(pairingIds: string[]): Promise<void>;
  /** Waits for pending writes. */
  close(): Promise<void>;
}

/** Encodes as nonce, tag, ciphertext. `label` is authenticated, so files cannot be swapped. */
function createEncryptedCodec(key: Buffer, label: string): Codec {
  return {
    encode(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(label));
      const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
    },
    decode(bytes) {
      const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(label));
      decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}

async function loadStorageKey(secrets: SecretStore): Promise<Buffer> {
  const storedKey = await secrets.get(STORAGE_KEY_REF);
  if (storedKey !== null) return Buffer.from(storedKey, 'base64');
  const key = randomBytes(KEY_BYTES);
  await secrets.set(STORAGE_KEY_REF, key.toString('base64'));
  return key;
}

export async function openPhoneStorage(
  dataDirectory: string,
  secrets: SecretStore,
  logger: Logger,
): Promise<PhoneStorage> {
  const rootDirectory = join(dataDirectory, 'phones');
  await mkdir(rootDirectory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  const key = await loadStorageKey(secrets);
  const removeDirectory = (pairingId: string) =>
    rm(join(rootDirectory, pairingId), { recursive: true, force: true });
  const documentsByPairingId = new Map<string, ClosableDocument<unknown>[]>();

  return {
    createDocumentOpener(peer) {
      const documents: ClosableDocument<unknown>[] = [];
      documentsByPairingId.set(peer.pairingId, documents);
      peer.onDispose(async (reason) => {
        if (reason === 'stopped') return;
        documentsByPairingId.delete(peer.pairingId);
        await Promise.all(documents.map((document) => document.close()));
        await removeDirectory(peer.pairingId);
      });
      return (name, schema, initialValue) => {
        const path = join(rootDirectory, peer.pairingId, `${name}.bin`);
        const codec = createEncryptedCodec(key, `${peer.pairingId}/${name}`);
        const document = openDocument({ path, schema, initialValue, logger, codec });
        documents.push(document);
        return document;
      };
    },
    async removeAllExcept(pairingIds) {
      const storedIds = await readdir(rootDirectory);
      await Promise.all(
        storedIds.map((id) =>
          pairingIds.includes(id)
            ? removeTemporaryFiles(join(rootDirectory, id))
            : removeDirectory(id),
        ),
      );
    },
    async close() {
      await Promise.all(
        [...documentsByPairingId.values()].flat().map((document) => document.close()),
      );
    },
  };
}
