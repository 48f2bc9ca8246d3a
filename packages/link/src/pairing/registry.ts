import {
  createSignedEvent,
  derivePairingId,
  deviceNameSchema,
  getPublicKey,
  LinkError,
  MAX_DEVICE_NAME_LENGTH,
  type Endpoint,
  type KeyPair,
  type PairingRecord,
  type Role,
} from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { Link, LinkServices } from '../link-types';
import type { Peer } from '../peer/types';
import type { ActivePairing, RevokedPairing } from '../ports/storage';
import { logFailure, runInBackground } from '../tasks/run-in-background';
import { PairedDevice, type Connector } from './paired-device';
import { Revocations, type RevocationRoutes } from './revocations';

/** What both users have confirmed. */
export interface NewPairing {
  record: PairingRecord;
  keyPair: KeyPair;
  peerName: string;
  endpoints: Endpoint[];
}

export interface RegistryOptions<DeviceConnector> {
  role: Role;
  services: LinkServices;
  revocationRoutes: RevocationRoutes;
  createConnector(device: PairedDevice): DeviceConnector;
  listEndpoints?(): Endpoint[];
}

const getKeyPairRef = (pairingId: string) => `pairing.${pairingId}`;

/** The lifecycle of this device's pairings, from confirmation to revocation. */
export class PairingRegistry<DeviceConnector extends Connector = Connector> {
  readonly store = createStore<{ peers: Peer[] }>(() => ({ peers: [] }));
  readonly revocations: Revocations;
  private readonly entries = new Map<
    string,
    { device: PairedDevice; connector: DeviceConnector }
  >();
  private readonly peerListeners: ((peer: Peer) => void)[] = [];

  constructor(private readonly options: RegistryOptions<DeviceConnector>) {
    this.revocations = new Revocations(options.services, options.revocationRoutes);
  }

  /** Returns the part of a link that is the same on both devices. `onStop` runs first in `stop`. */
  createLink(onStop: () => void): Link {
    return {
      store: this.store,
      onPeer: (listener) => void this.peerListeners.push(listener),
      start: () => this.start(),
      stop: () => {
        onStop();
        return this.stop();
      },
      rename: (pairingId, name) => this.rename(pairingId, name),
      unpair: (pairingId) => this.revoke(pairingId, false),
      reconnect: async () => {
        this.revocations.deliver();
        await Promise.all(this.listConnectors().map((connector) => connector.reconnect()));
      },
    };
  }

  getConnector(pairingId: string): DeviceConnector | undefined {
    return this.entries.get(pairingId)?.connector;
  }

  listConnectors(): DeviceConnector[] {
    return Array.from(this.entries.values(), ({ connector }) => connector);
  }

  /** Stores and connects a pairing, and returns its id. */
  async add({ record, keyPair, peerName, endpoints }: NewPairing): Promise<string> {
    const { secrets, pairings, scheduler } = this.options.services;
    const id = derivePairingId(record.roomId);
    const pairing: ActivePairing = {
      id,
      state: 'active',
      record,
      peerName,
      endpoints,
      keyPairRef: getKeyPairRef(id),
      createdAt: scheduler.getWallTime(),
      lastSeenAt: null,
      profile: null,
    };
    await secrets.set(pairing.keyPairRef, keyPair.secretKey);
    await pairings.save(pairing);
    this.activate(pairing, keyPair);
    return id;
  }

  /** Revokes a pairing that this device never stored, but that the peer or the backend may have. */
  async revokeUnfinished(pairing: NewPairing): Promise<void> {
    await this.revocations.save(this.createRevokedPairing(pairing, false));
    this.revocations.deliver();
  }

  private async start(): Promise<void> {
    const { pairings, secrets, logger } = this.options.services;
    const stored = await pairings.list();
    for (const pairing of stored.filter((pairing) => pairing.state === 'revoked')) {
      // The process can have ended between saving the revocation and deleting the key.
      await secrets.delete(getKeyPairRef(pairing.id));
      await this.revocations.restore(pairing);
    }
    const activePairings = stored.filter((pairing) => pairing.state === 'active');
    for (const pairing of activePairings.sort((a, b) => a.createdAt - b.createdAt)) {
      const secretKey = await secrets.get(pairing.keyPairRef);
      const publicKey = getPublicKey(pairing.record, this.options.role);
      if (secretKey === null) logger.log('pairing.keyMissing');
      else this.activate(pairing, { publicKey, secretKey });
    }
    this.revocations.deliver();
  }

  private async stop(): Promise<void> {
    const { logger } = this.options.services;
    this.revocations.stop();
    const entries = [...this.entries.values()];
    this.entries.clear();
    for (const { device, connector } of entries) {
      const lastSave = device.save().catch((error) => logFailure(logger, 'pairing.save', error));
      device.retire();
      connector.stop();
      await device.peer.dispose('stopped');
      await lastSave;
    }
  }

  private async rename(pairingId: string, name: string): Promise<void> {
    const entry = this.entries.get(pairingId);
    if (!entry) throw new LinkError('not_found', `pairing ${pairingId} is not active`);
    const { data } = deviceNameSchema.safeParse(name);
    if (data === undefined) {
      throw new LinkError(
        'invalid_request',
        `name must have 1 to ${MAX_DEVICE_NAME_LENGTH} code points`,
      );
    }
    await entry.device.rename(data);
  }

  private async revoke(pairingId: string, isPeerNotified: boolean): Promise<void> {
    const entry = this.entries.get(pairingId);
    if (!entry) return;
    const { device, connector } = entry;
    const { record, keyPair } = device;
    const revoked = this.createRevokedPairing(
      { record, keyPair, endpoints: device.listEndpoints() },
      isPeerNotified,
    );

    // The device is cut off before the first write, which can fail.
    this.entries.delete(pairingId);
    device.retire();
    connector.stop(revoked.revocation);
    this.publishPeers();
    const { secrets } = this.options.services;
    try {
      await this.revocations.save(revoked).finally(() => secrets.delete(getKeyPairRef(pairingId)));
    } finally {
      await device.peer.dispose('unpaired');
      this.revocations.deliver();
    }
  }

  private createRevokedPairing(
    { record, keyPair, endpoints }: Omit<NewPairing, 'peerName'>,
    isPeerNotified: boolean,
  ): RevokedPairing {
    const id = derivePairingId(record.roomId);
    return {
      id,
      state: 'revoked',
      record,
      endpoints: isPeerNotified ? [] : endpoints,
      revocation: createSignedEvent('pair.revoked', id, '', keyPair),
      revokedAt: this.options.services.scheduler.getWallTime(),
      isPeerNotified,
      isBackendNotified: false,
    };
  }

  private activate(pairing: ActivePairing, keyPair: KeyPair): void {
    const { role, services, listEndpoints, createConnector } = this.options;
    const onRevocation = () =>
      runInBackground(services.logger, 'pairing.revoke', this.revoke(pairing.id, true));
    const device = new PairedDevice({
      pairing,
      role,
      keyPair,
      services,
      listEndpoints,
      onRevocation,
    });
    const connector = createConnector(device);
    this.entries.set(pairing.id, { device, connector });
    this.peerListeners.forEach((listener) => listener(device.peer));
    this.publishPeers();
    connector.start();
  }

  private publishPeers(): void {
    this.store.setState({ peers: Array.from(this.entries.values(), ({ device }) => device.peer) });
  }
}
