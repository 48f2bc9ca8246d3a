import type { IncomingMessage, ServerResponse } from 'node:http';
import type { WebSocket } from 'ws';

export interface RouteRequest {
  request: IncomingMessage;
  url: URL;
  /** The decoded path segments after the route's own path. */
  segments: string[];
  /**
   * Exempts a LAN connection from the time and count limits of unauthenticated connections. Call
   * it as soon as the client has proved that it is a paired phone.
   */
  markAuthenticated(): void;
}

export interface HttpExchange extends RouteRequest {
  response: ServerResponse;
  /** Aborts when the client disconnects before the response is complete. */
  signal: AbortSignal;
}

export interface SocketExchange extends RouteRequest {
  socket: WebSocket;
}

/** A thrown `LinkError` is answered with a matching status and the JSON body `{ code }`. */
export type HttpHandler = (exchange: HttpExchange) => void | Promise<void>;
/** A thrown error closes the socket. */
export type SocketHandler = (exchange: SocketExchange) => void | Promise<void>;

export type HttpMethod = 'GET' | 'POST' | 'PUT';

/** A route handles its `path` and every path below it. */
export interface Routes {
  handleRequest(method: HttpMethod, path: string, handler: HttpHandler): void;
  handleSocket(path: string, limits: { maxMessageBytes: number }, handler: SocketHandler): void;
}
