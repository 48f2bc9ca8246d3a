import {
  runInBackground,
  type Logger,
  type PeerState,
  type PhoneLink,
  type Unsubscribe,
} from '@nearside/link';
import { shallow } from 'zustand/vanilla/shallow';
import type { LinkStatus } from '../platform/link-service';
import type { PhoneServices } from '../platform/services';

function getStatusText(computers: PeerState[], isPaused: boolean): string {
  if (isPaused) return 'Paused';
  const [first, ...others] = computers.filter((computer) => computer.route !== null);
  if (!first) return 'Offline';
  return others.length === 0
    ? `Connected to ${first.name}`
    : `Connected to ${others.length + 1} computers`;
}

/** Keeps the foreground service running, with a current status, while any pairing exists. */
export function syncLinkNotification(
  link: PhoneLink,
  { linkService, lifecycle, network }: PhoneServices,
  logger: Logger,
): Unsubscribe {
  /** Null while the service is stopped, and undefined while its state is unknown. */
  let shownStatus: LinkStatus | null | undefined;

  function getStatus(computers: PeerState[]): LinkStatus {
    const isPaused = linkService.isPaused();
    // A session needs its heartbeats also while paused, so that the computer shows Paused.
    const isConnected = computers.some((computer) => computer.route !== null);
    const isReconnecting = !isPaused && network.getState().type !== 'none';
    return {
      statusText: getStatusText(computers, isPaused),
      needsWakeLock: isConnected || isReconnecting,
    };
  }

  function update() {
    const computers = link.store.getState().peers.map((peer) => peer.store.getState());
    const status = computers.length > 0 ? getStatus(computers) : null;
    if (shallow(status, shownStatus)) return;
    shownStatus = status;
    const change = status === null ? linkService.stop() : linkService.start(status);
    runInBackground(logger, 'linkService.update', change);
  }

  /** Android can refuse to start the service from the background, so each return tries again. */
  function restart() {
    shownStatus = undefined;
    update();
  }

  link.onPeer((peer) => peer.store.subscribe(update));
  const subscriptions = [
    link.store.subscribe(update),
    linkService.onPausedChange(update),
    network.onChange(update),
    lifecycle.onForegroundChange(restart),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
