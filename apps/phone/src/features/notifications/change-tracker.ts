import { KB } from '@nearside/protocol';
import type {
  AlertMode,
  NotificationChange,
  NotificationUpdate,
} from '@nearside/protocol/features/notifications';
import type { PostedNotification } from '../../platform/notification-listener';
import { createNotificationItem } from './notification-item';

/** In UTF-16 units of JSON. At three bytes each, a batch and its keys fit in one frame. */
const MAX_BATCH_LENGTH = 150 * KB;

type GetAlertMode = (notification: PostedNotification, isUpdate: boolean) => AlertMode;

/** Remembers what one computer holds, and derives the events that bring it up to date. */
export function createChangeTracker() {
  /** The JSON of each sent notification without its time. Null before the snapshot. */
  let sentContents: Map<string, string> | null = null;

  return {
    /** Makes the next result a snapshot. */
    reset() {
      sentContents = null;
    },

    /** Returns no event when nothing that the computer shows has changed. */
    takeChanges(
      notifications: PostedNotification[],
      getAlertMode: GetAlertMode,
    ): NotificationChange[] {
      const previousContents = sentContents;
      const contents = new Map<string, string>();
      const changes: NotificationChange[] = [];
      let updates: NotificationUpdate[] = [];
      let batchLength = 0;

      for (const posted of notifications) {
        const notification = createNotificationItem(posted);
        const content = JSON.stringify({ ...notification, postedAt: 0 });
        const previousContent = previousContents?.get(posted.key);
        contents.set(posted.key, content);
        if (content === previousContent) continue;

        if (batchLength + content.length > MAX_BATCH_LENGTH) {
          changes.push({ updates, removedKeys: [], activeKeys: null });
          updates = [];
          batchLength = 0;
        }
        updates.push({
          notification,
          alertMode: getAlertMode(posted, previousContent !== undefined),
        });
        batchLength += content.length;
      }

      const removedKeys = [...(previousContents?.keys() ?? [])].filter((key) => !contents.has(key));
      const activeKeys = previousContents ? null : [...contents.keys()];
      if (updates.length > 0 || removedKeys.length > 0 || activeKeys) {
        changes.push({ updates, removedKeys, activeKeys });
      }
      sentContents = contents;
      return changes;
    },
  };
}
