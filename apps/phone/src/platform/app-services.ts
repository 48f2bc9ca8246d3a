import type { Camera } from './camera';
import type { Haptics } from './haptics';
import type { PhoneServices } from './services';

/** The runtime's services, and those that only screens use. */
export interface AppServices extends PhoneServices {
  camera: Camera;
  haptics: Haptics;
}
