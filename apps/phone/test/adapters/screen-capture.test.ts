import { NearsideScreen } from '../../modules/nearside-screen';
import { createScreenCapture } from '../../src/platform/android/screen-capture';

jest.mock('../../modules/nearside-screen', () => ({
  NearsideScreen: jest.requireActual('./native-module-mock').createNativeModuleMock(),
}));

const SOCKET_ID = 7;

function openSocket() {
  jest.mocked(NearsideScreen.openSocket).mockReturnValue(SOCKET_ID);
  return createScreenCapture().openSocket('ws://192.0.2.1:4000/video/1');
}

afterEach(() => NearsideScreen.removeAllListeners('onSocketEvent'));

it('reports why the capture ended', () => {
  const listener = jest.fn();
  createScreenCapture().onEnd(listener);

  NearsideScreen.emit('onEnd', { end: 'locked' });

  expect(listener).toHaveBeenCalledWith('locked');
});

it('delivers a socket only its own messages', () => {
  const messages = [];
  openSocket().addEventListener('message', ({ data }) => messages.push([...new Uint8Array(data)]));

  NearsideScreen.emit('onSocketEvent', {
    socketId: SOCKET_ID + 1,
    type: 'message',
    data: Uint8Array.of(1),
  });
  NearsideScreen.emit('onSocketEvent', {
    socketId: SOCKET_ID,
    type: 'message',
    data: Uint8Array.of(2),
  });

  expect(messages).toEqual([[2]]);
});

it('stops listening when the socket has closed', () => {
  openSocket();

  NearsideScreen.emit('onSocketEvent', { socketId: SOCKET_ID, type: 'close', data: null });

  expect(NearsideScreen.listenerCount('onSocketEvent')).toBe(0);
});

it('passes the capture options in the order of the native parameters', async () => {
  const options = { bitrate: 8_000_000, notificationTitle: 'Sharing', shouldLeaveApp: true };

  await createScreenCapture().start(options);

  expect(NearsideScreen.start).toHaveBeenCalledWith(8_000_000, 'Sharing', true);
});

it('sends bytes to the socket that it opened', () => {
  const bytes = Uint8Array.of(1, 2);

  openSocket().send(bytes);

  expect(NearsideScreen.sendBytes).toHaveBeenCalledWith(SOCKET_ID, bytes);
});

it('closes the socket that it opened', () => {
  openSocket().close();

  expect(NearsideScreen.closeSocket).toHaveBeenCalledWith(SOCKET_ID);
});
