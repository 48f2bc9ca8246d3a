import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { posix } from 'node:path';
import type { Logger } from '@nearside/link';
import { getErrorCode, LinkError, type ErrorCode } from '@nearside/protocol';
import { WebSocketServer, type WebSocket } from 'ws';
import { sendJson } from './body';
import type { HttpHandler, HttpMethod, RouteRequest, Routes, SocketHandler } from './routes';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  not_found: 404,
  code_expired: 404,
  pairing_revoked: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  offline: 503,
  timeout: 504,
};
const DEFAULT_REFUSAL_STATUS = 409;

export interface RouteTableOptions {
  /** Prepended to each route's path. */
  prefix: string;
  logger: Logger;
  onAuthenticated?(connection: Socket): void;
  onSocket?(connection: Socket, socket: WebSocket): void;
}

export interface RouteTable extends Routes {
  dispatchRequest(request: IncomingMessage, response: ServerResponse): void;
  dispatchUpgrade(request: IncomingMessage, head: Buffer): void;
}

/** Returns null for a request target that is not a URL path. */
export function parseRequestUrl(request: IncomingMessage): URL | null {
  return request.url?.startsWith('/') ? URL.parse(`http://localhost${request.url}`) : null;
}

export function refuseUpgrade(connection: Socket, statusLine: string): void {
  connection.end(`HTTP/1.1 ${statusLine}\r\nConnection: close\r\n\r\n`, () => connection.destroy());
}

function decodeSegments(path: string): string[] {
  try {
    return path.split('/').filter(Boolean).map(decodeURIComponent);
  } catch (error) {
    throw new LinkError('invalid_request', 'path has malformed percent-encoding', { cause: error });
  }
}

export function createRouteTable({
  prefix,
  logger,
  onAuthenticated,
  onSocket,
}: RouteTableOptions): RouteTable {
  const httpRoutes: { method: HttpMethod; path: string; handler: HttpHandler }[] = [];
  const socketRoutes: { path: string; server: WebSocketServer; handler: SocketHandler }[] = [];

  /** Selects the route with the longest path that contains the request's path. */
  function matchRoute<Route extends { path: string }>(routes: Route[], request: IncomingMessage) {
    const url = parseRequestUrl(request);
    const [route] = routes
      .filter(({ path }) => `${url?.pathname}/`.startsWith(posix.join(path, '/')))
      .sort((first, second) => second.path.length - first.path.length);
    if (!url || !route) throw new LinkError('not_found', 'no route matches the request path');
    const routeRequest: RouteRequest = {
      request,
      url,
      segments: decodeSegments(url.pathname.slice(route.path.length)),
      markAuthenticated: () => onAuthenticated?.(request.socket),
    };
    return { route, routeRequest };
  }

  async function runHttpRoute(request: IncomingMessage, response: ServerResponse) {
    const candidates = httpRoutes.filter(({ method }) => method === request.method);
    const { route, routeRequest } = matchRoute(candidates, request);
    const abortController = new AbortController();
    response.once('close', () => {
      if (!response.writableFinished) abortController.abort();
    });
    await route.handler({ ...routeRequest, response, signal: abortController.signal });
  }

  async function runSocketRoute(request: IncomingMessage, head: Buffer) {
    const { route, routeRequest } = matchRoute(socketRoutes, request);
    const socket = await new Promise<WebSocket>((resolve) =>
      route.server.handleUpgrade(request, request.socket, head, (socket) => {
        // Messages wait until the handler has added its listeners.
        socket.pause();
        resolve(socket);
      }),
    );
    socket.on('error', () => socket.terminate());
    onSocket?.(request.socket, socket);
    socket.resume();
    await route.handler({ ...routeRequest, socket });
  }

  function sendError(request: IncomingMessage, response: ServerResponse, error: unknown) {
    if (response.destroyed) return;
    const code = getErrorCode(error);
    if (code === 'internal') logger.log('http.route_failed', { prefix });
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (!request.complete) response.setHeader('Connection', 'close');
    sendJson(response, { code }, STATUS_BY_ERROR_CODE[code] ?? DEFAULT_REFUSAL_STATUS);
  }

  return {
    handleRequest(method, path, handler) {
      httpRoutes.push({ method, path: prefix + path, handler });
    },
    handleSocket(path, { maxMessageBytes }, handler) {
      const server = new WebSocketServer({
        noServer: true,
        clientTracking: false,
        maxPayload: maxMessageBytes,
      });
      socketRoutes.push({ path: prefix + path, server, handler });
    },
    dispatchRequest(request, response) {
      runHttpRoute(request, response).catch((error: unknown) =>
        sendError(request, response, error),
      );
    },
    dispatchUpgrade(request, head) {
      runSocketRoute(request, head).catch(() => request.socket.destroy());
    },
  };
}
