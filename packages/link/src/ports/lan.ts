import type { Endpoint } from '@nearside/protocol';
import type { Unsubscribe } from './scheduler';

/** The part of the WebSocket API that React Native, browsers and `ws` share. */
export interface Socket {
  binaryType: string;
  send(data: string | Uint8Array): void;
  close(): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

export interface HttpRequest {
  url: string;
  headers?: Record<string, string>;
  body: Uint8Array;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: Uint8Array;
}

/** The phone's access to a desktop's LAN listener. */
export interface LanClient {
  openSocket(url: string): Socket;
  /** Rejects on a network failure or when `signal` aborts, but not for an HTTP status. */
  post(request: HttpRequest): Promise<HttpResponse>;
}

/** mDNS browsing. Its results are hints: only a handshake identifies a desktop. */
export interface Discovery {
  /** Reports each endpoint found, possibly repeatedly. Several browses may overlap. */
  browse(onEndpoint: (endpoint: Endpoint) => void): Unsubscribe;
}
