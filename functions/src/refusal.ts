import type { Refusal } from '@nearside/protocol/features/backend';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';

const STATUS_BY_CODE: Record<Refusal['code'], FunctionsErrorCode> = {
  invalid_request: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  not_found: 'not-found',
  code_expired: 'not-found',
  pairing_rejected: 'permission-denied',
  pairing_revoked: 'failed-precondition',
  proof_expired: 'out-of-range',
};

export function createRefusal(refusal: Refusal, message: string): HttpsError {
  return new HttpsError(STATUS_BY_CODE[refusal.code], message, refusal);
}
