import {
  runInBackground,
  type Logger,
  type PeerState,
  type PhoneLink,
  type Unsubscribe,
} from '@nearside/link';
import type { PhoneServices } from '../platform/services';

export function getStatusText(computers: PeerState[], isPaused: boolean): string {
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
  { linkService, lifecycle }: PhoneServices,
  logger: Logger,
): Unsubscribe {
  /** Null while the service is stopped, and undefined while its state is unknown. */
  let shownText: string | null | undefined;

  function update() {
    const computers = link.store.getState().peers.map((peer) => peer.store.getState());
    const statusText =
      computers.length > 0 ? getStatusText(computers, linkService.isPaused()) : null;
    if (statusText === shownText) return;
    shownText = statusText;
    const change = statusText === null ? linkService.stop() : linkService.start({ statusText });
    runInBackground(logger, 'linkService.update', change);
  }

  /** Android can refuse to start the service from the background, so each return tries again. */
  function restart() {
    shownText = undefined;
    update();
  }

  link.onPeer((peer) => peer.store.subscribe(update));
  const subscriptions = [
    link.store.subscribe(update),
    linkService.onPausedChange(update),
    lifecycle.onForegroundChange(restart),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
