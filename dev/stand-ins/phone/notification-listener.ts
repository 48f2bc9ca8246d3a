import type {
  NotificationListener,
  PostedAction,
  PostedNotification,
} from '@nearside/phone/src/platform/notification-listener';
import { createStore } from 'zustand/vanilla';
import type { Raster } from '../images/raster';
import { createSignal } from '../signal';
import type { StandInContext } from './context';

export const TEST_APP = { appPackage: 'org.example.test', appLabel: 'Test app' };

export interface NewAction extends Partial<PostedAction> {
  label: string;
  /** The app has cancelled the action's PendingIntent. */
  isCancelled?: boolean;
  needsUnlock?: boolean;
}

export interface NewNotification extends Partial<Omit<PostedNotification, 'actions' | 'imageId'>> {
  actions?: NewAction[];
  image?: { id: string; draw(): Raster };
}

interface StoredNotification extends PostedNotification, Pick<NewNotification, 'image'> {
  actions: (PostedAction & NewAction)[];
}

/** An action as the posting app received it. */
interface ReceivedAction {
  key: string;
  label: string;
  replyText: string | null;
}

const DEFAULT_FIELDS = {
  ...TEST_APP,
  title: '',
  text: '',
  category: null,
  importance: 3,
  isOngoing: false,
  isForegroundService: false,
  isGroupSummary: false,
  isLocalOnly: false,
  isOnlyAlertOnce: false,
  lines: [],
};

export function createNotificationListenerStandIn(context: StandInContext) {
  const { permissions, scheduler, lifecycle, doNotDisturb, environment } = context;
  const shade = new Map<string, StoredNotification>();
  const store = createStore(() => ({
    isBindable: true,
    receivedActions: [] as ReceivedAction[],
    /** Changes with the shade, which is not copied for each update of a burst. */
    revision: 0,
  }));
  const changed = createSignal();
  let nextKeyIndex = 1;

  const isBound = () => store.getState().isBindable && permissions.isGranted('notificationAccess');
  store.subscribe(() => changed.emit());
  permissions.store.subscribe(() => changed.emit());
  const reportChange = () => store.setState(({ revision }) => ({ revision: revision + 1 }));

  /** Posts as an app does: the same key replaces a notification. Returns the key. */
  function post({ key = `notification-${nextKeyIndex++}`, ...fields }: NewNotification): string {
    shade.set(key, {
      ...DEFAULT_FIELDS,
      groupKey: key,
      postedAt: scheduler.getWallTime(),
      isClearable: !fields.isOngoing,
      ...fields,
      key,
      actions: (fields.actions ?? []).map((action) => ({
        input: 'none',
        startsActivity: false,
        ...action,
      })),
      imageId: fields.image?.id ?? null,
    });
    reportChange();
    return key;
  }

  /** Removes a notification as its app or a swipe on the phone does. */
  function remove(key: string) {
    if (shade.delete(key)) reportChange();
  }

  /** As most apps do, a conversation shows the reply, and any other action ends the notification. */
  function respondAsApp(notification: StoredNotification, replyText: string | null) {
    if (replyText === null || notification.lines.length === 0) return remove(notification.key);
    const now = scheduler.getWallTime();
    const lines = [...notification.lines, { sender: null, text: replyText, sentAt: now }];
    post({ ...notification, lines, postedAt: now });
  }

  const listener: NotificationListener = {
    readShade: async () =>
      isBound()
        ? { notifications: [...shade.values()], isDoNotDisturbOn: doNotDisturb.isOn() }
        : null,
    onChange: changed.subscribe,
    async dismiss(keys) {
      if (isBound()) keys.filter((key) => !shade.get(key)?.isOngoing).forEach(remove);
    },
    async runAction(key, actionIndex, replyText) {
      const notification = shade.get(key);
      const action = notification?.actions[actionIndex];
      if (!isBound() || !notification || !action || action.isCancelled) return 'gone';
      if (action.needsUnlock && !lifecycle.store.getState().isScreenOn) return 'locked';
      store.setState(({ receivedActions }) => ({
        receivedActions: [...receivedActions, { key, label: action.label, replyText }],
      }));
      respondAsApp(notification, replyText);
      return 'sent';
    },
    async readImage(imageId) {
      const image = [...shade.values()].find((stored) => stored.imageId === imageId)?.image;
      if (!image) return null;
      return { bytes: await environment.imageCodec.encodeJpeg(image.draw()), mime: 'image/jpeg' };
    },
  };

  return {
    ...listener,
    store,
    post,
    remove,
    listPosted: (): PostedNotification[] => [...shade.values()],
    listReceivedActions: () => store.getState().receivedActions,
    /** False simulates Android leaving the listener unbound although access is granted. */
    setBindable: (isBindable: boolean) => store.setState({ isBindable }),
  };
}
