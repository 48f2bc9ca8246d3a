import * as Notifications from 'expo-notifications';
import { createNotifier } from '../../src/platform/android/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const NOTICE = { id: 'offer-1', title: 'Incoming file', body: 'report.pdf' };

afterEach(() => jest.clearAllMocks());

test('a notice is posted under its id on a high-importance channel', async () => {
  await createNotifier().show(NOTICE);

  const [channelId, channel] = native.setNotificationChannelAsync.mock.lastCall!;
  expect(channel.importance).toBe(Notifications.AndroidImportance.HIGH);
  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'offer-1',
    content: { title: 'Incoming file', body: 'report.pdf' },
    trigger: { channelId },
  });
});

test('an immediate dismissal runs after the notice is posted', async () => {
  const notifier = createNotifier();

  await Promise.all([notifier.show(NOTICE), notifier.dismiss(NOTICE.id)]);

  expect(native.dismissNotificationAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    native.scheduleNotificationAsync.mock.invocationCallOrder[0]!,
  );
});

test('a tap reports the id of its notice', () => {
  const listener = jest.fn();
  createNotifier().onTap(listener);
  const [emitResponse] = native.addNotificationResponseReceivedListener.mock.lastCall!;

  emitResponse({ notification: { request: { identifier: 'offer-1' } } } as never);

  expect(listener).toHaveBeenCalledWith('offer-1');
});
