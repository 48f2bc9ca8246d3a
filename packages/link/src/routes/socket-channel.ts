import {
  formatEndpoint,
  KB,
  LINK_SOCKET_PATH,
  LinkError,
  MAX_ENVELOPE_LENGTH,
  parseJson,
  type Endpoint,
} from '@nearside/protocol';
import type { Channel, ChannelListener } from '../ports/channel';
import type { LanClient, Socket } from '../ports/lan';

const MAX_MESSAGE_LENGTH = MAX_ENVELOPE_LENGTH + KB;

/** Carries one envelope per text message on an open WebSocket. */
export function createSocketChannel(socket: Socket): Channel {
  let listener: ChannelListener | null = null;
  let isClosed = false;
  const undelivered: ((listener: ChannelListener) => void)[] = [];

  function deliver(notify: (listener: ChannelListener) => void) {
    if (listener) notify(listener);
    else undelivered.push(notify);
  }

  function handleClose() {
    if (isClosed) return;
    isClosed = true;
    deliver(({ onClose }) => onClose());
  }

  socket.addEventListener('close', handleClose);
  socket.addEventListener('error', handleClose);
  socket.addEventListener('message', ({ data }) => {
    if (isClosed || typeof data !== 'string' || data.length > MAX_MESSAGE_LENGTH) return;
    deliver(({ onMessage }) => onMessage(parseJson(data)));
  });

  return {
    route: 'lan',
    listen(nextListener) {
      listener = nextListener;
      undelivered.splice(0).forEach(deliver);
    },
    send(event) {
      if (!isClosed) socket.send(JSON.stringify(event));
    },
    release() {
      // A socket stores nothing.
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      socket.close();
    },
  };
}

/** Rejects with `unreachable`. `signal` has no effect once the socket is open. */
export function openSocketChannel(
  lan: LanClient,
  endpoint: Endpoint,
  signal: AbortSignal,
): Promise<Channel> {
  return new Promise((resolve, reject) => {
    const socket = lan.openSocket(`ws://${formatEndpoint(endpoint)}${LINK_SOCKET_PATH}`);
    const fail = () => reject(new LinkError('unreachable', 'the link socket did not open'));
    const abort = () => {
      fail();
      socket.close();
    };
    signal.addEventListener('abort', abort);
    socket.addEventListener('error', fail);
    socket.addEventListener('close', fail);
    socket.addEventListener('open', () => {
      signal.removeEventListener('abort', abort);
      // React Native can report a socket as open after it was closed while connecting.
      if (signal.aborted) abort();
      else resolve(createSocketChannel(socket));
    });
  });
}
