import { once } from 'node:events';
import { request } from 'node:http';
import { AUTHENTICATION_TIMEOUT_MS } from '@nearside/desktop/src/main/lan/connection-guard';
import { KB } from '@nearside/protocol';
import { UPLOAD_PROOF_HEADER } from '@nearside/protocol/features/transfer';
import { expect, test } from 'vitest';
import { createChunkGate } from '../support/chunk-gate';
import { startTransferDevices } from '../support/transfers';

/** Sends a chunk's headers, and its body only after the authentication timeout. */
async function uploadSlowly(headerOverrides = {}) {
  const gate = createChunkGate(0);
  const { send, createSource, clock } = await startTransferDevices({
    phone: { prepare: gate.install },
  });
  await send('toPc', [await createSource('a.bin', KB)]);
  await expect.poll(() => gate.heldRequests).toHaveLength(1);
  const [{ url, headers, body }] = gate.heldRequests;

  const upload = request(url, {
    method: 'POST',
    agent: false,
    headers: { ...headers, ...headerOverrides, expect: '100-continue' },
  });
  const outcome = once(upload, 'response').then(
    ([response]) => response.statusCode,
    () => 'closed',
  );
  await once(upload, 'continue');
  await clock.advance(AUTHENTICATION_TIMEOUT_MS);
  upload.end(body);
  return outcome;
}

test('an upload may take longer than the authentication timeout', async () => {
  expect(await uploadSlowly()).toBe(200);
});

test('an upload with a wrong proof is closed at the authentication timeout', async () => {
  expect(await uploadSlowly({ [UPLOAD_PROOF_HEADER]: 'AAAA' })).toBe('closed');
});
