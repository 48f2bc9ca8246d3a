import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DesktopContext, Phone } from '../../context';
import type { AddressBookStore } from '../contacts/contact-sync';
import { alertIncomingCalls } from './call-alerts';
import { createCallControls } from './call-controls';
import { syncCalls } from './call-sync';
import { createLineView, createRecentCallViews, listUnseenMissedCalls } from './views';

/** One phone's calls, with the views that the UI observes. */
export function createPhoneCalls(
  context: DesktopContext,
  { peer, openDocument }: Phone,
  addressBooks: AddressBookStore,
) {
  const sync = syncCalls(context, peer);
  const controls = createCallControls(context.services.handsFree, peer, sync);
  const seenIds = openDocument('seen-missed-calls', z.array(z.string()), []);
  const getAddressBook = () => addressBooks.getState().addressBook;
  alertIncomingCalls(context, { pairingId: peer.pairingId, sync, controls, addressBooks });

  function getRecentView() {
    const { recentCalls } = sync.getState();
    return {
      /** Null until the phone has sent its call log. */
      calls: recentCalls && createRecentCallViews(recentCalls, getAddressBook()),
      missedCount: listUnseenMissedCalls(recentCalls ?? [], seenIds.get()).length,
    };
  }

  const getLineView = () => createLineView(sync.getState(), getAddressBook());
  const line = createStore(getLineView);
  const recent = createStore(getRecentView);

  sync.subscribe(({ recentCalls }, previous) => {
    line.setState(getLineView());
    if (recentCalls !== previous.recentCalls) recent.setState(getRecentView());
  });
  addressBooks.subscribe(() => {
    line.setState(getLineView());
    recent.setState(getRecentView());
  });

  return {
    line,
    recent,
    controls,
    async markMissedCallsSeen(): Promise<void> {
      const { recentCalls } = sync.getState();
      if (!recentCalls) return;
      await seenIds.set(listUnseenMissedCalls(recentCalls, []).map(({ id }) => id));
      recent.setState(getRecentView());
    },
  };
}
