import { readFileSync, renameSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import type { Logger } from '@nearside/link';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { hasErrorCode, PRIVATE_DIRECTORY_MODE, PRIVATE_FILE_MODE } from './files';

const FORMAT_VERSION = 1;

const fileSchema = z.object({ version: z.int(), value: z.unknown() });

/** A JSON value that is kept in memory and mirrored to one file. */
export interface StoredDocument<Value> {
  get(): Value;
  /** `get` returns `value` at once. Resolves when it, or a later value, is durably written. */
  set(value: Value): Promise<void>;
}

export interface ClosableDocument<Value> extends StoredDocument<Value> {
  /** Waits for pending writes. A later `set` changes only the value in memory. */
  close(): Promise<void>;
}

export interface Codec {
  encode(text: string): Buffer;
  /** Throws when `bytes` did not come from `encode`. */
  decode(bytes: Buffer): string;
}

const PLAIN_CODEC: Codec = {
  encode: (text) => Buffer.from(text),
  decode: (bytes) => bytes.toString(),
};

export interface DocumentOptions<Value> {
  path: string;
  schema: z.ZodType<Value>;
  initialValue: Value;
  logger: Logger;
  codec?: Codec;
}

export class NewerFormatError extends Error {}

function loadValue<Value>(options: Required<DocumentOptions<Value>>): Value {
  const { path, schema, initialValue, logger, codec } = options;
  let bytes: Buffer;
  try {
    bytes = readFileSync(path);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return initialValue;
    throw error;
  }

  try {
    const { version, value } = fileSchema.parse(JSON.parse(codec.decode(bytes)));
    if (version > FORMAT_VERSION) {
      throw new NewerFormatError(
        `${path} has format version ${version}, which needs a newer Nearside`,
      );
    }
    return schema.parse(value);
  } catch (error) {
    if (error instanceof NewerFormatError) throw error;
    logger.log('storage.unreadable', { document: basename(path) });
    renameSync(path, `${path}.unreadable`);
    return initialValue;
  }
}

/** Loads `path`. An unreadable file is kept under another name, and `initialValue` is used. */
export function openDocument<Value>(options: DocumentOptions<Value>): ClosableDocument<Value> {
  const { path, codec = PLAIN_CODEC } = options;
  let value = loadValue({ ...options, codec });
  let isClosed = false;
  let lastWrite: Promise<unknown> = Promise.resolve();
  /** The write that has not started yet. Every `set` until then shares it. */
  let queuedWrite: Promise<void> | null = null;

  async function writeValue() {
    queuedWrite = null;
    const bytes = codec.encode(JSON.stringify({ version: FORMAT_VERSION, value }));
    await mkdir(dirname(path), { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
    await writeFileAtomic(path, bytes, { mode: PRIVATE_FILE_MODE });
  }

  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      if (isClosed) return Promise.resolve();
      queuedWrite ??= lastWrite.then(writeValue);
      // The caller receives the failure; later writes still run.
      lastWrite = queuedWrite.catch(() => {});
      return queuedWrite;
    },
    async close() {
      isClosed = true;
      await lastWrite;
    },
  };
}
