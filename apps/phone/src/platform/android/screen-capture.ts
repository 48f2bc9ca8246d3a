import type { Socket } from '@nearside/link';
import { encodeUtf8 } from '@nearside/protocol';
import { NearsideScreen } from '../../../modules/nearside-screen';
import type { ScreenCapture } from '../screen-capture';
import { toUnsubscribe } from './subscription';

type SocketListener = (event: { data: unknown }) => void;

/** React Native's WebSocket would encode every frame as base64 in JavaScript. */
function openSocket(url: string): Socket {
  const listeners: { type: string; listener: SocketListener }[] = [];
  const socketId = NearsideScreen.openSocket(url);
  const subscription = NearsideScreen.addListener('onSocketEvent', (event) => {
    if (event.socketId !== socketId) return;
    if (event.type === 'close') subscription.remove();
    for (const { type, listener } of listeners) {
      if (type === event.type) listener({ data: event.data?.buffer });
    }
  });

  return {
    binaryType: 'arraybuffer',
    send: (data) =>
      NearsideScreen.sendBytes(socketId, typeof data === 'string' ? encodeUtf8(data) : data),
    close: () => NearsideScreen.closeSocket(socketId),
    addEventListener: (type: string, listener: SocketListener) =>
      void listeners.push({ type, listener }),
  };
}

export function createScreenCapture(): ScreenCapture {
  return {
    start: ({ bitrate, notificationTitle, shouldLeaveApp }) =>
      NearsideScreen.start(bitrate, notificationTitle, shouldLeaveApp),
    stop: () => NearsideScreen.stop(),
    setBitrate: (bitrate) => NearsideScreen.setBitrate(bitrate),
    requestKeyFrame: () => NearsideScreen.requestKeyFrame(),
    onFrame: (listener) => toUnsubscribe(NearsideScreen.addListener('onFrame', listener)),
    onDisplayChange: (listener) =>
      toUnsubscribe(NearsideScreen.addListener('onDisplayChange', listener)),
    onEnd: (listener) =>
      toUnsubscribe(NearsideScreen.addListener('onEnd', ({ end }) => listener(end))),
    openSocket,
  };
}
