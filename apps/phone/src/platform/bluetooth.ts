import type { Unsubscribe } from '@nearside/link';

export interface BluetoothState {
  isEnabled: boolean;
  /** The name under which other devices list this phone. */
  name: string | null;
  /** In upper case, as `AA:BB:CC:DD:EE:FF`. */
  bondedAddresses: string[];
  /** The devices that are connected over the hands-free profile. */
  handsFreeAddresses: string[];
}

export interface Bluetooth {
  /** Needs the `bluetooth` permission, which is `unavailable` on a phone without an adapter. */
  getState(): Promise<BluetoothState>;
  onChange(listener: () => void): Unsubscribe;
}
