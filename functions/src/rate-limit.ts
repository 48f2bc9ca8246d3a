import { MINUTE_MS } from '@nearside/protocol';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { deriveDocumentId } from './document-id';
import { createRefusal } from './refusal';

/** Counts per clock minute. Many users can share one address behind a carrier's NAT. */
export const RATE_LIMITS = {
  writesPerAddress: 600,
  failedLookupsPerAddress: 30,
  tokensPerMember: 30,
  feedbackPerAddress: 60,
  feedbackPerKey: 10,
};

export interface RateCounter {
  /** Throws `rate_limited` when the count has reached the limit. */
  check(): Promise<void>;
  increment(): Promise<void>;
}

/** Concurrent calls can exceed a limit slightly, because a transaction would serialize them. */
export function getRateCounter(name: keyof typeof RATE_LIMITS, subject: string): RateCounter {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  const ref = getFirestore().doc(
    `rateLimits/${deriveDocumentId(['rate-limit', name, subject, minute])}`,
  );
  return {
    async check() {
      const count: number = (await ref.get()).get('count') ?? 0;
      if (count >= RATE_LIMITS[name]) {
        throw createRefusal(
          { code: 'rate_limited' },
          `${name} is limited to ${RATE_LIMITS[name]} per minute`,
        );
      }
    },
    async increment() {
      const expiresAt = Timestamp.fromMillis((minute + 1) * MINUTE_MS);
      await ref.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
    },
  };
}

export async function consumeRateLimit(
  name: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const counter = getRateCounter(name, subject);
  await counter.check();
  await counter.increment();
}
