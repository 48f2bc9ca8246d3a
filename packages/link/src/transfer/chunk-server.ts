import { JOB_CHUNK_BYTES } from '@nearside/protocol/features/transfer';
import type { HttpResponse } from '../ports/lan';
import type { Unsubscribe } from '../ports/scheduler';
import { CIPHER_OVERHEAD_BYTES } from './cipher';
import type { ChunkReader, ChunkWriter, Stream } from './stream';

export const STREAM_CLOSED_STATUS = 404;
const NO_BYTES = new Uint8Array(0);

/** What the listener does with one request for an open stream. */
export interface ChunkRoute {
  maxBodyBytes: number;
  /** Resolves to true when `proof` shows that the client holds the stream's key. */
  verifyUploadProof(proof: Uint8Array): Promise<boolean>;
  /** Calls `onAuthenticated` once `body` has proved that the client holds the stream's key. */
  respond(body: Uint8Array, onAuthenticated: () => void): Promise<HttpResponse>;
}

/** The streams that the desktop's LAN listener serves, for all of its phones. */
export interface ChunkServer {
  serveDownloads(stream: Stream, readChunk: ChunkReader): Unsubscribe;
  acceptUploads(stream: Stream, writeChunk: ChunkWriter): Unsubscribe;
  /** Takes the two path segments of a request. Returns null unless they name an open stream. */
  findRoute(streamId: string, offset: string): ChunkRoute | null;
}

interface StreamHandler {
  stream: Stream;
  maxBodyBytes: number;
  authenticate(offset: number, body: Uint8Array): Promise<Uint8Array>;
  process(offset: number, plaintext: Uint8Array): Promise<Uint8Array>;
}

export function createChunkServer(): ChunkServer {
  const handlers = new Map<string, StreamHandler>();

  function addHandler(handler: StreamHandler): Unsubscribe {
    const streamId = handler.stream.id;
    handlers.set(streamId, handler);
    return () => {
      if (handlers.get(streamId) === handler) handlers.delete(streamId);
    };
  }

  return {
    serveDownloads: (stream, readChunk) =>
      addHandler({
        stream,
        maxBodyBytes: CIPHER_OVERHEAD_BYTES,
        authenticate: (offset, body) => stream.open('read', offset, body),
        process: async (offset) => stream.seal('chunk', offset, await readChunk(offset)),
      }),

    acceptUploads: (stream, writeChunk) =>
      addHandler({
        stream,
        maxBodyBytes: JOB_CHUNK_BYTES.lan + CIPHER_OVERHEAD_BYTES,
        authenticate: (offset, body) => stream.open('chunk', offset, body),
        process: (offset, bytes) => writeChunk(offset, bytes).then(() => NO_BYTES),
      }),

    findRoute(streamId, offsetText) {
      const handler = handlers.get(streamId);
      if (!handler || !/^\d{1,15}$/.test(offsetText)) return null;
      const offset = Number(offsetText);
      return {
        maxBodyBytes: handler.maxBodyBytes,
        verifyUploadProof: (proof) =>
          handler.stream.open('write', offset, proof).then(
            () => true,
            () => false,
          ),
        async respond(body, onAuthenticated) {
          const plaintext = await handler.authenticate(offset, body).catch(() => null);
          if (!plaintext) return { status: 403, body: NO_BYTES };
          onAuthenticated();
          // The stream's owner reports a failure inside the session, where it is authenticated.
          const result = await handler.process(offset, plaintext).catch(() => null);
          return result
            ? { status: 200, body: result }
            : { status: STREAM_CLOSED_STATUS, body: NO_BYTES };
        },
      };
    },
  };
}
