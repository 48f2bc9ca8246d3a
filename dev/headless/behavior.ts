import type { PhoneRuntime } from '@nearside/phone/src/runtime/create-runtime';
import type { SimulatedPhone } from '../stand-ins/phone';

export interface HeadlessContext {
  phone: SimulatedPhone;
  /** The phone's data directory, `DIR/phone`. */
  directory: string;
}

/** Connects a stand-in to files, or answers in place of the phone's user. */
export interface HeadlessBehavior {
  beforeStart?(context: HeadlessContext): void | Promise<void>;
  afterStart?(context: HeadlessContext & { runtime: PhoneRuntime }): void | Promise<void>;
}
