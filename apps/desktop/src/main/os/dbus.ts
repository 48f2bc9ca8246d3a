import type { MessageBus } from '@jellybrick/dbus-next';

/**
 * Loads the D-Bus library and connects. `bus` is `session`, `system` or a bus address. The caller
 * listens for the `error` event, which reports a lost connection, and calls `disconnect`.
 */
export async function connectToBus(bus: string): Promise<MessageBus> {
  const { sessionBus, systemBus } = await import('@jellybrick/dbus-next');
  const connection =
    bus === 'system' ? systemBus() : sessionBus(bus === 'session' ? {} : { busAddress: bus });
  await new Promise((resolve, reject) => {
    connection.once('connect', resolve);
    connection.on('error', reject);
  });
  return connection;
}
