import { randomBytes, timingSafeEqual } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Logger } from '@nearside/link';
import sirv from 'sirv';
import { API_PREFIX, TOKEN_PARAMETER } from '../../shared/api-paths';
import { sendJson } from '../http/body';
import { startListener, type Listener } from '../http/listener';
import { createRouteTable, parseRequestUrl, refuseUpgrade } from '../http/route-table';
import type { Routes } from '../http/routes';

const LOOPBACK_ADDRESS = '127.0.0.1';
const TOKEN_BYTES = 32;

const SECURITY_HEADERS = new Map([
  [
    'Content-Security-Policy',
    [
      "default-src 'none'",
      "script-src 'self'",
      "style-src 'self' 'unsafe-inline'",
      "font-src 'self' data:",
      "img-src 'self' blob: data:",
      "media-src 'self' blob:",
      "worker-src 'self' blob:",
      "connect-src 'self' blob:",
      "manifest-src 'self'",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
  ],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Referrer-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
]);

const UI_OPTIONS = {
  // Reads the directory for each request, so that it may be rebuilt while the companion runs.
  dev: true,
  etag: true,
  // A path without a dot is a route of the UI, and gets index.html.
  single: true,
  ignores: [/\./],
};

export interface ApiListener extends Listener {
  origin: string;
  /** Authorizes API requests until the companion stops. */
  token: string;
}

export interface ApiServer {
  routes: Routes;
  listen(port: number | undefined): Promise<ApiListener>;
}

function isApiRequest(request: IncomingMessage): boolean {
  return parseRequestUrl(request)?.pathname.startsWith(`${API_PREFIX}/`) ?? true;
}

/** The Host check defeats DNS rebinding; the Origin check, requests from other pages. */
function isSameOrigin({ headers, socket }: IncomingMessage): boolean {
  const host = `${LOOPBACK_ADDRESS}:${socket.localPort}`;
  return (
    headers.host === host && (headers.origin === undefined || headers.origin === `http://${host}`)
  );
}

/**
 * Serves the UI's files, which hold no user data, and the API. The token travels in the query
 * because a browser would also send a cookie to every other port of this address.
 */
export function createApiServer(uiDirectory: string | null, logger: Logger): ApiServer {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const routes = createRouteTable({ prefix: API_PREFIX, logger });
  const serveUi = uiDirectory === null ? routes.dispatchRequest : sirv(uiDirectory, UI_OPTIONS);

  function hasToken(request: IncomingMessage): boolean {
    const actual = Buffer.from(parseRequestUrl(request)?.searchParams.get(TOKEN_PARAMETER) ?? '');
    const expected = Buffer.from(token);
    return actual.length === expected.length && timingSafeEqual(actual, expected);
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse) {
    response.setHeaders(SECURITY_HEADERS);
    if (!isSameOrigin(request) || (isApiRequest(request) && !hasToken(request))) {
      response.setHeader('Connection', 'close');
      sendJson(response, { code: 'invalid_request' }, 403);
    } else if (isApiRequest(request)) {
      response.setHeader('Cache-Control', 'no-store');
      routes.dispatchRequest(request, response);
    } else {
      serveUi(request, response);
    }
  }

  // An upload takes as long as its transfer does.
  const server = createServer({ noDelay: true, requestTimeout: 0 }, handleRequest);
  server.on('upgrade', (request, _connection, head) => {
    if (isSameOrigin(request) && hasToken(request)) routes.dispatchUpgrade(request, head);
    else refuseUpgrade(request.socket, '403 Forbidden');
  });

  return {
    routes,
    async listen(port) {
      const listener = await startListener(server, LOOPBACK_ADDRESS, [port]);
      return { ...listener, origin: `http://${LOOPBACK_ADDRESS}:${listener.port}`, token };
    },
  };
}
