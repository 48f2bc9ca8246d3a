import { LinkError, SECOND_MS } from '@nearside/protocol';
import { createTRPCClient, createWSClient, wsLink, type TRPCClient } from '@trpc/client';
import { WebSocket } from 'ws';
import { createApiUrl, toSocketUrl, TRPC_PATH } from '../../shared/api-paths';
import type { AppRouter } from '../app-router';
import { readInstance } from './instance-file';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

export type CompanionApi = TRPCClient<AppRouter>;

export class CompanionUnavailableError extends Error {}

/**
 * Runs `operation` with the API of the companion that owns `dataDirectory`. Rejects with a
 * `CompanionUnavailableError` when none answers, and with `outcome_unknown` when it stops meanwhile.
 */
export async function withCompanion<Result>(
  dataDirectory: string,
  operation: (api: CompanionApi) => Promise<Result>,
): Promise<Result> {
  const unavailableError = new CompanionUnavailableError(
    `no companion answers for ${dataDirectory}`,
  );
  const instance = await readInstance(dataDirectory);
  if (!instance) throw unavailableError;

  let isOpen = false;
  let reportClose = () => {};
  const closed = new Promise<never>((_resolve, reject) => {
    reportClose = () =>
      reject(
        isOpen
          ? new LinkError('outcome_unknown', 'the companion closed the connection')
          : unavailableError,
      );
  });
  const connectTimer = setTimeout(reportClose, CONNECT_TIMEOUT_MS);
  const client = createWSClient({
    url: toSocketUrl(createApiUrl(instance, TRPC_PATH)),
    WebSocket: WebSocket as unknown as typeof globalThis.WebSocket,
    onOpen() {
      isOpen = true;
      clearTimeout(connectTimer);
    },
    onError: reportClose,
    onClose: reportClose,
  });
  try {
    return await Promise.race([
      closed,
      operation(createTRPCClient<AppRouter>({ links: [wsLink({ client })] })),
    ]);
  } finally {
    clearTimeout(connectTimer);
    void client.close();
  }
}
