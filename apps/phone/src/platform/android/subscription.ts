import type { Unsubscribe } from '@nearside/link';

/** Adapts the subscription object that Expo and React Native emitters return. */
export function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}
