import { getRunningEmulators } from '@nearside/dev/emulators';
import {
  createManualCode,
  createRandomBytes,
  encodeBase64,
  signStatement,
} from '@nearside/protocol';
import {
  getProofStatement,
  PROOF_NONCE_BYTES,
  proofSubjects,
} from '@nearside/protocol/features/backend';
import { randomUUID } from 'node:crypto';

/**
 * Calls a function over HTTP and returns its result or its refusal. `clientAddress` stands for the
 * header entry that Google's front end appends; by default no two calls share a rate limit.
 */
export async function callFunction(
  name: string,
  data: unknown,
  clientAddress: string = randomUUID(),
) {
  const { emulators, projectId, region } = getRunningEmulators();
  const response = await fetch(`http://${emulators.functions}/${projectId}/${region}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': clientAddress },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  return result ?? error.details ?? error;
}

export function createProof(subject, keyPair, issuedAt = Date.now()) {
  const fields = { issuedAt, nonce: encodeBase64(createRandomBytes(PROOF_NONCE_BYTES)) };
  return { ...fields, signature: signStatement(getProofStatement(subject, fields), keyPair) };
}

export function createOfferParams(keyPair, manualCode = createManualCode()) {
  return {
    desktopPubKey: keyPair.publicKey,
    manualCode,
    proof: createProof(proofSubjects.openOffer(manualCode), keyPair),
  };
}

export function createClaimParams(locator, keyPair) {
  return {
    locator,
    phonePubKey: keyPair.publicKey,
    proof: createProof(proofSubjects.claimOffer(locator), keyPair),
  };
}

export function createRegistrationParams({ record, role, keyPair }, issuedAt = Date.now()) {
  return {
    record,
    role,
    proof: createProof(proofSubjects.register(record.roomId, role), keyPair, issuedAt),
  };
}
