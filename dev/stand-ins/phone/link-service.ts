import type { AddTileResult, LinkService } from '@nearside/phone/src/platform/link-service';
import type { StateStorage } from './environment';
import type { LifecycleStandIn } from './lifecycle';
import type { PermissionsStandIn } from './permissions';
import { createPersistentStore } from './persistent-store';

export function createLinkServiceStandIn(
  storage: StateStorage,
  lifecycle: LifecycleStandIn,
  permissions: PermissionsStandIn,
) {
  const store = createPersistentStore(storage, 'linkService', {
    /** The text of the service's notification, or null while the service is stopped. */
    statusText: null as string | null,
    isWakeLockHeld: false,
    isPaused: false,
    isTileAdded: false,
    addTileResult: 'added' as AddTileResult,
  });

  const linkService: LinkService = {
    async start({ statusText, needsWakeLock }) {
      const isRunning = store.getState().statusText !== null;
      if (!isRunning && !lifecycle.isInForeground() && !permissions.isGranted('background')) {
        throw new Error('a foreground service cannot start from the background');
      }
      store.setState({ statusText, isWakeLockHeld: needsWakeLock });
    },
    stop: async () => store.setState({ statusText: null, isWakeLockHeld: false }),
    isPaused: () => store.getState().isPaused,
    setPaused: (isPaused) => store.setState({ isPaused }),
    onPausedChange: (listener) =>
      store.subscribe((state, previous) => {
        if (state.isPaused !== previous.isPaused) listener(state.isPaused);
      }),
    async requestAddTile() {
      const { addTileResult } = store.getState();
      if (addTileResult === 'added') store.setState({ isTileAdded: true });
      return addTileResult;
    },
  };

  return {
    ...linkService,
    store,
    tapTile: () => store.setState(({ isPaused }) => ({ isPaused: !isPaused })),
    setAddTileResult: (addTileResult: AddTileResult) => store.setState({ addTileResult }),
  };
}
