import {
  createKeyPair,
  createManualCode,
  createRandomBytes,
  encodeBase64,
  MAX_FEEDBACK_LOG_LENGTH,
} from '@nearside/protocol';
import { callables } from '@nearside/protocol/features/backend';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listFeedback, readRoom } from '../../e2e/support/firebase-admin';
import { createSignedPairing } from '../../e2e/support/pairing-keys';
import { RATE_LIMITS } from '../src/rate-limit';
import supportedModels from '../supported-models.json' with { type: 'json' };
import { callFunction, createClaimParams } from './call-function';

function createFeedback(fields = {}) {
  const feedbackKey = encodeBase64(createRandomBytes(32));
  return {
    id: randomUUID(),
    body: randomUUID(),
    includeLogs: true,
    logs: 'link.started',
    feedbackKey,
    ...fields,
  };
}

test.each(Object.keys(callables))('%s refuses malformed parameters', async (name) => {
  expect(await callFunction(name, 'text')).toEqual({ code: 'invalid_request' });
});

test('getSupportedModels returns the config document', async () => {
  expect(await callFunction('getSupportedModels', {})).toEqual(supportedModels);
});

describe('submitFeedback', () => {
  test('stores a repeated submission once', async () => {
    const feedback = createFeedback();
    await callFunction('submitFeedback', feedback);
    await callFunction('submitFeedback', feedback);
    expect(await listFeedback(feedback.body)).toMatchObject([
      { includeLogs: true, logs: 'link.started' },
    ]);
  });

  test('drops the logs unless includeLogs is true', async () => {
    const feedback = createFeedback({ includeLogs: false });
    await callFunction('submitFeedback', feedback);
    expect(await listFeedback(feedback.body)).toMatchObject([{ logs: '' }]);
  });

  test('accepts 1,000 code points', async () => {
    expect(
      await callFunction('submitFeedback', createFeedback({ body: '😀'.repeat(1000) })),
    ).toEqual({});
  });

  test.each([
    ['a blank body', { body: ' \n' }],
    ['1,001 code points', { body: 'a'.repeat(1001) }],
    ['oversized logs', { logs: 'a'.repeat(MAX_FEEDBACK_LOG_LENGTH + 1) }],
  ])('refuses %s', async (_, fields) => {
    expect(await callFunction('submitFeedback', createFeedback(fields))).toEqual({
      code: 'invalid_request',
    });
  });
});

describe('deleteMyData', () => {
  test("deletes only the key's feedback", async () => {
    const [own, other] = [createFeedback(), createFeedback()];
    await callFunction('submitFeedback', own);
    await callFunction('submitFeedback', other);
    await callFunction('deleteMyData', { revocations: [], feedbackKey: own.feedbackKey });
    expect(await listFeedback(own.body)).toEqual([]);
    expect(await listFeedback(other.body)).toHaveLength(1);
  });

  test('applies the valid revocations of a request that holds an invalid one', async () => {
    const { roomId, signRevocation } = createSignedPairing();
    const invalid = {
      ...createSignedPairing().signRevocation('phone'),
      record: createSignedPairing().record,
    };
    const params = { revocations: [invalid, signRevocation('phone')], feedbackKey: null };
    expect(await callFunction('deleteMyData', params)).toEqual({ code: 'pairing_rejected' });
    expect(await readRoom(roomId)).toMatchObject({ state: 'revoked' });
  });
});

describe('rate limits', () => {
  /** The calls can span two counting windows, so up to twice the limit may be accepted. */
  async function countAcceptedCalls(limit, call) {
    let acceptedCount = 0;
    while (acceptedCount <= 2 * limit && (await call()).code !== 'rate_limited') acceptedCount++;
    expect(acceptedCount).toBeLessThanOrEqual(2 * limit);
    return acceptedCount;
  }

  test('limits feedback per key', async () => {
    const feedback = createFeedback();
    const limit = RATE_LIMITS.feedbackPerKey;
    expect(
      await countAcceptedCalls(limit, () => callFunction('submitFeedback', feedback)),
    ).toBeGreaterThanOrEqual(limit);
  });

  test('limits failed lookups by the last forwarded address', async () => {
    const [address, keyPair] = [randomUUID(), createKeyPair()];
    const lookUpUnknownCode = () =>
      callFunction(
        'claimPairingOffer',
        createClaimParams({ manualCode: createManualCode() }, keyPair),
        `${randomUUID()}, ${address}`,
      );
    const limit = RATE_LIMITS.failedLookupsPerAddress;
    expect(await countAcceptedCalls(limit, lookUpUnknownCode)).toBeGreaterThanOrEqual(limit);
  });
});
