import type { ContentDefinition } from '@nearside/protocol';
import { CONTENT_PATH, createApiUrl, TOKEN_PARAMETER, toSocketUrl } from '../../shared/api-paths';

/** Moves the token from the address bar to this origin's storage, where a reload finds it. */
function takeToken(): string {
  const url = new URL(location.href);
  const token = url.searchParams.get(TOKEN_PARAMETER);
  if (token === null) return localStorage.getItem(TOKEN_PARAMETER) ?? '';
  localStorage.setItem(TOKEN_PARAMETER, token);
  url.searchParams.delete(TOKEN_PARAMETER);
  history.replaceState(history.state, '', url);
  return token;
}

const companion = { origin: location.origin, token: takeToken() };

/** The URL of a route that a feature added with `context.api.handleRequest`. */
export function getApiUrl(path: string, query?: Record<string, string>): string {
  return createApiUrl(companion, path, query);
}

/** The URL of a route that a feature added with `context.api.handleSocket`. */
export function getApiSocketUrl(path: string, query?: Record<string, string>): string {
  return toSocketUrl(getApiUrl(path, query));
}

/** The URL of content that a feature registered with `context.content.register`. */
export function getContentUrl<Params>(
  pairingId: string,
  definition: ContentDefinition<Params>,
  params: Params,
): string {
  return getApiUrl(`${CONTENT_PATH}/${pairingId}/${definition.type}`, {
    params: JSON.stringify(params),
  });
}
