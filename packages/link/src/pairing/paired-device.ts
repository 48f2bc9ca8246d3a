import {
  MINUTE_MS,
  type Endpoint,
  type KeyPair,
  type LinkEvent,
  type PairingRecord,
  type Role,
} from '@nearside/protocol';
import type { LinkServices } from '../link-types';
import type { OpenSession } from '../peer/open-session';
import { PeerController } from '../peer/peer-controller';
import type { PeerState } from '../peer/types';
import type { ActivePairing } from '../ports/storage';
import { runInBackground } from '../tasks/run-in-background';

/** `lastSeenAt` changes with each heartbeat; it is written at most this often while connected. */
const LAST_SEEN_SAVE_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps a session open to one paired device, on the best route. */
export interface Connector {
  start(): void;
  reconnect(): Promise<void>;
  /** Sends `revocation`, if given, on an open LAN connection before it closes. */
  stop(revocation?: LinkEvent): void;
}

export interface PairedDeviceOptions {
  pairing: ActivePairing;
  role: Role;
  keyPair: KeyPair;
  services: LinkServices;
  listEndpoints?(): Endpoint[];
  onRevocation(): void;
}

/** An active pairing in memory: its keys and its peer, whose lasting state it saves. */
export class PairedDevice {
  readonly id: string;
  readonly role: Role;
  readonly record: PairingRecord;
  readonly keyPair: KeyPair;
  readonly peer: PeerController;
  /** Called when the peer's signed revocation has arrived. */
  readonly handleRevocation: () => void;

  private pairing: ActivePairing;
  private isRetired = false;

  constructor(private readonly options: PairedDeviceOptions) {
    const { pairing, role, services, listEndpoints } = options;
    this.pairing = pairing;
    this.id = pairing.id;
    this.role = role;
    this.record = pairing.record;
    this.keyPair = options.keyPair;
    this.handleRevocation = options.onRevocation;
    this.peer = new PeerController({ ...services, pairing, role, listEndpoints });
    this.peer.store.subscribe((state, previous) => {
      if (this.needsSave(state, previous))
        runInBackground(services.logger, 'pairing.save', this.save());
    });
  }

  listEndpoints(): Endpoint[] {
    return this.pairing.endpoints;
  }

  adoptSession(session: OpenSession): void {
    if (this.role === 'phone') {
      const { dataPath, ready } = session;
      const usedEndpoints =
        dataPath.route === 'lan' && dataPath.endpoint ? [dataPath.endpoint] : [];
      // The endpoint in use can differ from those that the desktop knows, as behind a forwarded port.
      this.pairing = { ...this.pairing, endpoints: [...usedEndpoints, ...(ready.endpoints ?? [])] };
    }
    this.peer.adoptSession(session);
  }

  async rename(name: string): Promise<void> {
    await this.save({ peerName: name });
    this.peer.store.setState({ name });
  }

  /** Stops saving, so that no later write replaces the pairing's revocation. */
  retire(): void {
    this.isRetired = true;
  }

  async save(change?: Partial<ActivePairing>): Promise<void> {
    if (this.isRetired) return;
    const { lastSeenAt, profile } = this.peer.store.getState();
    this.pairing = {
      ...this.pairing,
      lastSeenAt,
      profile: this.role === 'desktop' ? profile : null,
      ...change,
    };
    await this.options.services.pairings.save(this.pairing);
  }

  private needsSave(state: PeerState, previous: PeerState): boolean {
    const unsavedMs = (state.lastSeenAt ?? 0) - (this.pairing.lastSeenAt ?? 0);
    return (
      state.route !== previous.route ||
      (this.role === 'desktop' && state.profile !== previous.profile) ||
      unsavedMs > LAST_SEEN_SAVE_INTERVAL_MS
    );
  }
}
