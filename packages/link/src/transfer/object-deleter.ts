import { RELAY_OBJECT_LIFETIME_MS } from '@nearside/protocol';
import type { Peer } from '../peer/types';
import type { ObjectStore } from '../ports/backend';
import type { Scheduler } from '../ports/scheduler';
import { createRetryLoop, type RetryLoop } from '../tasks/retry-loop';

export type ObjectDeleter = (objectStore: ObjectStore, key: string) => void;

/** Returns a function that deletes an object, and retries until it is gone or has expired. */
export function createObjectDeleter(peer: Peer, scheduler: Scheduler): ObjectDeleter {
  const loops = new Set<RetryLoop>();
  let isDisposed = false;
  peer.onDispose(() => {
    isDisposed = true;
    loops.forEach((loop) => loop.stop());
  });

  return (objectStore, key) => {
    const expiryTime = scheduler.getMonotonicTime() + RELAY_OBJECT_LIFETIME_MS;
    const loop = createRetryLoop(scheduler, async () => {
      if (scheduler.getMonotonicTime() < expiryTime) await objectStore.delete(key);
      loops.delete(loop);
    });
    loops.add(loop);
    loop.run();
    if (isDisposed) loop.stop();
  };
}
