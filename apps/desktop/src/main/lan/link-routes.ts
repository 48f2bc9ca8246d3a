import { createSocketChannel, type DesktopLink } from '@nearside/link';
import {
  KB,
  LINK_SOCKET_PATH,
  MAX_ENVELOPE_LENGTH,
  OFFER_LOOKUP_PATH,
  parseJson,
} from '@nearside/protocol';
import { CHUNK_PATH_PREFIX } from '@nearside/protocol/features/transfer';
import { readBody, sendJson } from '../http/body';
import type { Routes } from '../http/routes';
import type { TransferHost } from '../transfers/transfer-host';

const MAX_LOOKUP_BYTES = KB;

export function addLinkRoutes(routes: Routes, link: DesktopLink, transferHost: TransferHost): void {
  routes.handleRequest('POST', OFFER_LOOKUP_PATH, async ({ request, response }) => {
    const body = await readBody(request, MAX_LOOKUP_BYTES);
    sendJson(response, link.lookUpOffer(parseJson(body.toString())));
  });
  routes.handleSocket(
    LINK_SOCKET_PATH,
    { maxMessageBytes: MAX_ENVELOPE_LENGTH },
    ({ socket, markAuthenticated }) =>
      link.acceptChannel(createSocketChannel(socket), markAuthenticated),
  );
  routes.handleRequest('POST', CHUNK_PATH_PREFIX, ({ request, response, markAuthenticated }) =>
    transferHost.handleChunkRequest(request, response, markAuthenticated),
  );
}
