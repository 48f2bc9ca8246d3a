import type { IncomingMessage, ServerResponse } from 'node:http';
import { LinkError } from '@nearside/protocol';
import { joinAndRelease } from '../transfers/release-bytes';

/** Rejects with `too_large` as soon as the declared or received size exceeds `maxBytes`. */
export function readBody(request: IncomingMessage, maxBytes: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const parts: Buffer[] = [];
    let byteCount = 0;

    function refuseBody() {
      request.off('data', addPart).pause();
      reject(new LinkError('too_large', `body exceeds ${maxBytes} bytes`));
    }

    function addPart(part: Buffer) {
      byteCount += part.length;
      if (byteCount > maxBytes) refuseBody();
      else parts.push(part);
    }

    if (Number(request.headers['content-length']) > maxBytes) return refuseBody();
    if (request.destroyed) return reject(new Error('the request was aborted'));
    // Runs once per transfer chunk, where an async iterator costs more than the reading does.
    request.on('data', addPart).on('error', reject);
    request.on('end', () => resolve(joinAndRelease(parts)));
  });
}

export function sendJson(response: ServerResponse, value: unknown, status = 200): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(value));
}
