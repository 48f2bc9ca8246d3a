/** Every path of the loopback API starts with this, and needs the token. */
export const API_PREFIX = '/api';
export const TRPC_PATH = '/trpc';
export const CONTENT_PATH = '/content';

export const TOKEN_PARAMETER = 'token';

/** Returns the URL of the API route `path` on the companion at `origin`. */
export function createApiUrl(
  { origin, token }: { origin: string; token: string },
  path: string,
  query: Record<string, string> = {},
): string {
  return `${origin}${API_PREFIX}${path}?${new URLSearchParams({ ...query, [TOKEN_PARAMETER]: token })}`;
}

export function toSocketUrl(httpUrl: string): string {
  return httpUrl.replace(/^http/, 'ws');
}
