import { encodeHex, hashStatement, type Statement } from '@nearside/protocol';

/** Returns an identifier that is valid in a Firestore path and does not contain its inputs. */
export function deriveDocumentId(statement: Statement): string {
  return encodeHex(hashStatement(statement).subarray(0, 20));
}
