import type { Unsubscribe } from '@nearside/link';

export interface NetworkState {
  type: 'wifi' | 'cellular' | 'ethernet' | 'other' | 'none';
  isMetered: boolean;
}

export interface Network {
  getState(): NetworkState;
  /** Also reports a change of network or address that leaves the state equal. */
  onChange(listener: () => void): Unsubscribe;
}
