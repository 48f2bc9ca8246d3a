import { DAY_MS } from '@nearside/protocol';
import type { LinkServices } from '../link-types';
import type { RevokedPairing } from '../ports/storage';
import { createRetryLoop, type RetryLoop } from '../tasks/retry-loop';

const RETENTION_MS = 90 * DAY_MS;

export interface RevocationRoutes {
  isBackendAllowed(): boolean;
  /** Resolves once the peer has confirmed. Absent on the desktop, which waits for the phone. */
  notifyPeer?(pairing: RevokedPairing, signal: AbortSignal): Promise<void>;
}

/** Holds the revocations of ended pairings, and delivers each on both routes. */
export class Revocations {
  private readonly pairings = new Map<string, RevokedPairing>();
  private readonly stopController = new AbortController();
  private readonly loops: RetryLoop[];

  constructor(
    private readonly services: LinkServices,
    private readonly routes: RevocationRoutes,
  ) {
    this.loops = [
      this.createLoop('isBackendNotified', (pairing) => this.notifyBackend(pairing)),
      this.createLoop('isPeerNotified', (pairing) => this.notifyPeer(pairing)),
    ];
  }

  get(pairingId: string): RevokedPairing | undefined {
    return this.pairings.get(pairingId);
  }

  list(): RevokedPairing[] {
    return [...this.pairings.values()];
  }

  async restore(pairing: RevokedPairing): Promise<void> {
    const ageMs = this.services.scheduler.getWallTime() - pairing.revokedAt;
    if (ageMs > RETENTION_MS) await this.services.pairings.remove(pairing.id);
    else this.pairings.set(pairing.id, pairing);
  }

  async save(pairing: RevokedPairing): Promise<void> {
    this.pairings.set(pairing.id, pairing);
    await this.services.pairings.save(pairing);
  }

  deliver(): void {
    this.loops.forEach((loop) => loop.run());
  }

  stop(): void {
    this.loops.forEach((loop) => loop.stop());
    this.stopController.abort();
  }

  private async notifyBackend({ id, record, revocation }: RevokedPairing): Promise<void> {
    if (!this.services.backend || !this.routes.isBackendAllowed()) return;
    await this.services.backend.revokePairing({ record, revocation });
    await this.update(id, { isBackendNotified: true });
  }

  private async notifyPeer(pairing: RevokedPairing): Promise<void> {
    if (!this.routes.notifyPeer) return;
    await this.routes.notifyPeer(pairing, this.stopController.signal);
    await this.update(pairing.id, { isPeerNotified: true, endpoints: [] });
  }

  private async update(pairingId: string, change: Partial<RevokedPairing>): Promise<void> {
    const pairing = this.pairings.get(pairingId);
    if (pairing && !this.stopController.signal.aborted) await this.save({ ...pairing, ...change });
  }

  private createLoop(
    flag: 'isBackendNotified' | 'isPeerNotified',
    notify: (pairing: RevokedPairing) => Promise<void>,
  ): RetryLoop {
    return createRetryLoop(this.services.scheduler, async () => {
      await Promise.all(
        this.list()
          .filter((pairing) => !pairing[flag])
          .map(notify),
      );
    });
  }
}
