import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Socket } from 'node:net';
import { setImmediate as yieldToIo } from 'node:timers/promises';
import type { Role } from '@nearside/protocol';

/** Loopback delivers within one turn of the event loop; the others cover closing and connecting. */
const IDLE_TURN_COUNT = 3;

export type SocketMonitor = ReturnType<typeof monitorSockets>;

/** Tracks this process's TCP sockets. The phone owns the clients, and the desktop those it accepts. */
export function monitorSockets(canAccept: () => boolean) {
  const owners = new Map<Socket, Role>();

  function addSocket(socket: Socket, owner: Role) {
    owners.set(socket, owner);
    socket.once('close', () => owners.delete(socket));
  }

  const addClient = ({ socket }) => addSocket(socket, 'phone');
  function addAccepted({ socket }) {
    addSocket(socket, 'desktop');
    if (!canAccept()) socket.destroy();
  }
  subscribe('net.client.socket', addClient);
  subscribe('net.server.socket', addAccepted);

  function describeActivity(): string {
    let description = '';
    for (const { bytesRead, bytesWritten, readyState } of owners.keys()) {
      description += `${bytesRead},${bytesWritten},${readyState};`;
    }
    return description;
  }

  function destroySockets(role: Role) {
    for (const [socket, owner] of owners) if (owner === role) socket.destroy();
  }

  return {
    destroySockets,
    countSockets: () => owners.size,
    /** Resolves once no socket changes any more. */
    async waitUntilIdle() {
      let activity = describeActivity();
      for (let turnCount = 0; turnCount < IDLE_TURN_COUNT; turnCount++) {
        await yieldToIo();
        const previousActivity = activity;
        activity = describeActivity();
        if (activity !== previousActivity) turnCount = -1;
      }
    },
    stop() {
      unsubscribe('net.client.socket', addClient);
      unsubscribe('net.server.socket', addAccepted);
      owners.forEach((_owner, socket) => socket.destroy());
    },
  };
}
