import {
  createSerialQueue,
  type Peer,
  type ReadonlyStore,
  runInBackground,
  type Unsubscribe,
} from '@nearside/link';
import { RING_DURATION_MS } from '@nearside/protocol/features/ring';
import { createStore } from 'zustand/vanilla';
import type { FeatureContext } from '../../runtime/context';
import type { VolumeOverride } from './volume-override';

interface RingState {
  /** The computer that last started the ring; null while the phone is not ringing. */
  requester: Peer | null;
}

export interface RingController {
  readonly store: ReadonlyStore<RingState>;
  /** While the phone rings, this restarts the `RING_DURATION_MS` timeout. */
  start(requester: Peer): Promise<void>;
  stop(): Promise<void>;
  restoreVolumeIfIdle(): Promise<void>;
}

export function createRingController(
  { services: { ringer, scheduler }, logger }: FeatureContext,
  volumeOverride: VolumeOverride,
): RingController {
  const store = createStore<RingState>(() => ({ requester: null }));
  const enqueue = createSerialQueue();
  let cancelTimeout: Unsubscribe | undefined;

  async function stopRinging() {
    cancelTimeout?.();
    await ringer.stop();
    store.setState({ requester: null });
    await volumeOverride.restoreVolume();
  }

  async function startRinging(requester: Peer) {
    try {
      await volumeOverride.maximizeVolume();
      await ringer.start({
        title: 'Here’s your phone',
        body: `${requester.store.getState().name} is ringing it.`,
      });
    } catch (error) {
      await stopRinging();
      throw error;
    }
    cancelTimeout?.();
    cancelTimeout = scheduler.schedule(RING_DURATION_MS, () =>
      runInBackground(logger, 'ring.timeout', enqueue(stopRinging)),
    );
    store.setState({ requester });
  }

  return {
    store,
    start: (requester) => enqueue(() => startRinging(requester)),
    stop: () => enqueue(stopRinging),
    restoreVolumeIfIdle: () =>
      enqueue(async () => {
        if (store.getState().requester === null) await volumeOverride.restoreVolume();
      }),
  };
}
