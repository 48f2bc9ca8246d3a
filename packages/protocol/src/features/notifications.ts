import { z } from 'zod';
import { defineContent, defineEvent, defineRequest } from '../definitions';
import { countCodePoints } from '../encoding';
import { KB } from '../limits';
import { packageNameSchema } from './control';

export const MAX_NOTIFICATION_COUNT = 1000;
export const MAX_CONVERSATION_LINE_COUNT = 6;
export const MAX_NOTIFICATION_ACTION_COUNT = 5;
export const NOTIFICATION_ICON_EDGE_PIXELS = 96;

// Lengths are in code points, each of which takes at most two UTF-16 units.
export const MAX_NOTIFICATION_LABEL_LENGTH = 100;
export const MAX_NOTIFICATION_TEXT_LENGTH = 2000;
export const MAX_REPLY_LENGTH = 2000;

/** The latest time that a `Date` can hold. */
const MAX_DATE_MS = 8.64e15;

const idSchema = z.string().min(1).max(64);
const labelSchema = z.string().max(2 * MAX_NOTIFICATION_LABEL_LENGTH);
const textSchema = z.string().max(2 * MAX_NOTIFICATION_TEXT_LENGTH);
const keyListSchema = z.array(idSchema).max(MAX_NOTIFICATION_COUNT);

const conversationLineSchema = z.object({
  /** Null for a line that the phone's user wrote. */
  sender: labelSchema.nullable(),
  text: textSchema,
  sentAt: z.number(),
});
export type ConversationLine = z.infer<typeof conversationLineSchema>;

const actionSchema = z.object({
  id: labelSchema,
  label: labelSchema,
  allowsReply: z.boolean(),
});
export type NotificationAction = z.infer<typeof actionSchema>;

const notificationSchema = z.object({
  key: idSchema,
  appPackage: packageNameSchema,
  appLabel: labelSchema,
  title: labelSchema,
  text: textSchema,
  postedAt: z.number().min(0).max(MAX_DATE_MS),
  dismissible: z.boolean(),
  actions: z.array(actionSchema).max(MAX_NOTIFICATION_ACTION_COUNT),
  /** Oldest first. Empty unless the notification is a conversation. */
  lines: z.array(conversationLineSchema).max(MAX_CONVERSATION_LINE_COUNT),
  /** The sender's picture or the large icon. A new picture has a new id. */
  imageId: idSchema.nullable(),
});
export type NotificationItem = z.infer<typeof notificationSchema>;

const notificationUpdateSchema = z.object({
  notification: notificationSchema,
  /** How to alert if the content is new to the computer. */
  alertMode: z.enum(['audible', 'silent', 'none']),
});
export type NotificationUpdate = z.infer<typeof notificationUpdateSchema>;
export type AlertMode = NotificationUpdate['alertMode'];

export const notificationsChanged = defineEvent({
  type: 'notifications.changed',
  feature: 'notifications',
  payload: z.object({
    updates: z.array(notificationUpdateSchema).max(MAX_NOTIFICATION_COUNT),
    removedKeys: keyListSchema,
    /** Set in the last event of a snapshot: every other key is gone. */
    activeKeys: keyListSchema.nullable(),
  }),
});
export type NotificationChange = z.infer<typeof notificationsChanged.payload>;

/** Access is granted, but Android has not bound the listener. A snapshot follows when it does. */
export const listenerDisconnected = defineEvent({
  type: 'notifications.listenerDisconnected',
  feature: 'notifications',
  payload: z.object({}),
});

export const dismissParamsSchema = z.object({ keys: keyListSchema });

export const dismissNotifications = defineRequest({
  type: 'notifications.dismiss',
  feature: 'notifications',
  // A repetition could dismiss newer content under the same key.
  isIdempotent: false,
  params: dismissParamsSchema,
  result: z.object({}),
});

export const runActionParamsSchema = z.object({
  key: idSchema,
  actionId: labelSchema,
  /** Null exactly when the action allows no reply. */
  replyText: z
    .string()
    .trim()
    .min(1)
    .max(2 * MAX_REPLY_LENGTH)
    .refine((text) => countCodePoints(text) <= MAX_REPLY_LENGTH)
    .nullable(),
});

export const runNotificationAction = defineRequest({
  type: 'notifications.runAction',
  feature: 'notifications',
  isIdempotent: false,
  params: runActionParamsSchema,
  result: z.object({}),
});

export const muteAppParamsSchema = z.object({
  appPackage: packageNameSchema,
  appLabel: labelSchema,
});

/** Excludes an app for every computer. Only the phone can include it again. */
export const muteApp = defineRequest({
  type: 'notifications.muteApp',
  feature: 'notifications',
  isIdempotent: false,
  params: muteAppParamsSchema,
  result: z.object({}),
});

export const notificationAppIcon = defineContent({
  type: 'notifications.appIcon',
  feature: 'notifications',
  params: z.object({ appPackage: packageNameSchema }),
  maxBytes: 128 * KB,
});

export const notificationImage = defineContent({
  type: 'notifications.image',
  feature: 'notifications',
  params: z.object({ imageId: idSchema }),
  maxBytes: 128 * KB,
});
