import type { FirebaseConfig } from '@nearside/link/firebase/config';
import type { Endpoint } from '@nearside/protocol';
import type { PhoneOptions } from '../stand-ins/phone/context';

export const CONFIG_PATH = '/dev/config';
export const COMPUTER_PATH = '/dev/computer';
export const LAN_PROXY_PATH = '/dev/lan';
export const HANDS_FREE_PATH = '/dev/hands-free';

export interface PreviewConfig {
  /** Null without the emulators. */
  firebase: FirebaseConfig | null;
  hasSampleData: boolean;
  phoneOptions: PhoneOptions;
}

/** What a phone in the same room learns about the computer. */
export interface ComputerReport {
  /** The code on the computer's screen. */
  qrCode: string | null;
  /** The mDNS announcements. */
  endpoints: Endpoint[];
}
