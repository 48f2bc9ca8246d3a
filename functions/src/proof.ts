import { MINUTE_MS, verifyStatement, type Statement } from '@nearside/protocol';
import { getProofStatement, type Proof } from '@nearside/protocol/features/backend';
import { getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { deriveDocumentId } from './document-id';
import { createRefusal } from './refusal';

const MAX_PROOF_SKEW_MS = 5 * MINUTE_MS;

/** Accepts `proof` once. Its nonce stays stored for as long as its `issuedAt` is acceptable. */
export async function consumeProof(
  proof: Proof,
  subject: Statement,
  publicKey: string,
): Promise<void> {
  const serverTime = Date.now();
  if (Math.abs(serverTime - proof.issuedAt) > MAX_PROOF_SKEW_MS) {
    throw createRefusal(
      { code: 'proof_expired', serverTime },
      'proof.issuedAt is too far from serverTime',
    );
  }
  if (!verifyStatement(getProofStatement(subject, proof), proof.signature, publicKey)) {
    throw createRefusal({ code: 'pairing_rejected' }, 'proof.signature is invalid');
  }
  try {
    await getFirestore()
      .doc(`usedProofs/${deriveDocumentId(['used-proof', proof.nonce])}`)
      .create({ expiresAt: Timestamp.fromMillis(proof.issuedAt + MAX_PROOF_SKEW_MS) });
  } catch (error) {
    if ((error as { code?: number }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
    throw createRefusal({ code: 'pairing_rejected' }, 'proof.nonce was already used');
  }
}
