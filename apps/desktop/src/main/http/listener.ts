import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { hasErrorCode } from '../storage/files';

/** Time for open connections to flush what was already sent to them. */
const CLOSE_TIMEOUT_MS = 100;

export interface Listener {
  port: number;
  /** Also ends upgraded and idle connections. */
  close(): Promise<void>;
}

async function bindPort(server: Server, host: string | undefined, ports: number[]): Promise<void> {
  const [port = 0, ...remainingPorts] = ports;
  try {
    await once(server.listen({ host, port }), 'listening');
  } catch (error) {
    if (port === 0 || !hasErrorCode(error, 'EADDRINUSE', 'EACCES')) throw error;
    await bindPort(server, host, remainingPorts);
  }
}

/** Listens on the first available of `preferredPorts`, or else on a port that the system picks. */
export async function startListener(
  server: Server,
  host: string | undefined,
  preferredPorts: (number | null | undefined)[],
): Promise<Listener> {
  const connections = new Set<Socket>();
  server.on('connection', (connection) => {
    connections.add(connection);
    // An upgraded connection has no other error listener until a route accepts it.
    connection.on('error', () => connection.destroy());
    connection.once('close', () => connections.delete(connection));
  });
  await bindPort(
    server,
    host,
    preferredPorts.filter((port): port is number => Boolean(port)),
  );

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const timer = setTimeout(
        () => connections.forEach((connection) => connection.destroy()),
        CLOSE_TIMEOUT_MS,
      );
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
