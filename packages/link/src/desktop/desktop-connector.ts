import { SECOND_MS, type LinkEvent } from '@nearside/protocol';
import type { LinkServices } from '../link-types';
import type { Connector, PairedDevice } from '../pairing/paired-device';
import type { Channel } from '../ports/channel';
import type { Unsubscribe } from '../ports/scheduler';
import { RelayConnector } from '../routes/relay-connector';
import { Connection } from '../session/connection';

/** A phone that is near or already waiting connects within this time, with no announcement. */
const ANNOUNCEMENT_DELAY_MS = 2 * SECOND_MS;

/**
 * Accepts one phone's connections. The relay room stays open even while the LAN is up, because
 * the phone can notice first that the LAN is gone.
 */
export class DesktopConnector implements Connector {
  private readonly relay: RelayConnector;
  private readonly lanConnections = new Set<Connection>();
  private cancelAnnouncement: Unsubscribe | undefined;

  constructor(
    private readonly device: PairedDevice,
    private readonly services: LinkServices,
  ) {
    this.relay = new RelayConnector(device, services, {
      onIdle: (connection) => this.scheduleAnnouncement(connection),
      // The welcome is withdrawn, so a phone that missed it would wait until its hello expires.
      onWelcomeTimeout: () => this.relay.announce(),
    });
  }

  start(): void {
    this.relay.setEnabled(true);
  }

  /** Takes over a socket whose first envelope, `firstEvent`, names this pairing. */
  accept(channel: Channel, firstEvent: LinkEvent, onSessionStart: () => void): Connection {
    const connection = new Connection({
      device: this.device,
      channel,
      dataPath: { route: 'lan', endpoint: null },
      scheduler: this.services.scheduler,
      onSessionStart: () => {
        this.relay.connection?.cancelHandshake();
        onSessionStart();
      },
      onSessionEnd: (reason) => {
        if (reason !== 'replaced') this.relay.announce();
      },
    });
    this.lanConnections.add(connection);
    void connection.closed.then(() => this.lanConnections.delete(connection));
    connection.open();
    connection.receive(firstEvent);
    return connection;
  }

  async reconnect(): Promise<void> {
    this.relay.retry();
    this.relay.announce();
    await this.device.peer.probeSession();
  }

  stop(revocation?: LinkEvent): void {
    for (const connection of this.lanConnections) {
      if (revocation) connection.sendRevocation(revocation);
      connection.close();
    }
    this.relay.stop();
    this.cancelAnnouncement?.();
  }

  private scheduleAnnouncement(connection: Connection): void {
    this.cancelAnnouncement?.();
    this.cancelAnnouncement = this.services.scheduler.schedule(ANNOUNCEMENT_DELAY_MS, () => {
      const { route, profile } = this.device.peer.store.getState();
      if (route === null && profile?.isRelayAllowed !== false && connection.isIdle()) {
        connection.sendAnnouncement();
      }
    });
  }
}
