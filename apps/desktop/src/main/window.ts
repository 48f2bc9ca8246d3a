import { TOKEN_PARAMETER } from '../shared/api-paths';
import { createEventStream, type EventStream } from './api/observe';
import type { Shell } from './os/types';

export interface NavigationRequest {
  /** Null keeps the current route. */
  path: string | null;
}

export interface AppWindow {
  /** Observed by each visible window. */
  readonly navigation: EventStream<NavigationRequest>;
  /** Navigates a visible window, or else opens one: a page cannot raise its own window. */
  open(path?: string): Promise<void>;
}

/** `path` is a UI route with its query. It cannot change the origin that receives the token. */
export function createUiUrl(
  { origin, token }: { origin: string; token: string },
  path = '',
): string {
  const url = new URL(`${origin}/${path.replace(/^\//, '')}`);
  url.searchParams.set(TOKEN_PARAMETER, token);
  return url.href;
}

export function createAppWindow(shell: Shell, getUrl: (path?: string) => string): AppWindow {
  const navigation = createEventStream<NavigationRequest>();
  return {
    navigation,
    async open(path) {
      if (navigation.hasObservers()) navigation.emit({ path: path ?? null });
      else await shell.openWindow(getUrl(path));
    },
  };
}
