import { NearsideStatus } from '../../../modules/nearside-status';
import type { StatusMonitor } from '../status-monitor';
import { toUnsubscribe } from './subscription';

export function createStatusMonitor(): StatusMonitor {
  return {
    async readStatus() {
      const { batteryPercent, isPluggedIn, isDoNotDisturbOn } = await NearsideStatus.readStatus();
      return {
        battery:
          batteryPercent === null ? null : { percent: batteryPercent, isCharging: isPluggedIn },
        isDoNotDisturbOn,
      };
    },
    onChange: (listener) => toUnsubscribe(NearsideStatus.addListener('onChange', listener)),
  };
}
