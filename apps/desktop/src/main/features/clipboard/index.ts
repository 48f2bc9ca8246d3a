import { runInBackground, type Peer } from '@nearside/link';
import { createClipExchange, type ClipExchange, type ClipReport } from '@nearside/link/clipboard';
import { getErrorText, getFeatureRefusal, LinkError } from '@nearside/protocol';
import {
  autoSyncChanged,
  setClipboard,
  type AutoSyncState,
} from '@nearside/protocol/features/clipboard';
import { createStore } from 'zustand/vanilla';
import { observeStore } from '../../api/observe';
import { phoneProcedure, procedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';
import { createClipboardTracker } from './clipboard-tracker';

export function createClipboardFeature(context: DesktopContext) {
  const { alerts, logger, scheduler, services } = context;
  const autoSyncPeers = new Set<Peer>();
  const tracker = createClipboardTracker(context, () =>
    phones.list().forEach(({ exchange }) => startSync(exchange)),
  );

  function startSync(exchange: ClipExchange) {
    runInBackground(logger, 'clipboard.sync', exchange.syncLatestCopy());
  }

  /** The watcher outlives sessions, so that a copy made while offline has a known age. */
  function updateWatcher(peer: Peer, isAutoSyncEnabled: boolean) {
    const { profile } = peer.store.getState();
    const isAllowed = profile !== null && getFeatureRefusal(profile, 'clipboard') === null;
    if (isAutoSyncEnabled && isAllowed) autoSyncPeers.add(peer);
    else autoSyncPeers.delete(peer);
    tracker.setWatching(autoSyncPeers.size > 0);
  }

  /** An alert never holds the clip's content. */
  function showAlert(peer: Peer, title: string, body: string) {
    const key = `clipboard-${peer.pairingId}`;
    alerts.show({ category: 'device', key, title, body, isSilent: true });
  }

  function reportSent(peer: Peer, { isAutomatic, error }: ClipReport) {
    if (!isAutomatic || error !== 'clipboard_too_large') return;
    showAlert(peer, `Not copied to ${peer.store.getState().name}`, getErrorText(error));
  }

  function reportReceived(peer: Peer, { isAutomatic, clip }: ClipReport) {
    if (isAutomatic) return;
    const subject = clip.type === 'text' ? 'Text' : 'Image';
    showAlert(peer, `${subject} copied from ${peer.store.getState().name}`, 'Ready to paste');
  }

  const phones = context.attach(({ peer, transfers }) => {
    const autoSync = createStore<AutoSyncState>(() => ({ isEnabled: false, isActive: false }));
    const exchange = createClipExchange({
      peer,
      content: transfers.content,
      scheduler,
      clipboard: tracker,
      isAutoSyncActive: () => autoSync.getState().isActive,
      onSent: (report) => reportSent(peer, report),
      onReceived: (report) => reportReceived(peer, report),
    });

    peer.subscribe(autoSyncChanged, (state) => {
      autoSync.setState(state);
      updateWatcher(peer, state.isEnabled);
      startSync(exchange);
    });
    peer.runWhileAvailable('clipboard', () => () => autoSync.setState({ isActive: false }));
    const unsubscribe = peer.store.subscribe(() =>
      updateWatcher(peer, autoSync.getState().isEnabled),
    );
    peer.onDispose(() => {
      unsubscribe();
      updateWatcher(peer, false);
    });
    return { peer, exchange, autoSync };
  });

  return router({
    isAvailable: procedure.query(() => services.clipboard.isAvailable()),
    observeAutoSync: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(phones.get(input.pairingId).autoSync, signal),
    ),
    /** Resolves when this computer's clip is on the phone's clipboard. */
    send: phoneProcedure.mutation(async ({ input }) => {
      const { peer, exchange } = phones.get(input.pairingId);
      const refusal = peer.getRefusal(setClipboard);
      if (refusal) throw new LinkError(refusal);
      const clip = await tracker.read();
      await exchange.sendClip(clip);
      return { type: clip.type };
    }),
  });
}
