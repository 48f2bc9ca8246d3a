import type { Logger } from '@nearside/link';
import { MB } from '@nearside/protocol';
import type { AnyTRPCRouter } from '@trpc/server';
import { getWSConnectionHandler } from '@trpc/server/adapters/ws';
import { WebSocketServer } from 'ws';
import { TRPC_PATH } from '../../shared/api-paths';
import type { Routes } from '../http/routes';
import { getProcedureErrorCode } from './trpc';

const MAX_MESSAGE_BYTES = 16 * MB;

export function addTrpcRoute(routes: Routes, router: AnyTRPCRouter, logger: Logger): void {
  const handleConnection = getWSConnectionHandler({
    router,
    // The options require a server, although the route table performs the upgrade.
    wss: new WebSocketServer({ noServer: true }),
    onError({ error, path = '' }) {
      logger.log('api.failed', { path, code: getProcedureErrorCode(error) });
    },
  });
  routes.handleSocket(TRPC_PATH, { maxMessageBytes: MAX_MESSAGE_BYTES }, ({ socket, request }) =>
    handleConnection(socket, request),
  );
}
