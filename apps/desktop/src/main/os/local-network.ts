import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { runInBackground, type Logger, type Scheduler, type Unsubscribe } from '@nearside/link';
import { HEARTBEAT_INTERVAL_MS, MDNS_SERVICE_TYPE } from '@nearside/protocol';
import type { LocalNetwork } from './types';

const MDNS_PORT = 5353;

/** IPv4 first. An IPv6 link-local address needs a zone, which the phone cannot know. */
function listInterfaceAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => !entry.internal && (entry.family === 'IPv4' || entry.scopeid === 0))
    .sort((first, second) => first.family.localeCompare(second.family))
    .map(({ address }) => address);
}

/** The library ends the process when it cannot bind, as when a program holds the port alone. */
async function assertMdnsPortAvailable(): Promise<void> {
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  try {
    await once(socket.bind(MDNS_PORT), 'listening');
  } finally {
    socket.close();
  }
}

/** The names are random, so that the announcement tells the network nothing about the user. */
async function publishService(port: number, logger: Logger): Promise<Unsubscribe> {
  const { Bonjour } = await import('bonjour-service');
  await assertMdnsPortAvailable();
  const name = `nearside-${randomBytes(4).toString('hex')}`;
  const bonjour = new Bonjour({}, () => logger.log('mdns.failed'));
  bonjour.publish({ name, host: `${name}.local`, type: MDNS_SERVICE_TYPE, port, probe: false });
  return () => bonjour.unpublishAll(() => bonjour.destroy());
}

/** `host` is the LAN listener's only address, or undefined when it listens on every interface. */
export function createLocalNetwork(
  host: string | undefined,
  scheduler: Scheduler,
  logger: Logger,
): LocalNetwork {
  const listAddresses = () => (host === undefined ? listInterfaceAddresses() : [host]);
  return {
    listAddresses,
    announce(port) {
      // The library announces every interface's address, which a listener on one address lacks.
      if (host !== undefined) return () => {};

      let announcedAddresses = '';
      let publication: Promise<Unsubscribe> | null = null;
      let cancelCheck: Unsubscribe;

      function unpublishService() {
        if (publication)
          runInBackground(
            logger,
            'mdns',
            publication.then((unpublish) => unpublish()),
          );
        publication = null;
      }

      // A publication fixes its address records, and Node reports no network changes.
      function checkAddresses() {
        cancelCheck = scheduler.schedule(HEARTBEAT_INTERVAL_MS, checkAddresses);
        const addresses = listAddresses().join();
        if (addresses === announcedAddresses) return;
        announcedAddresses = addresses;
        unpublishService();
        if (addresses === '') return;
        publication = publishService(port, logger);
        runInBackground(logger, 'mdns', publication);
      }

      checkAddresses();
      return () => {
        cancelCheck();
        unpublishService();
      };
    },
  };
}
