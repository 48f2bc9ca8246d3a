import { type ErrorCode, LinkError } from '@nearside/protocol';

const ERROR_CODES: Record<string, ErrorCode> = {
  ERR_PERMISSION: 'permission_needed',
  ERR_TOO_LARGE: 'too_large',
  ERR_UNREADABLE: 'picture_unreadable',
};

/** Rethrows a `CodedException` of the SMS or contacts module as the `LinkError` that it means. */
export function rethrowAsLinkError(error: Error & { code?: string }): never {
  const code = ERROR_CODES[error.code ?? ''];
  throw code ? new LinkError(code, error.message, { cause: error }) : error;
}
