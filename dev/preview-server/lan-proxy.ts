import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { formatEndpoint, type Endpoint } from '@nearside/protocol';

const BROWSER_HEADER = /^(host|origin|referer|cookie|sec-.*)$/;

/**
 * Forwards a request to `target`, because the LAN listener sends no CORS headers. Only the
 * `endpoints` of the running companions are reachable. A failure closes the connection, so that
 * the preview sees a network error as a phone would.
 */
export function forwardToLan(
  request: IncomingMessage,
  response: ServerResponse,
  target: string,
  endpoints: Endpoint[],
): void {
  if (!endpoints.some((endpoint) => target.startsWith(`http://${formatEndpoint(endpoint)}/`))) {
    response.destroy();
    return;
  }
  const headers = Object.fromEntries(
    Object.entries(request.headers).filter(([name]) => !BROWSER_HEADER.test(name)),
  );
  const upstream = sendRequest(target, { method: 'POST', headers }, (upstreamResponse) => {
    // A new connection each time: Chromium repeats a request that fails on a reused one.
    response.writeHead(upstreamResponse.statusCode ?? 502, { connection: 'close' });
    upstreamResponse.on('error', () => response.destroy()).pipe(response);
  });
  upstream.on('error', () => response.destroy());
  response.on('close', () => {
    if (!response.writableFinished) upstream.destroy();
  });
  request.pipe(upstream);
}
