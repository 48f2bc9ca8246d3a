import type { Ringer } from '@nearside/phone/src/platform/ringer';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../signal';
import type { StandInContext } from './context';
import { createPersistentStore } from './persistent-store';

export const MAX_ALARM_VOLUME = 7;

type RingNotification = Parameters<Ringer['start']>[0];

export function createRingerStandIn({ environment, permissions, doNotDisturb }: StandInContext) {
  /** The volume outlives the app's process; playback does not. */
  const volumeStore = createPersistentStore(environment.stateStorage, 'alarmVolume', {
    level: 4,
    isMuted: false,
  });
  const store = createStore(() => ({
    isPlaying: false,
    notification: null as RingNotification | null,
  }));
  const stopRequested = createSignal();

  const ringer: Ringer = {
    async getVolume() {
      const { level, isMuted } = volumeStore.getState();
      return { level: isMuted ? 0 : level, maxLevel: MAX_ALARM_VOLUME, isMuted };
    },
    async setVolume(level) {
      if (!volumeStore.getState().isMuted) volumeStore.setState({ level });
    },
    start: async (notification) =>
      store.setState({
        isPlaying: true,
        notification: permissions.isGranted('postNotifications') ? notification : null,
      }),
    stop: async () => store.setState({ isPlaying: false, notification: null }),
    onStopRequest: stopRequested.subscribe,
  };

  return {
    ...ringer,
    store,
    volumeStore,
    /** Simulates a Do Not Disturb mode that blocks alarms. */
    setMuted(isMuted: boolean) {
      volumeStore.setState({ isMuted });
      doNotDisturb.setOn(isMuted);
    },
    tapStop: () => stopRequested.emit(),
  };
}
