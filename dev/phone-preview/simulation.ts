import type { PhoneRuntime } from '@nearside/phone/src/runtime/create-runtime';
import type { Clock } from '../stand-ins/clock';
import type { SimulatedPhone } from '../stand-ins/phone';

/** What the panel and the Playwright tests control. */
export interface Simulation {
  phone: SimulatedPhone;
  runtime: PhoneRuntime;
  clock: Clock;
  /** Pairs without the screens, once the computer allows it. */
  pairWithQrCode(qrCode: string): Promise<string>;
  /** Erases the app and the simulated device, then reloads the page. */
  reset(): Promise<void>;
}

declare global {
  interface Window {
    simulation: Promise<Simulation>;
  }
}
