import { runInBackground, type Peer } from '@nearside/link';
import { createClipExchange, type ClipExchange, type ClipReport } from '@nearside/link/clipboard';
import { LinkError } from '@nearside/protocol';
import {
  autoSyncChanged,
  getClipByteCount,
  MAX_CLIP_IMAGE_BYTES,
  type AutoSyncState,
  type Clip,
} from '@nearside/protocol/features/clipboard';
import { v4 as createUuid } from 'uuid';
import { shallow } from 'zustand/vanilla/shallow';
import type { ActivityEntry } from '../../runtime/activity';
import type { FeatureContext } from '../../runtime/context';
import { startNotificationAction } from './notification-action';
import { loadTrackedClipboard } from './tracked-clipboard';

export async function createClipboardFeature(context: FeatureContext) {
  const { activity, logger, settings } = context;
  const { clipboard, files, scheduler } = context.services;
  const trackedClipboard = await loadTrackedClipboard(context);
  const exchanges = new Map<string, ClipExchange>();

  function getAutoSyncState(): AutoSyncState {
    const isEnabled = settings.store.getState().isClipboardAutoSyncEnabled;
    return { isEnabled, isActive: isEnabled && clipboard.hasFocus() };
  }

  /** The entry never holds the clip's content. */
  function saveEntry(peer: Peer, direction: ActivityEntry['direction'], report: ClipReport) {
    const { clip, error, isAutomatic } = report;
    const isActionableError = error === 'clipboard_too_large' || error === 'clipboard_unavailable';
    if (error && isAutomatic && !isActionableError) return;
    if (!exchanges.has(peer.pairingId)) return;
    const entry: ActivityEntry = {
      id: createUuid(),
      pairingId: peer.pairingId,
      kind: 'clipboard',
      direction,
      title: clip.type === 'text' ? 'Copied text' : 'Copied image',
      status: error ? 'failed' : 'done',
      error,
      bytes: getClipByteCount(clip),
      route: peer.store.getState().route ?? undefined,
      createdAt: scheduler.getWallTime(),
    };
    runInBackground(logger, 'clipboard.saveEntry', activity.save(entry));
  }

  function startAutoSync(peer: Peer, exchange: ClipExchange) {
    let reportedState: AutoSyncState | undefined;
    function synchronize() {
      const state = getAutoSyncState();
      if (!shallow(state, reportedState)) peer.send(autoSyncChanged, state);
      reportedState = state;
      runInBackground(logger, 'clipboard.sync', exchange.syncLatestCopy());
    }
    const unsubscribes = [clipboard.onChange(synchronize), settings.store.subscribe(synchronize)];
    synchronize();
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  context.onComputer(({ peer, transfers }) => {
    const exchange = createClipExchange({
      peer,
      content: transfers.content,
      scheduler,
      clipboard: trackedClipboard,
      isAutoSyncActive: () => getAutoSyncState().isActive,
      onSent: (report) => saveEntry(peer, 'toPc', report),
      onReceived: (report) => saveEntry(peer, 'toPhone', report),
    });
    exchanges.set(peer.pairingId, exchange);
    peer.onDispose(() => void exchanges.delete(peer.pairingId));
    peer.runWhileAvailable('clipboard', () => startAutoSync(peer, exchange));
  });

  async function sendClip(pairingId: string, clip: Clip): Promise<void> {
    const exchange = exchanges.get(pairingId);
    if (!exchange) throw new LinkError('pairing_revoked', `unknown pairing id ${pairingId}`);
    await exchange.sendClip(clip);
  }

  startNotificationAction(context, sendClip);

  return {
    sendClip,
    sendClipboard: async (pairingId: string) => sendClip(pairingId, await clipboard.read()),

    /** Sends a shared image. `mime` is one of `CLIP_IMAGE_MIME_TYPES`. */
    async sendImageFile(pairingId: string, uri: string, mime: string): Promise<void> {
      const source = await files.retainSource(uri);
      try {
        if (source.size > MAX_CLIP_IMAGE_BYTES) {
          throw new LinkError('clipboard_too_large', `the image has ${source.size} bytes`);
        }
        const bytes = await files.read(source.uri, 0, source.size);
        await sendClip(pairingId, { type: 'image', mime, bytes });
      } finally {
        await files.releaseSource(source.uri);
      }
    },
  };
}
