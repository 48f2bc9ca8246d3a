import { getErrorCode, parseErrorCode, type ErrorCode } from '@nearside/protocol';
import { isTRPCClientError } from '@trpc/client';

/** Reads the code of a failed procedure or of a `LinkError`; `internal` for any other error. */
export function getApiErrorCode(error: unknown): ErrorCode {
  return isTRPCClientError(error) ? parseErrorCode(error.data?.errorCode) : getErrorCode(error);
}
