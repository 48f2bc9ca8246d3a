import { createSerialQueue, type Logger, runInBackground } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import { type BusAddresses, type LinuxSession, openLinuxSession } from './linux-session';
import type { HandsFree, HandsFreeState } from './types';

/** Follows BlueZ, PipeWire's telephony service and oFono while it has at least one observer. */
export function createLinuxHandsFree(addresses: BusAddresses, logger: Logger): HandsFree {
  const listeners = new Set<(state: HandsFreeState) => void>();
  const enqueueRead = createSerialQueue();
  // Both services refuse a command while another one is in progress.
  const enqueueCommand = createSerialQueue();
  let session: LinuxSession | null = null;
  let isRefreshQueued = false;

  async function refreshState() {
    isRefreshQueued = false;
    if (listeners.size === 0) {
      session?.close();
      session = null;
      return;
    }
    session ??= await openLinuxSession(addresses, queueRefresh);
    const state = await session.readState();
    listeners.forEach((listener) => listener(state));
  }

  function queueRefresh() {
    if (isRefreshQueued) return;
    isRefreshQueued = true;
    runInBackground(logger, 'handsFree.refresh', enqueueRead(refreshState));
  }

  return {
    observe(listener) {
      listeners.add(listener);
      queueRefresh();
      return () => {
        listeners.delete(listener);
        queueRefresh();
      };
    },
    runCommand: (gatewayId, command) =>
      enqueueCommand(async () => {
        if (!session) throw new Error('the hands-free state is not observed');
        await session.runCommand(gatewayId, command);
      }).catch((cause: unknown) => {
        throw new LinkError('call_control_failed', `command ${command.type} failed`, { cause });
      }),
  };
}
