import { getErrorText, LinkError, parseErrorCode } from '@nearside/protocol';
import { getApiErrorCode } from '../../shared/api-error';
import { getApiUrl } from './urls';

/** The text that users see for a failed procedure or `fetchApi` call. */
export function getApiErrorText(error: unknown): string {
  return getErrorText(getApiErrorCode(error));
}

/** Requests a route of `context.api`, and rejects with a `LinkError` when it refuses. */
export async function fetchApi(
  path: string,
  query?: Record<string, string>,
  init?: RequestInit,
): Promise<Response> {
  const response = await fetch(getApiUrl(path, query), init);
  if (response.ok) return response;
  const { code } = (await response.json()) as { code: unknown };
  throw new LinkError(parseErrorCode(code), `${path} answered with status ${response.status}`);
}
