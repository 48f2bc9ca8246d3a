import type { Unsubscribe } from '@nearside/link';
import type { DeviceStatus } from '@nearside/protocol/features/status';

/** The battery and Do Not Disturb. Neither needs a permission. */
export interface StatusMonitor {
  readStatus(): Promise<Omit<DeviceStatus, 'networkType'>>;
  onChange(listener: () => void): Unsubscribe;
}
