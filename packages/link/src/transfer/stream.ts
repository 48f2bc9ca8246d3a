import {
  createRandomBytes,
  decodeBase64,
  encodeBase64,
  encodeHex,
  encodeUtf8,
  LinkError,
} from '@nearside/protocol';
import type { StreamTicket } from '@nearside/protocol/features/transfer';
import { CIPHER_KEY_BYTES, type Cipher } from './cipher';

const STREAM_ID_BYTES = 16;

/** A `chunk` carries content; a `read` or a `write` is empty, and authenticates a request. */
type Purpose = 'chunk' | 'read' | 'write';

/** Encrypts the chunks of one ticket, each bound to the stream id and its offset. */
export interface Stream {
  readonly id: string;
  seal(purpose: Purpose, offset: number, bytes: Uint8Array): Promise<Uint8Array>;
  /** Rejects with `transfer_corrupt`. */
  open(purpose: Purpose, offset: number, sealed: Uint8Array): Promise<Uint8Array>;
  /** Declares that nothing refers to `bytes` any more. It may be empty afterwards. */
  releaseBytes(bytes: Uint8Array): void;
}

export type ChunkReader = (offset: number) => Promise<Uint8Array>;
export type ChunkWriter = (offset: number, bytes: Uint8Array) => Promise<void>;

export function createStreamId(): string {
  return encodeHex(createRandomBytes(STREAM_ID_BYTES));
}

export function createTicket(): StreamTicket {
  return { streamId: createStreamId(), key: encodeBase64(createRandomBytes(CIPHER_KEY_BYTES)) };
}

export function getObjectKey(prefix: string, offset: number): string {
  return `${prefix}-${offset}`;
}

export async function openStream(cipher: Cipher, ticket: StreamTicket): Promise<Stream> {
  const key = await cipher.importKey(decodeBase64(ticket.key));
  const getAdditionalData = (purpose: Purpose, offset: number) =>
    encodeUtf8(`nearside/1/${purpose}/${ticket.streamId}/${offset}`);

  return {
    id: ticket.streamId,
    releaseBytes: (bytes) => cipher.releaseBytes?.(bytes),
    seal: (purpose, offset, bytes) => key.seal(bytes, getAdditionalData(purpose, offset)),
    open: (purpose, offset, sealed) =>
      key.open(sealed, getAdditionalData(purpose, offset)).catch((cause: unknown) => {
        throw new LinkError('transfer_corrupt', `${purpose} at offset ${offset} is not authentic`, {
          cause,
        });
      }),
  };
}

/** Returns `stream` for a sender that has no further use for a chunk once it is sealed. */
export function releaseAfterSealing(stream: Stream): Stream {
  return {
    ...stream,
    async seal(purpose, offset, bytes) {
      const sealed = await stream.seal(purpose, offset, bytes);
      stream.releaseBytes(bytes);
      return sealed;
    },
  };
}
