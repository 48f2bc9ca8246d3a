import { NearsideRinger } from '../../modules/nearside-ringer';
import { createRinger } from '../../src/platform/android/ringer';

jest.mock('../../modules/nearside-ringer', () => ({
  NearsideRinger: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

test('start passes the notification’s title before its body', async () => {
  await createRinger().start({ title: 'Title', body: 'Body' });

  expect(NearsideRinger.start).toHaveBeenCalledWith('Title', 'Body');
});

test('a listener receives stop requests until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createRinger().onStopRequest(listener);

  NearsideRinger.emit('onStopRequest');
  unsubscribe();
  NearsideRinger.emit('onStopRequest');

  expect(listener).toHaveBeenCalledTimes(1);
});
