import type { FeatureId } from '@nearside/protocol';
import type { Logger } from '../ports/logger';
import type { Unsubscribe } from '../ports/scheduler';
import { logFailure } from '../tasks/run-in-background';
import type { OpenSession } from './open-session';
import type { Effect } from './types';

interface Registration {
  feature: FeatureId | null;
  effect: Effect;
  /** The session that the effect is running for. */
  session: OpenSession | null;
  stop: Unsubscribe | void;
}

/** Starts and stops the effects of `Peer.runWhileAvailable`. One that throws affects no other. */
export class Effects {
  private readonly registrations = new Set<Registration>();

  /** `getSession` returns the open session when `feature` is usable in it. */
  constructor(
    private readonly logger: Logger,
    private readonly getSession: (feature: FeatureId | null) => OpenSession | null,
  ) {}

  add(feature: FeatureId | null, effect: Effect): Unsubscribe {
    const registration: Registration = { feature, effect, session: null, stop: undefined };
    this.registrations.add(registration);
    this.moveTo(registration, this.getSession(feature));
    return () => {
      this.registrations.delete(registration);
      this.moveTo(registration, null);
    };
  }

  update(): void {
    for (const registration of this.registrations) {
      this.moveTo(registration, this.getSession(registration.feature));
    }
  }

  private moveTo(registration: Registration, session: OpenSession | null): void {
    if (registration.session === session) return;
    const { stop } = registration;
    registration.session = session;
    registration.stop = undefined;
    try {
      stop?.();
      if (session) registration.stop = registration.effect();
    } catch (error) {
      logFailure(this.logger, `${registration.feature ?? 'session'}.effect`, error);
    }
  }
}
