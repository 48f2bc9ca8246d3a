import type { Unsubscribe } from '@nearside/link';
import type { PermissionId } from '@nearside/protocol';

/** `blocked`: Android no longer shows its prompt. `unavailable`: the phone lacks the hardware. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  getStatus(permission: PermissionId): Promise<PermissionStatus>;
  /** Shows the system prompt, or opens the settings page where Android has no prompt to show. */
  request(permission: PermissionId): Promise<void>;
  /** Opens App info, which holds blocked permissions and "Allow restricted settings". */
  openAppSettings(): Promise<void>;
  /** Reports changes that can happen while the app is in the background. */
  onChange(listener: () => void): Unsubscribe;
}
