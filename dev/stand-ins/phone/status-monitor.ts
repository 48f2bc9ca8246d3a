import type { StatusMonitor } from '@nearside/phone/src/platform/status-monitor';
import type { Battery } from '@nearside/protocol/features/status';
import { createSignal } from '../signal';
import type { StandInContext } from './context';
import { createPersistentStore } from './persistent-store';

export function createStatusMonitorStandIn({ environment, doNotDisturb }: StandInContext) {
  const store = createPersistentStore(environment.stateStorage, 'battery', {
    percent: 82,
    isCharging: false,
    isPresent: true,
  });
  const changed = createSignal();
  store.subscribe(() => changed.emit());
  doNotDisturb.store.subscribe(() => changed.emit());

  const statusMonitor: StatusMonitor = {
    async readStatus() {
      const { isPresent, ...battery } = store.getState();
      return { battery: isPresent ? battery : null, isDoNotDisturbOn: doNotDisturb.isOn() };
    },
    onChange: changed.subscribe,
  };

  return {
    ...statusMonitor,
    store,
    setBattery: (battery: Partial<Battery>) => store.setState(battery),
    removeBattery: () => store.setState({ isPresent: false }),
  };
}
