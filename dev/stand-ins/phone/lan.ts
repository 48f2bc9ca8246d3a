import type { HttpRequest, HttpResponse, LanClient, Socket } from '@nearside/link';
import type { NetworkStandIn } from './network';

type SocketEventType = 'open' | 'close' | 'error' | 'message';
type SocketListener = (event: { data: unknown }) => void;

/** The path to one address. Like TCP, it holds traffic back while packets are dropped. */
function openPath(network: NetworkStandIn, url: string, onCut: () => void) {
  const address = new URL(url).hostname;
  const pendingActions: (() => void)[] = [];
  let isClosed = false;

  function close() {
    isClosed = true;
    unsubscribe();
  }

  function update() {
    if (isClosed) return;
    const access = network.getLanAccess(address);
    if (access === 'open') pendingActions.splice(0).forEach((action) => action());
    if (access !== 'refused') return;
    close();
    onCut();
  }

  const unsubscribe = network.store.subscribe(update);
  queueMicrotask(update);

  return {
    close,
    transmit(action: () => void) {
      pendingActions.push(action);
      if (network.getLanAccess(address) === 'open') update();
    },
  };
}

function openSocket(lan: LanClient, network: NetworkStandIn, url: string): Socket {
  const listeners: { type: SocketEventType; listener: SocketListener }[] = [];
  let realSocket: Socket | undefined;
  let isClosed = false;

  function dispatch(type: SocketEventType, data?: unknown) {
    if (isClosed) return;
    isClosed = type === 'close';
    listeners.filter((entry) => entry.type === type).forEach(({ listener }) => listener({ data }));
  }

  const path = openPath(network, url, () => {
    realSocket?.close();
    dispatch('error');
    dispatch('close');
  });

  const socket: Socket = {
    binaryType: 'arraybuffer',
    send: (data) => path.transmit(() => realSocket?.send(data)),
    close() {
      if (realSocket) return path.transmit(() => realSocket?.close());
      path.close();
      queueMicrotask(() => dispatch('close'));
    },
    addEventListener: (type: SocketEventType, listener: SocketListener) =>
      void listeners.push({ type, listener }),
  };

  path.transmit(() => {
    realSocket = lan.openSocket(url);
    realSocket.binaryType = 'arraybuffer';
    realSocket.addEventListener('open', () => path.transmit(() => dispatch('open')));
    realSocket.addEventListener('error', () => path.transmit(() => dispatch('error')));
    realSocket.addEventListener('message', ({ data }) =>
      path.transmit(() => dispatch('message', data)),
    );
    realSocket.addEventListener('close', () =>
      path.transmit(() => {
        path.close();
        dispatch('close');
      }),
    );
  });
  return socket;
}

async function post(
  lan: LanClient,
  network: NetworkStandIn,
  request: HttpRequest,
): Promise<HttpResponse> {
  request.signal.throwIfAborted();
  const controller = new AbortController();
  const abort = () => controller.abort();
  const path = openPath(network, request.url, abort);
  request.signal.addEventListener('abort', abort);
  try {
    return await new Promise((resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(new Error('network request failed')),
      );
      path.transmit(() => {
        lan.post({ ...request, signal: controller.signal }).then(
          (response) => path.transmit(() => resolve(response)),
          (error: unknown) => path.transmit(() => reject(error)),
        );
      });
    });
  } finally {
    request.signal.removeEventListener('abort', abort);
    path.close();
  }
}

/** Real sockets and requests, which `network` lets through, holds back or cuts. */
export function createLanStandIn(lan: LanClient, network: NetworkStandIn): LanClient {
  return {
    openSocket: (url) => openSocket(lan, network, url),
    post: (request) => post(lan, network, request),
  };
}
