import {
  getErrorCode,
  LinkError,
  SECOND_MS,
  type Endpoint,
  type LinkEvent,
} from '@nearside/protocol';
import type { PhoneLinkServices } from '../link-types';
import type { Connector, PairedDevice } from '../pairing/paired-device';
import type { Unsubscribe } from '../ports/scheduler';
import { createConnectionLoop } from '../routes/connection-loop';
import { raceEndpoints } from '../routes/race-endpoints';
import { RelayConnector } from '../routes/relay-connector';
import { openSocketChannel } from '../routes/socket-channel';
import { Connection } from '../session/connection';
import { createDeferred } from '../tasks/deferred';
import type { RetryLoop } from '../tasks/retry-loop';
import { runInBackground } from '../tasks/run-in-background';

/** How long the LAN is tried alone before the relay starts too. */
export const LAN_HEAD_START_MS = SECOND_MS;

/** A welcome that crossed the desktop's announcement arrives within this time. */
const HELLO_REPEAT_DELAY_MS = 3 * SECOND_MS;

/** Connects the phone to one computer: on the LAN whenever it can, and on the relay meanwhile. */
export class PhoneConnector implements Connector {
  private readonly relay: RelayConnector;
  private readonly lanLoop: RetryLoop;
  /** The first socket whose hello was answered. */
  private lan: Connection | null = null;
  private dial: { controller: AbortController; finished: Promise<void> } | null = null;
  private isRelayNeeded = false;
  private cancelHeadStart: Unsubscribe | undefined;
  private cancelHelloRepeat: Unsubscribe | undefined;

  constructor(
    private readonly device: PairedDevice,
    private readonly services: PhoneLinkServices,
  ) {
    this.lanLoop = createConnectionLoop(services.scheduler, () => this.connectLan());
    this.relay = new RelayConnector(device, services, {
      onIdle: (connection) => {
        if (!this.lan) connection.sendHello();
      },
      onSessionEnd: (reason) => {
        if (reason === 'closed' && !this.lan) this.relay.announce();
      },
      // The desktop has just started or lost its session.
      onAnnouncement: () => {
        if (!this.dial && !this.lan) this.lanLoop.run();
        runInBackground(services.logger, 'session.probe', device.peer.probeSession());
        this.cancelHelloRepeat?.();
        this.cancelHelloRepeat = services.scheduler.schedule(HELLO_REPEAT_DELAY_MS, () =>
          this.relay.announce(),
        );
      },
    });
    this.applyPolicy();
  }

  start(): void {
    this.scheduleRelay();
    this.lanLoop.run();
  }

  applyPolicy(): void {
    const { policy } = this.services;
    this.device.peer.setPolicy(policy.isPaused(), policy.getProfile(this.device.id));
    this.relay.setEnabled(this.isRelayNeeded && policy.isRelayAllowed());
  }

  async reconnect(): Promise<void> {
    this.relay.retry();
    if (!this.lan) {
      const previousDial = this.dial;
      previousDial?.controller.abort();
      this.lanLoop.run();
      await previousDial?.finished;
    }
    await this.device.peer.probeSession();
    await this.dial?.finished;
  }

  stop(revocation?: LinkEvent): void {
    this.lanLoop.stop();
    this.dial?.controller.abort();
    const { lan } = this;
    this.lan = null;
    if (revocation) lan?.sendRevocation(revocation);
    lan?.close();
    this.cancelHeadStart?.();
    this.cancelHelloRepeat?.();
    this.isRelayNeeded = false;
    this.relay.stop();
  }

  private scheduleRelay(): void {
    this.cancelHeadStart?.();
    this.cancelHeadStart = this.services.scheduler.schedule(LAN_HEAD_START_MS, () =>
      this.setRelayNeeded(true),
    );
  }

  private setRelayNeeded(isRelayNeeded: boolean): void {
    this.cancelHeadStart?.();
    this.isRelayNeeded = isRelayNeeded;
    this.applyPolicy();
  }

  private async connectLan(): Promise<Connection> {
    const { discovery, scheduler } = this.services;
    const controller = new AbortController();
    const { signal } = controller;
    const finish = createDeferred();
    this.dial = { controller, finished: finish.promise };
    const endpoints = this.device.listEndpoints();
    const unanswered = new Set<Connection>();
    try {
      return await raceEndpoints(
        { endpoints, discovery, scheduler, signal },
        (endpoint, attemptSignal) => this.dialEndpoint(endpoint, attemptSignal, unanswered),
      );
    } catch (error) {
      if (!signal.aborted) this.device.peer.recordAttempt('lan', getDialError(error, unanswered));
      throw error;
    } finally {
      unanswered.forEach((connection) => connection.abort());
      this.dial = null;
      finish.resolve();
    }
  }

  /** Resolves once the socket carries a session. Until then it is in `unanswered`. */
  private async dialEndpoint(
    endpoint: Endpoint,
    signal: AbortSignal,
    unanswered: Set<Connection>,
  ): Promise<Connection> {
    const { lan, scheduler } = this.services;
    const channel = await openSocketChannel(lan, endpoint, signal);
    const started = createDeferred<Connection>();
    const connection: Connection = new Connection({
      device: this.device,
      channel,
      dataPath: { route: 'lan', endpoint },
      scheduler,
      onWelcome: () => this.chooseLanConnection(connection),
      onSessionStart: () => {
        unanswered.delete(connection);
        this.setRelayNeeded(false);
        started.resolve(connection);
      },
    });
    unanswered.add(connection);
    void connection.closed.then(() => {
      started.reject(new LinkError('unreachable', 'the socket closed during the handshake'));
      if (this.lan === connection) this.handleLanLoss();
    });
    connection.open();
    connection.sendHello();
    return started.promise;
  }

  /** Several endpoints can lead to one desktop; only one handshake may continue. */
  private chooseLanConnection(connection: Connection): void {
    if (this.lan) return connection.abort();
    this.lan = connection;
    this.relay.connection?.cancelHandshake();
  }

  private handleLanLoss(): void {
    this.lan = null;
    this.scheduleRelay();
    // The room is still open when the LAN failed before its session started.
    this.relay.announce();
  }
}

/** A socket that opened but gave no session says more than one that never opened. */
function getDialError(error: unknown, unanswered: Set<Connection>) {
  if ([...unanswered].some((connection) => connection.hasSeenOtherVersion))
    return 'update_required';
  return unanswered.size > 0 ? 'timeout' : getErrorCode(error);
}
