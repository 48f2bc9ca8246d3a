import type { LanClient, Socket } from '@nearside/link';
import { fetch } from 'expo/fetch';

/**
 * React Native's `close` does not reach a socket that is still connecting, which then opens and
 * stays open. This socket closes as soon as it can.
 */
function openSocket(url: string): Socket {
  const socket = new WebSocket(url);
  const close = socket.close.bind(socket);
  socket.close = () => {
    socket.addEventListener('open', () => close());
    close();
  };
  return socket;
}

/** When the connection fails in mid-body, expo/fetch resolves with the bytes that arrived. */
async function readBody(response: Pick<Response, 'arrayBuffer' | 'headers'>): Promise<Uint8Array> {
  const body = new Uint8Array(await response.arrayBuffer());
  const contentLength = Number(response.headers.get('content-length'));
  if (body.length < contentLength) {
    throw new Error(`the body has ${body.length} bytes, below Content-Length ${contentLength}`);
  }
  return body;
}

export function createLanClient(): LanClient {
  return {
    openSocket,
    async post({ url, headers, body, signal }) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        // The DOM types exclude views of a SharedArrayBuffer, which Hermes does not have.
        body: body as Uint8Array<ArrayBuffer>,
        signal,
        credentials: 'omit',
        redirect: 'error',
      });
      return { status: response.status, body: await readBody(response) };
    },
  };
}
