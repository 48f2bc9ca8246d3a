import { randomBytes } from 'node:crypto';
import { nodeCipher } from '@nearside/desktop/src/main/transfers/node-cipher';
import { createChunkServer } from '@nearside/link/transfer';
import { isSendRefused } from '@nearside/phone/src/features/messages/mms-pdu';
import { LinkError } from '@nearside/protocol';
import { CHUNK_BYTES, fileListSchema } from '@nearside/protocol/features/transfer';
import {
  decodeVideoPacket,
  encodeVideoPacket,
  openVideoPacket,
  sealVideoPacket,
} from '@nearside/protocol/features/video-packet';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createLayout } from '../../packages/link/src/transfer/layout';
import { createTicket, openStream } from '../../packages/link/src/transfer/stream';

fc.configureGlobal({ seed: 1 });

const anyBytes = fc.uint8Array({ maxLength: 64, size: 'max' });

function flipBit(bytes, bitIndex) {
  const copy = Uint8Array.from(bytes);
  copy[Math.floor(bitIndex / 8) % copy.length] ^= 1 << (bitIndex % 8);
  return copy;
}

describe('a chunk', async () => {
  const stream = await openStream(nodeCipher, createTicket());
  const CORRUPT = { code: 'transfer_corrupt' };

  test('opens to the sealed bytes', () =>
    fc.assert(
      fc.asyncProperty(anyBytes, fc.nat(), async (bytes, offset) => {
        const sealed = await stream.seal('chunk', offset, bytes);
        expect([...(await stream.open('chunk', offset, sealed))]).toEqual([...bytes]);
      }),
    ));

  test('is refused after any bit has changed', () =>
    fc.assert(
      fc.asyncProperty(anyBytes, fc.nat(), async (bytes, bitIndex) => {
        const sealed = flipBit(await stream.seal('chunk', 0, bytes), bitIndex);
        await expect(stream.open('chunk', 0, sealed)).rejects.toMatchObject(CORRUPT);
      }),
    ));

  test('is refused at any other offset', () =>
    fc.assert(
      fc.asyncProperty(anyBytes, fc.integer({ min: 1 }), async (bytes, offset) => {
        const sealed = await stream.seal('chunk', 0, bytes);
        await expect(stream.open('chunk', offset, sealed)).rejects.toMatchObject(CORRUPT);
      }),
    ));

  test('is never written from a request with an arbitrary offset and body', async () => {
    const server = createChunkServer();
    const writtenOffsets = [];
    server.acceptUploads(stream, async (offset) => void writtenOffsets.push(offset));
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.nat().map(String)),
        anyBytes,
        async (offset, body) => {
          const response = await server.findRoute(stream.id, offset)?.respond(body, () => {});
          return response === undefined || response.status === 403;
        },
      ),
    );
    expect(writtenOffsets).toEqual([]);
  });
});

describe('a video packet', () => {
  const anyPacket = fc.record({
    type: fc.constantFrom('hello', 'keyFrame', 'deltaFrame', 'acknowledgement', 'keyFrameRequest'),
    sequence: fc.nat(2 ** 32 - 1),
    width: fc.nat(2 ** 16 - 1),
    height: fc.nat(2 ** 16 - 1),
    payload: anyBytes,
  });

  test('decodes to what was encoded', () => {
    fc.assert(
      fc.property(anyPacket, (packet) => {
        expect(decodeVideoPacket(encodeVideoPacket(packet))).toEqual(packet);
      }),
    );
  });

  test('of arbitrary bytes is refused with an error code, or encodes to the same bytes', () => {
    fc.assert(
      fc.property(anyBytes, (bytes) => {
        try {
          return Buffer.from(bytes).equals(encodeVideoPacket(decodeVideoPacket(bytes)));
        } catch (error) {
          return error instanceof LinkError;
        }
      }),
    );
  });

  test('is refused after any bit has changed', async () => {
    const key = await nodeCipher.importKey(randomBytes(32));
    await fc.assert(
      fc.asyncProperty(anyPacket, fc.nat(), async (packet, bitIndex) => {
        const sealed = flipBit(await sealVideoPacket(packet, key), bitIndex);
        await expect(openVideoPacket(sealed, key)).rejects.toThrow();
      }),
    );
  });
});

test('any file list that parses has a first chunk of the expected length', () => {
  const size = fc.oneof(fc.nat(2 * CHUNK_BYTES), fc.integer(), fc.double(), fc.jsonValue());
  const entry = fc.record({
    path: fc.string(),
    mime: fc.string(),
    size,
    modifiedAt: fc.constant(null),
  });
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 3 }), (value) => {
      const layout = createLayout(fileListSchema.safeParse(value).data ?? []);
      const segments = layout.totalBytes === 0 ? [] : layout.listSegments(0);
      const byteCount = segments.reduce((sum, { length }) => sum + length, 0);
      expect(byteCount).toBe(Math.min(layout.totalBytes, CHUNK_BYTES));
    }),
    { numRuns: 300 },
  );
});

test('any answer of a carrier to a picture message is decoded without an exception', () => {
  fc.assert(fc.property(anyBytes, (pdu) => typeof isSendRefused(pdu) === 'boolean'));
});
