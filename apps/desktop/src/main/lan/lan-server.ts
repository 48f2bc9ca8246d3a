import { createServer } from 'node:http';
import { join } from 'node:path';
import { KB, MINUTE_MS } from '@nearside/protocol';
import { z } from 'zod';
import { startListener, type Listener } from '../http/listener';
import { createRouteTable } from '../http/route-table';
import type { Routes } from '../http/routes';
import type { DesktopServices } from '../os/services';
import { openDocument } from '../storage/document';
import { createConnectionGuard } from './connection-guard';

const MAX_HEADER_BYTES = 8 * KB;
const KEEP_ALIVE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface LanOptions {
  /** Omit it to listen on every interface. */
  host?: string;
  /** Tried when no port is remembered, or the remembered one is taken. */
  port?: number;
}

export interface LanServer {
  routes: Routes;
  /** Listens on the port of the previous run, which paired phones try first. */
  listen(options: LanOptions): Promise<Listener>;
}

export function createLanServer(
  dataDirectory: string,
  { scheduler, logger }: DesktopServices,
): LanServer {
  const guard = createConnectionGuard(scheduler);
  const routes = createRouteTable({
    prefix: '',
    logger,
    onAuthenticated: guard.release,
    onSocket: guard.limitBytes,
  });
  const server = createServer(
    { noDelay: true, maxHeaderSize: MAX_HEADER_BYTES, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    routes.dispatchRequest,
  );
  server.on('connection', guard.add);
  server.on('upgrade', (request, _connection, head) => routes.dispatchUpgrade(request, head));

  return {
    routes,
    async listen({ host, port }) {
      const rememberedPort = openDocument({
        path: join(dataDirectory, 'lan-port.json'),
        schema: z.int().min(1).max(65535).nullable(),
        initialValue: null,
        logger,
      });
      const listener = await startListener(server, host, [rememberedPort.get(), port]);
      server.on('error', () => logger.log('lan.accept_failed'));
      if (listener.port !== rememberedPort.get()) {
        await rememberedPort.set(listener.port).catch(() => logger.log('lan.port_not_saved'));
      }
      return listener;
    },
  };
}
