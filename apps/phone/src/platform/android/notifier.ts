import { createSerialQueue } from '@nearside/link';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { Notifier } from '../notifier';
import { toUnsubscribe } from './subscription';

const CHANNEL_ID = 'requests';

export function createNotifier(): Notifier {
  // Keeps a dismissal from overtaking the notice that it refers to.
  const enqueue = createSerialQueue();

  // Without a handler, expo-notifications drops a notice that arrives while the app is visible.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    show: ({ id, title, body }) =>
      enqueue(async () => {
        await setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Requests from your computer',
          importance: AndroidImportance.HIGH,
        });
        await scheduleNotificationAsync({
          identifier: id,
          content: { title, body },
          trigger: { channelId: CHANNEL_ID },
        });
      }),
    dismiss: (id) => enqueue(() => dismissNotificationAsync(id)),
    onTap: (listener) =>
      toUnsubscribe(
        addNotificationResponseReceivedListener(({ notification }) =>
          listener(notification.request.identifier),
        ),
      ),
  };
}
