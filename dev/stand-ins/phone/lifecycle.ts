import type { AppLifecycle } from '@nearside/phone/src/platform/app-lifecycle';
import { createStore } from 'zustand/vanilla';

export type LifecycleStandIn = ReturnType<typeof createLifecycleStandIn>;

export function createLifecycleStandIn() {
  const store = createStore(() => ({ isAppOpen: true, isScreenOn: true }));
  const isInForeground = (state = store.getState()) => state.isAppOpen && state.isScreenOn;

  const lifecycle: AppLifecycle = {
    isInForeground: () => isInForeground(),
    onForegroundChange: (listener) =>
      store.subscribe((state, previous) => {
        if (isInForeground(state) !== isInForeground(previous)) listener(isInForeground(state));
      }),
    onScreenOn: (listener) =>
      store.subscribe((state, previous) => {
        if (state.isScreenOn && !previous.isScreenOn) listener();
      }),
  };

  return {
    ...lifecycle,
    store,
    setAppOpen: (isAppOpen: boolean) => store.setState({ isAppOpen }),
    /** The phone is locked while its screen is off. */
    setScreenOn: (isScreenOn: boolean) => store.setState({ isScreenOn }),
  };
}
