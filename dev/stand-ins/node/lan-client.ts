import { request } from 'node:http';
import type { HttpRequest, HttpResponse, LanClient, Socket } from '@nearside/link';
import { WebSocket } from 'ws';

/** Uses plain events: without a JIT compiler, stream iterators cost as much as the decryption. */
function post({ url, headers, body, signal }: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const outgoing = request(url, { method: 'POST', headers }, (response) => {
      const parts: Buffer[] = [];
      response.on('data', (part: Buffer) => parts.push(part)).on('error', reject);
      response.on('end', () => {
        const { buffer, byteOffset, length } = Buffer.concat(parts);
        resolve({
          status: response.statusCode ?? 0,
          body: new Uint8Array(buffer, byteOffset, length),
        });
      });
    });
    const abort = () => outgoing.destroy(new Error('the request was aborted'));
    signal.addEventListener('abort', abort);
    outgoing.on('close', () => signal.removeEventListener('abort', abort));
    outgoing.on('error', reject).end(body);
  });
}

/** `ws` for React Native's WebSocket, and `node:http` for `expo/fetch`. */
export const nodeLanClient: LanClient = {
  openSocket: (url) => new WebSocket(url) as Socket,
  post,
};
