import { Agent, request } from 'node:http';
import { createConnection, type NetConnectOpts } from 'node:net';
import { joinAndRelease } from '@nearside/desktop/src/main/transfers/release-bytes';
import type { HttpRequest, HttpResponse, LanClient, Socket } from '@nearside/link';
import { MB } from '@nearside/protocol';
import { WebSocket } from 'ws';

/** Shared by all connections. The HTTP parser copies what it keeps before the next read. */
const readBuffer = Buffer.allocUnsafe(4 * MB);

/**
 * Reads a whole response at once. By default Node allocates and reports each 64 KB, which costs
 * more than the decryption without a JIT compiler. On Android, native code does this work.
 */
class BulkReadAgent extends Agent {
  override createConnection(options: NetConnectOpts) {
    const reportData = (byteCount: number): boolean => {
      connection.emit('data', readBuffer.subarray(0, byteCount));
      return true;
    };
    const onread = { buffer: readBuffer, callback: reportData };
    const connection = createConnection({ ...options, onread });
    return connection;
  }
}

const agent = new BulkReadAgent({ keepAlive: true });

function post({ url, headers, body, signal }: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const outgoing = request(url, { method: 'POST', headers, agent }, (response) => {
      const parts: Buffer[] = [];
      response.on('data', (part: Buffer) => parts.push(part)).on('error', reject);
      response.on('end', () => {
        const { buffer, byteOffset, length } = joinAndRelease(parts);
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

/** Android resets the connections of a network that it leaves, and the link then opens a new socket. */
function openSocket(url: string): Socket {
  Object.values(agent.freeSockets)
    .flat()
    .forEach((connection) => connection?.destroy());
  return new WebSocket(url) as Socket;
}

/** `ws` for React Native's WebSocket, and `node:http` for `expo/fetch`. */
export const nodeLanClient: LanClient = {
  openSocket,
  post,
};
