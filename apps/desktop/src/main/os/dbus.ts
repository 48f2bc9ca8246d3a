import { once, type EventEmitter } from 'node:events';
import type { MessageBus, MessageLike } from '@jellybrick/dbus-next';

/**
 * Loads the D-Bus library and connects. `bus` is `session`, `system` or a bus address. The caller
 * calls `disconnect`.
 */
export async function connectToBus(bus: string): Promise<MessageBus> {
  const { sessionBus, systemBus } = await import('@jellybrick/dbus-next');
  const connection =
    bus === 'system' ? systemBus() : sessionBus(bus === 'session' ? {} : { busAddress: bus });
  // An `error` event without a listener would end the process.
  onBusError(connection, () => {});
  await once(connection, 'connect');
  return connection;
}

/** Runs `listener` when the connection fails. The library's types omit this event. */
export function onBusError(bus: MessageBus, listener: () => void): void {
  (bus as EventEmitter).on('error', listener);
}

/** Calls a method without introspection, and returns the values of its reply. */
export async function callMethod(bus: MessageBus, message: MessageLike): Promise<unknown[]> {
  const { Message } = await import('@jellybrick/dbus-next');
  return (await bus.call(new Message(message)))?.body ?? [];
}
