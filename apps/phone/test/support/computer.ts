import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createDesktopLink, createSocketChannel } from '@nearside/link';
import { getErrorCode } from '@nearside/protocol';
import { WebSocketServer } from 'ws';

const LOOPBACK_ADDRESS = '127.0.0.1';

function createMemoryStorage() {
  const pairings = new Map();
  const secrets = new Map();
  return {
    pairings: {
      list: async () => [...pairings.values()],
      save: async (pairing) => void pairings.set(pairing.id, pairing),
      remove: async (pairingId) => void pairings.delete(pairingId),
    },
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      delete: async (key) => void secrets.delete(key),
    },
  };
}

/** The desktop's real link, with no features, on a loopback port. */
export async function startComputer(name, clock) {
  const server = createServer(async (request, response) => {
    try {
      response.end(JSON.stringify(link.lookUpOffer(await json(request))));
    } catch (error) {
      response.writeHead(getErrorCode(error) === 'rate_limited' ? 429 : 404).end();
    }
  });
  const sockets = new WebSocketServer({ server });
  sockets.on('connection', (socket) => link.acceptChannel(createSocketChannel(socket), () => {}));
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address();

  const link = createDesktopLink({
    ...createMemoryStorage(),
    deviceName: name,
    scheduler: clock,
    logger: { log() {} },
    backend: null,
    getListener: () => ({ addresses: [LOOPBACK_ADDRESS], port }),
  });
  await link.start();

  return {
    link,
    endpoint: { address: LOOPBACK_ADDRESS, port },
    async stop() {
      await link.stop();
      sockets.clients.forEach((socket) => socket.terminate());
      server.closeAllConnections();
      server.close();
    },
  };
}
