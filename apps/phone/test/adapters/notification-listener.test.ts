import { NearsideNotifications } from '../../modules/nearside-notifications';
import { createNotificationListener } from '../../src/platform/android/notification-listener';

jest.mock('../../modules/nearside-notifications', () => ({
  NearsideNotifications: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

test('changes are reported until the subscription ends', () => {
  const listener = jest.fn();
  const unsubscribe = createNotificationListener().onChange(listener);

  NearsideNotifications.emit('onChange');
  unsubscribe();
  NearsideNotifications.emit('onChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an image is labelled as a PNG', async () => {
  const bytes = Uint8Array.of(1);
  jest.mocked(NearsideNotifications.readImage).mockResolvedValue(bytes);

  expect(await createNotificationListener().readImage('id')).toEqual({ bytes, mime: 'image/png' });
});
