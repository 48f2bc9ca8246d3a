import {
  createKeyPair,
  createRandomBytes,
  createSignedEvent,
  encodeUtf8,
  frameSchema,
  LinkError,
  linkEventSchema,
  verifySignedEvent,
} from '@nearside/protocol';
import fc from 'fast-check';
import { NIL as PAIRING_ID } from 'uuid';
import { describe, expect, test } from 'vitest';
import { openName } from '../src/pairing/transcript';
import { parseUnverifiedHandshake } from '../src/session/handshake-events';
import { ReorderBuffer } from '../src/session/reorder-buffer';
import { openEvent, sealEvent } from '../src/session/sealing';
import { Session } from '../src/session/session';

fc.configureGlobal({ seed: 1 });

const KEY = createRandomBytes(32);
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.base64String());

/** Objects with the given tag and any of `fieldNames`, whose values are mostly of the wrong type. */
function createTaggedObjects(tagName, tags, fieldNames) {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), anyText);
  const fields = Object.fromEntries(fieldNames.map((name) => [name, value]));
  return fc.record({ [tagName]: fc.constantFrom(...tags), ...fields }, { requiredKeys: [tagName] });
}

/** Replaces one of an envelope's text fields. */
const envelopeChanges = fc.oneof(
  fc.record({ id: fc.uuid() }),
  fc.record({ pairingId: fc.uuid() }),
  fc.record({ ts: anyText }),
  fc.record({ sig: anyText }),
  fc.record({ payload: fc.record({ data: anyText }) }),
);

describe('an envelope', () => {
  test('opens to the sealed bytes after crossing the wire', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300 }), (bytes) => {
        const text = JSON.stringify(sealEvent(PAIRING_ID, bytes, KEY));
        const opened = openEvent(linkEventSchema.parse(JSON.parse(text)), KEY);
        expect([...opened]).toEqual([...bytes]);
      }),
    );
  });

  test('does not open after any field has changed', () => {
    const event = sealEvent(PAIRING_ID, encodeUtf8('plaintext'), KEY);
    fc.assert(
      fc.property(envelopeChanges, (change) => {
        expect(openEvent({ ...event, ...change }, KEY)).toBeNull();
      }),
    );
  });

  test('loses its signature after any field has changed', () => {
    const keyPair = createKeyPair();
    const event = createSignedEvent('handshake', PAIRING_ID, '{"step":"announce"}', keyPair);
    fc.assert(
      fc.property(envelopeChanges, (change) => {
        expect(verifySignedEvent({ ...event, ...change }, keyPair.publicKey)).toBe(false);
      }),
      { numRuns: 25 },
    );
  });

  test('is never parsed from arbitrary JSON', () => {
    fc.assert(fc.property(fc.jsonValue(), (value) => !linkEventSchema.safeParse(value).success));
  });
});

describe('a handshake', () => {
  test('is never parsed with a key of another length', () => {
    const steps = createTaggedObjects(
      'step',
      ['hello', 'welcome', 'challenge', 'reveal'],
      ['ephemeralKey', 'helloKey', 'sealedName'],
    );
    fc.assert(
      fc.property(fc.oneof(anyText, steps.map(JSON.stringify)), (data) => {
        const handshake = parseUnverifiedHandshake({ type: 'handshake', payload: { data } });
        return handshake === undefined || atob(handshake.ephemeralKey).length === 32;
      }),
    );
  });

  test('refuses any forged name with an error code', () => {
    fc.assert(
      fc.property(fc.base64String(), (sealedName) => {
        expect(() => openName(sealedName, KEY)).toThrow(LinkError);
      }),
    );
  });
});

describe('a session', () => {
  function createSession() {
    const frames = [];
    const session = new Session({
      pairingId: PAIRING_ID,
      channel: { route: 'lan', send() {}, release() {} },
      keys: { sendKey: createRandomBytes(32), receiveKey: KEY },
      scheduler: { getMonotonicTime: () => 0, schedule: () => () => {} },
      isPaused: () => false,
      onFrame: (frame) => frames.push(frame),
      onEnd() {},
    });
    const receiveBytes = (bytes) => session.receive(sealEvent(PAIRING_ID, bytes, KEY));
    const receiveFrame = (seq, frame, ack = 0) =>
      receiveBytes(encodeUtf8(JSON.stringify({ seq, ack, frame })));
    return { frames, receiveBytes, receiveFrame };
  }

  const VALID_FRAME = { kind: 'event', type: 'test.note' };

  test('ignores any plaintext that is not a frame', () => {
    fc.assert(
      fc.property(fc.oneof(fc.uint8Array(), fc.json().map(encodeUtf8)), (bytes) => {
        const { frames, receiveBytes, receiveFrame } = createSession();
        receiveBytes(bytes);
        receiveFrame(1, VALID_FRAME);
        expect(frames).toEqual([VALID_FRAME]);
      }),
    );
  });

  test('passes on only valid frames, and continues after any other', () => {
    const anyFrame = createTaggedObjects(
      'kind',
      ['ready', 'heartbeat', 'profile', 'event', 'request', 'response', 'failure', 'future'],
      ['id', 'type', 'clock', 'isPaused', 'isProbe', 'deadline', 'code', 'profile'],
    );
    fc.assert(
      fc.property(anyFrame, fc.maxSafeNat(), (frame, ack) => {
        const { frames, receiveFrame } = createSession();
        receiveFrame(1, frame, ack);
        receiveFrame(2, VALID_FRAME);
        expect(frames.every((received) => frameSchema.safeParse(received).success)).toBe(true);
        expect(frames.at(-1)).toEqual(VALID_FRAME);
      }),
    );
  });
});

test('the reorder buffer yields each item once, in order, up to the first gap', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -1, max: 8 }), { maxLength: 40, size: 'max' }),
      (seqs) => {
        const buffer = new ReorderBuffer();
        const taken = [];
        for (const seq of seqs) {
          buffer.add(seq, { seq });
          for (let item = buffer.takeNext(); item; item = buffer.takeNext()) taken.push(item.seq);
        }
        const expected = [];
        while (seqs.includes(expected.length + 1)) expected.push(expected.length + 1);
        expect(taken).toEqual(expected);
      },
    ),
  );
});
