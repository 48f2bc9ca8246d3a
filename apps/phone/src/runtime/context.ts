import type { Logger, Peer, PhoneLink } from '@nearside/link';
import type { Transfers } from '@nearside/link/transfer';
import type { z } from 'zod';
import type { StoredValue } from '../db/stored-value';
import type { PhoneServices } from '../platform/services';
import type { Activity } from './activity';
import type { PermissionMonitor } from './permission-monitor';
import type { Settings } from './settings';

/** One paired computer, as features see it. */
export interface Computer {
  peer: Peer;
  transfers: Transfers;
}

/** What the runtime gives each feature. Features are created before the link starts. */
export interface FeatureContext {
  services: PhoneServices;
  logger: Logger;
  link: PhoneLink;
  settings: StoredValue<Settings>;
  permissions: PermissionMonitor;
  activity: Activity;
  /** Runs `listener` for each pairing, before its first session. */
  onComputer(listener: (computer: Computer) => void): void;
  /** Loads a document that Delete my data resets. */
  loadValue<Value extends object>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<StoredValue<Value>>;
  /**
   * Runs `listener` during Delete my data, after every pairing has ended. The runtime empties all
   * tables itself; a feature deletes its files and what it holds in memory.
   */
  onWipe(listener: () => void | Promise<void>): void;
  /** Runs `listener` when the runtime stops. */
  onStop(listener: () => void): void;
}
