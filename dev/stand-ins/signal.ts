import type { Unsubscribe } from '@nearside/link';

/** One event with any number of listeners, in the shape that the platform interfaces use. */
export function createSignal<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener: (...args: Args) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...args: Args): void {
      [...listeners].forEach((listener) => listener(...args));
    },
  };
}
