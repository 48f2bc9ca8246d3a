import { type DeviceStatus, statusChanged } from '@nearside/protocol/features/status';
import { createStore } from 'zustand/vanilla';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';
import { createLowBatteryAlert } from './low-battery-alert';

interface StatusState {
  /** Null while the phone is offline or paused. */
  status: DeviceStatus | null;
}

export function createStatusFeature(context: DesktopContext) {
  const stores = context.attach((phone) => {
    const { peer } = phone;
    const store = createStore<StatusState>(() => ({ status: null }));
    peer.subscribe(statusChanged, (status) => store.setState({ status }));
    peer.subscribe(statusChanged, createLowBatteryAlert(phone, context.alerts));
    peer.runWhileAvailable(null, () => () => store.setState({ status: null }));
    return store;
  });

  return router({
    get: phoneProcedure.query(({ input }) => stores.get(input.pairingId).getState().status),
    observe: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(stores.get(input.pairingId), signal),
    ),
  });
}
