import { runInBackground, type Peer } from '@nearside/link';
import { getErrorCode, getErrorText, getFeatureRefusal, LinkError } from '@nearside/protocol';
import { setClipboard, type Clip } from '@nearside/protocol/features/clipboard';
import type { FeatureContext } from '../../runtime/context';

function isClipboardEnabled(peer: Peer): boolean {
  const { profile } = peer.store.getState();
  return profile !== null && getFeatureRefusal(profile, 'clipboard') === null;
}

/** Offers "Send clipboard" on the link notification. A tap sends to every connected computer. */
export function startNotificationAction(
  context: FeatureContext,
  sendClip: (pairingId: string, clip: Clip) => Promise<void>,
): void {
  const { link, logger } = context;
  const { clipboard, clipboardAction } = context.services;
  const listEnabledPeers = () => link.store.getState().peers.filter(isClipboardEnabled);
  let isVisible: boolean | undefined;

  function updateVisibility() {
    const hasEnabledPeer = listEnabledPeers().length > 0;
    if (hasEnabledPeer === isVisible) return;
    isVisible = hasEnabledPeer;
    runInBackground(logger, 'clipboard.setActionVisible', clipboardAction.setVisible(isVisible));
  }

  async function sendToConnectedPeers(): Promise<string> {
    const clip = await clipboard.read().finally(() => clipboardAction.releaseFocus());
    const peers = listEnabledPeers().filter((peer) => peer.getRefusal(setClipboard) === null);
    if (peers.length === 0) throw new LinkError('offline', 'no connected computer accepts clips');
    const results = await Promise.allSettled(
      peers.map(async (peer) => {
        await sendClip(peer.pairingId, clip);
        return peer.store.getState().name;
      }),
    );
    const names = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    const [firstResult] = results;
    if (names.length === 0 && firstResult?.status === 'rejected') throw firstResult.reason;
    return `Copied to ${names.join(', ')}`;
  }

  async function handleTap() {
    const text = await sendToConnectedPeers().catch((error) => getErrorText(getErrorCode(error)));
    clipboardAction.showResult(text);
  }

  context.onComputer(({ peer }) => peer.onDispose(peer.store.subscribe(updateVisibility)));
  context.onStop(link.store.subscribe(updateVisibility));
  context.onStop(
    clipboardAction.onTap(() => runInBackground(logger, 'clipboard.action', handleTap())),
  );
}
