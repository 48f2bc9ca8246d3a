import {
  getErrorCode,
  getOtherRole,
  RELAY_EVENT_LIFETIME_MS,
  verifyRevocation,
} from '@nearside/protocol';
import type { LinkServices } from '../link-types';
import type { PairedDevice } from '../pairing/paired-device';
import { PairingRevokedError, type Backend, type RelayRoom } from '../ports/backend';
import type { Unsubscribe } from '../ports/scheduler';
import { Connection, type ConnectionListener } from '../session/connection';
import type { RetryLoop } from '../tasks/retry-loop';
import { createConnectionLoop } from './connection-loop';

export interface RelayListener extends ConnectionListener {
  /** The room has no session: it just opened, or the previous announcement has expired. */
  onIdle(connection: Connection): void;
}

/** Keeps a pairing's relay room open while it is enabled. */
export class RelayConnector {
  connection: Connection | null = null;
  private readonly loop: RetryLoop;
  private isEnabled = false;
  private cancelRenewal: Unsubscribe | undefined;

  constructor(
    private readonly device: PairedDevice,
    private readonly services: LinkServices,
    private readonly listener: RelayListener,
  ) {
    this.loop = createConnectionLoop(services.scheduler, () => this.connect());
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    if (isEnabled) this.loop.run();
    else this.connection?.close();
  }

  /** Skips the rest of a backoff. */
  retry(): void {
    if (!this.connection) this.loop.run();
  }

  /** Calls `onIdle` now, and again each time that its announcement expires unanswered. */
  announce(): void {
    const { connection } = this;
    this.cancelRenewal?.();
    if (!connection) return;
    this.cancelRenewal = this.services.scheduler.schedule(RELAY_EVENT_LIFETIME_MS, () =>
      this.announce(),
    );
    if (!connection.isIdle()) return;
    this.device.peer.recordAttempt('relay', 'offline');
    this.listener.onIdle(connection);
  }

  stop(): void {
    this.loop.stop();
    this.setEnabled(false);
  }

  private async connect(): Promise<{ closed: Promise<void> } | null> {
    const { backend, scheduler } = this.services;
    if (!backend || !this.isEnabled) return null;
    const room = await this.openRoom(backend);
    if (!this.isEnabled) {
      room.close();
      return null;
    }

    const dataPath = { route: 'relay', objectStore: room.objectStore } as const;
    const connection = new Connection({
      ...this.listener,
      device: this.device,
      channel: room,
      dataPath,
      scheduler,
    });
    this.connection = connection;
    connection.open();
    this.announce();
    return {
      closed: connection.closed.then(() => {
        this.connection = null;
        this.cancelRenewal?.();
      }),
    };
  }

  private async openRoom(backend: Backend): Promise<RelayRoom> {
    const { record, role, keyPair, peer } = this.device;
    try {
      return await backend.openRoom({ record, role, keyPair });
    } catch (error) {
      peer.recordAttempt('relay', getErrorCode(error));
      if (
        error instanceof PairingRevokedError &&
        verifyRevocation(error.revocation, record, getOtherRole(role))
      ) {
        this.device.handleRevocation();
      }
      throw error;
    }
  }
}
