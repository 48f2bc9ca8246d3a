import { getRunningEmulators } from '@nearside/dev/emulators';
import { systemScheduler, type RelayRoom } from '@nearside/link';
import { createFirebaseBackend } from '@nearside/link/firebase';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

export function createTestBackend({
  config = getRunningEmulators(),
  scheduler = systemScheduler,
  logger = { log() {} },
} = {}) {
  return createFirebaseBackend(config, { scheduler, logger });
}

/** Records what `room` delivers, and closes it when the test ends. */
export function observeRoom(room: RelayRoom) {
  const observed = { ...room, messages: [] as unknown[], closeCount: 0 };
  room.listen({
    onMessage: (message) => observed.messages.push(message),
    onClose: () => observed.closeCount++,
  });
  onTestFinished(room.close);
  return observed;
}

type ProxyMode = 'forward' | 'reset' | 'silent';

/** Puts a loopback TCP proxy in front of one emulator, to simulate an outage. */
export async function startEmulatorProxy(name: 'firestore' | 'functions') {
  const config = getRunningEmulators();
  const target = new URL(`http://${config.emulators[name]}`);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  const server = createServer((client) => {
    sockets.add(client.on('error', () => {}));
    if (mode === 'reset') client.destroy();
    if (mode !== 'forward') return;
    const upstream = connect(Number(target.port), target.hostname);
    sockets.add(upstream.on('error', () => {}));
    client.pipe(upstream).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function setMode(value: ProxyMode) {
    mode = value;
    if (mode !== 'forward') sockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(() => {
    setMode('reset');
    server.close();
  });
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { config: { ...config, emulators: { ...config.emulators, [name]: host } }, setMode };
}
