import type { Peer } from '@nearside/link';
import type { FeatureId } from '@nearside/protocol';
import type { SharedItem } from '../../platform/share-intake';
import type { PhoneRuntime } from '../../runtime/create-runtime';
import type { IconName } from '../ui';

/** One thing that the user can do with shared items. It is a row of the share sheet. */
export interface ShareTarget {
  feature: FeatureId;
  icon: IconName;
  title: string;
  subtitle: string;
  /** Keeps the row usable while the computer is offline, for a target that queues its work. */
  isUsableOffline?: boolean;
  canHandle(items: SharedItem[]): boolean;
  /** Resolves to the confirmation that the user sees. A rejection keeps the sheet open. */
  send(items: SharedItem[], context: { runtime: PhoneRuntime; peer: Peer }): Promise<string>;
}
