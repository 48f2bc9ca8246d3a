import { runInBackground, type Peer, type ReadonlyStore } from '@nearside/link';
import {
  getUrlHost,
  MAX_PENDING_LINK_COUNT,
  offerLink,
  parseWebUrl,
} from '@nearside/protocol/features/links';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { ActivityEntry } from '../../runtime/activity';
import type { FeatureContext } from '../../runtime/context';

export interface PendingLink {
  /** Also the id of its notice and of its Activity entry. */
  id: string;
  pairingId: string;
  senderName: string;
  url: string;
}

/** Sends links, and holds each received one until the user opens or dismisses it. */
export function createLinksFeature(context: FeatureContext) {
  const { activity, logger } = context;
  const { browser, lifecycle, notifier, scheduler } = context.services;
  /** Newest first. */
  const store = createStore(() => ({ links: [] as PendingLink[] }));

  async function saveEntry(peer: Peer, direction: ActivityEntry['direction'], url: string) {
    const id = createUuid();
    await activity.save({
      id,
      pairingId: peer.pairingId,
      kind: 'link',
      direction,
      title: url,
      status: 'done',
      actions: ['open'],
      createdAt: scheduler.getWallTime(),
    });
    return id;
  }

  function dismissLink(id: string) {
    store.setState(({ links }) => ({ links: links.filter((link) => link.id !== id) }));
    runInBackground(logger, 'link.dismiss', notifier.dismiss(id));
  }

  async function openLink(id: string, url: string) {
    await browser.openUrl(url);
    dismissLink(id);
  }

  async function receiveLink(peer: Peer, url: string) {
    const id = await saveEntry(peer, 'toPhone', url);
    const senderName = peer.store.getState().name;
    const link = { id, pairingId: peer.pairingId, senderName, url };
    store.setState(({ links }) => ({ links: [link, ...links] }));
    store
      .getState()
      .links.filter(
        (other, index) => index >= MAX_PENDING_LINK_COUNT || (index > 0 && other.url === url),
      )
      .forEach((other) => dismissLink(other.id));
    if (lifecycle.isInForeground()) return;
    const notice = { id, title: `Open ${getUrlHost(url)}`, body: `From ${senderName} · ${url}` };
    runInBackground(logger, 'link.announce', notifier.show(notice));
  }

  context.onComputer(({ peer }) => {
    peer.handle(offerLink, async ({ url }) => {
      await receiveLink(peer, parseWebUrl(url));
      return null;
    });
    peer.onDispose(() => {
      // A notice outlives the process and `store`, so Activity also names the ones to dismiss.
      const entries = activity.store.getState().entries.filter(({ kind }) => kind === 'link');
      for (const { id, pairingId } of [...store.getState().links, ...entries]) {
        if (pairingId === peer.pairingId) dismissLink(id);
      }
    });
  });

  activity.setActionHandler('link', ({ id, title }) => openLink(id, title));
  context.onStop(
    notifier.onTap((id) => {
      const entry = activity.store.getState().entries.find((candidate) => candidate.id === id);
      if (entry?.kind === 'link') runInBackground(logger, 'link.open', openLink(id, entry.title));
    }),
  );

  return {
    pendingLinks: store as ReadonlyStore<{ links: PendingLink[] }>,
    openLink,
    dismissLink,
    async sendLink(peer: Peer, address: string): Promise<void> {
      const url = parseWebUrl(address);
      await peer.request(offerLink, { url });
      await saveEntry(peer, 'toPc', url);
    },
  };
}
