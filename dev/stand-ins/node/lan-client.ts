import { request, type IncomingMessage } from 'node:http';
import type { LanClient, Socket } from '@nearside/link';
import { WebSocket } from 'ws';

async function readBody(response: IncomingMessage): Promise<Uint8Array> {
  const body = Buffer.concat(await response.toArray());
  return new Uint8Array(body.buffer, body.byteOffset, body.byteLength);
}

/** `ws` for React Native's WebSocket, and `node:http` for `expo/fetch`. */
export const nodeLanClient: LanClient = {
  openSocket: (url) => new WebSocket(url) as Socket,
  async post({ url, headers, body, signal }) {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(url, { method: 'POST', headers, signal }, resolve).on('error', reject).end(body);
    });
    return { status: response.statusCode ?? 0, body: await readBody(response) };
  },
};
