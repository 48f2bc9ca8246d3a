import type { Socket } from 'node:net';
import type { Scheduler, Unsubscribe } from '@nearside/link';
import { KB, SECOND_MS } from '@nearside/protocol';
import type { WebSocket } from 'ws';

export const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_UNAUTHENTICATED_COUNT = 128;
const MAX_UNAUTHENTICATED_BYTES = 32 * KB;

interface PendingConnection {
  address: string | undefined;
  cancelTimeout: Unsubscribe;
  stopByteLimit?: Unsubscribe;
}

/** Bounds the time, count and memory of connections that have not authenticated. */
export interface ConnectionGuard {
  add(connection: Socket): void;
  /** Stops reading `socket` after `MAX_UNAUTHENTICATED_BYTES`, until it authenticates. */
  limitBytes(connection: Socket, socket: WebSocket): void;
  release(connection: Socket): void;
}

export function createConnectionGuard(scheduler: Scheduler): ConnectionGuard {
  /** Oldest first. */
  const pendingConnections = new Map<Socket, PendingConnection>();

  function release(connection: Socket) {
    const pending = pendingConnections.get(connection);
    pendingConnections.delete(connection);
    pending?.cancelTimeout();
    pending?.stopByteLimit?.();
  }

  /**
   * Closes the oldest connection of the address that has the most. A new connection is never
   * refused, so a flood displaces only itself and a phone can always start its handshake.
   */
  function evictConnection() {
    const connectionsByAddress = new Map<string | undefined, Socket[]>();
    for (const [connection, { address }] of pendingConnections) {
      const connections = connectionsByAddress.get(address) ?? [];
      connections.push(connection);
      connectionsByAddress.set(address, connections);
    }
    const [largestGroup] = [...connectionsByAddress.values()].sort(
      (first, second) => second.length - first.length,
    );
    const oldest = largestGroup?.[0];
    if (!oldest) return;
    oldest.destroy();
    release(oldest);
  }

  return {
    add(connection) {
      if (pendingConnections.size >= MAX_UNAUTHENTICATED_COUNT) evictConnection();
      pendingConnections.set(connection, {
        address: connection.remoteAddress,
        cancelTimeout: scheduler.schedule(AUTHENTICATION_TIMEOUT_MS, () => connection.destroy()),
      });
      connection.once('close', () => release(connection));
    },
    limitBytes(connection, socket) {
      const pending = pendingConnections.get(connection);
      if (!pending) return;
      const pauseAtLimit = () => {
        const isOverLimit = connection.bytesRead > MAX_UNAUTHENTICATED_BYTES;
        if (isOverLimit && pendingConnections.has(connection)) socket.pause();
      };
      connection.on('data', pauseAtLimit);
      pending.stopByteLimit = () => {
        connection.off('data', pauseAtLimit);
        socket.resume();
      };
    },
    release,
  };
}
