import { randomUUID } from 'node:crypto';
import { runInBackground } from '@nearside/link';
import { LinkError } from '@nearside/protocol';
import {
  getUrlHost,
  MAX_PENDING_LINK_COUNT,
  offerLink,
  parseWebUrl,
} from '@nearside/protocol/features/links';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext, Phone } from '../../context';

const pendingLinksSchema = z.array(z.object({ id: z.string(), url: z.string() }));
type PendingLinks = z.infer<typeof pendingLinksSchema>;

/** Holds one phone's links, newest first, until the user opens or dismisses them. */
function createLinkInbox({ alerts, logger, services }: DesktopContext, phone: Phone) {
  const { peer } = phone;
  const document = phone.openDocument('links', pendingLinksSchema, []);
  const store = createStore(() => ({ links: document.get() }));
  const alertKey = `link-${peer.pairingId}`;

  function saveLinks(links: PendingLinks): Promise<void> {
    store.setState({ links });
    return document.set(links);
  }

  function dismissLink(id: string): Promise<void> {
    const { links } = store.getState();
    // The alert shows the newest link.
    if (links[0]?.id === id) alerts.close(alertKey);
    return saveLinks(links.filter((link) => link.id !== id));
  }

  async function openLink(id: string): Promise<void> {
    const link = store.getState().links.find((candidate) => candidate.id === id);
    if (!link) throw new LinkError('not_found', `no pending link has the id ${id}`);
    await services.shell.openUrl(link.url).catch((cause: unknown) => {
      throw new LinkError('no_browser', 'shell.openUrl failed', { cause });
    });
    await dismissLink(id);
  }

  peer.handle(offerLink, async (params) => {
    const id = randomUUID();
    const url = parseWebUrl(params.url);
    const otherLinks = store.getState().links.filter((link) => link.url !== url);
    await saveLinks([{ id, url }, ...otherLinks].slice(0, MAX_PENDING_LINK_COUNT));
    alerts.show({
      category: 'device',
      key: alertKey,
      title: `Link from ${peer.store.getState().name}`,
      body: `${getUrlHost(url)}\n${url}`,
      path: `/?phone=${peer.pairingId}`,
      actions: [{ label: 'Open', run: () => runInBackground(logger, 'link.open', openLink(id)) }],
    });
    return null;
  });
  peer.onDispose(() => alerts.close(alertKey));

  return { peer, store, openLink, dismissLink };
}

export function createLinksFeature(context: DesktopContext) {
  const inboxes = context.attach((phone) => createLinkInbox(context, phone));
  const linkProcedure = phoneProcedure.input(z.object({ id: z.string() }));

  return router({
    observe: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(inboxes.get(input.pairingId).store, signal, ({ links }) => links),
    ),
    open: linkProcedure.mutation(({ input }) => inboxes.get(input.pairingId).openLink(input.id)),
    dismiss: linkProcedure.mutation(({ input }) =>
      inboxes.get(input.pairingId).dismissLink(input.id),
    ),
    /** Resolves when the phone offers the link to its user. */
    send: phoneProcedure.input(z.object({ address: z.string() })).mutation(async ({ input }) => {
      const url = parseWebUrl(input.address);
      await inboxes.get(input.pairingId).peer.request(offerLink, { url });
      return { url };
    }),
  });
}
