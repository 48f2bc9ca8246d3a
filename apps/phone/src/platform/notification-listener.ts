import type { Unsubscribe } from '@nearside/link';
import type { Content } from '@nearside/link/transfer';
import type { ConversationLine } from '@nearside/protocol/features/notifications';

export interface PostedAction {
  label: string;
  /** `other`: the action needs input that is not free text, such as a choice. */
  input: 'none' | 'text' | 'other';
  /** Known from Android 12; false before. */
  startsActivity: boolean;
}

export interface PostedNotification {
  /** Opaque, at most 64 characters, and the same for every update of one notification. */
  key: string;
  groupKey: string;
  appPackage: string;
  appLabel: string;
  title: string;
  text: string;
  /** The wall time of the latest update. */
  postedAt: number;
  /** One of Android's `Notification.CATEGORY_*` values. */
  category: string | null;
  /** From 0 (none) to 4 (high), as Android's `NotificationManager.IMPORTANCE_*`. */
  importance: number;
  isClearable: boolean;
  isOngoing: boolean;
  isForegroundService: boolean;
  isGroupSummary: boolean;
  isLocalOnly: boolean;
  isOnlyAlertOnce: boolean;
  /** Oldest first. */
  lines: ConversationLine[];
  actions: PostedAction[];
  imageId: string | null;
}

export interface NotificationShade {
  /** Those of other apps, in no particular order. */
  notifications: PostedNotification[];
  isDoNotDisturbOn: boolean;
}

/** `locked`: the action is allowed only on an unlocked phone. */
export type ActionResult = 'sent' | 'gone' | 'locked';

export interface NotificationListener {
  /** Resolves to null while Android has not bound the listener, as without notification access. */
  readShade(): Promise<NotificationShade | null>;
  /** Reports each post and removal, and when the listener is bound or unbound. */
  onChange(listener: () => void): Unsubscribe;
  /** `onChange` reports the removals afterwards. */
  dismiss(keys: string[]): Promise<void>;
  runAction(key: string, actionIndex: number, replyText: string | null): Promise<ActionResult>;
  /** Resolves to null when no active notification has `imageId`. */
  readImage(imageId: string): Promise<Content | null>;
}
