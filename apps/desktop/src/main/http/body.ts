import type { IncomingMessage, ServerResponse } from 'node:http';
import { LinkError } from '@nearside/protocol';

/** Rejects with `too_large` as soon as the declared or received size exceeds `maxBytes`. */
export async function readBody(request: IncomingMessage, maxBytes: number): Promise<Buffer> {
  const assertWithinLimit = (byteCount: number) => {
    if (byteCount > maxBytes) throw new LinkError('too_large', `body exceeds ${maxBytes} bytes`);
  };
  assertWithinLimit(Number(request.headers['content-length'] ?? 0));

  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    assertWithinLimit(byteCount);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, byteCount);
}

export function sendJson(response: ServerResponse, value: unknown, status = 200): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(value));
}
