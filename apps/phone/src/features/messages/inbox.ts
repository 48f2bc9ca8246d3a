import { createSerialQueue, runInBackground, type Unsubscribe } from '@nearside/link';
import { RECENT_MESSAGE_COUNT, type Thread } from '@nearside/protocol/features/messages';
import type { FeatureContext } from '../../runtime/context';
import { coalesceCalls } from '../coalesce-calls';
import { diffInbox, type InboxChange, type InboxSnapshot } from './inbox-diff';
import { compareThreads, listParticipants } from './threads';

/** Android reports one message as a burst of changes. */
const CHANGE_DELAY_MS = 100;

type ChangeListener = (change: InboxChange, isDoNotDisturbOn: boolean) => void;

/** The phone's threads. They are observed, and cached in memory, while there is a listener. */
export interface Inbox {
  /** Newest first. */
  listThreads(): Promise<Thread[]>;
  subscribe(listener: ChangeListener): Unsubscribe;
}

export function createInbox({ services, logger }: FeatureContext): Inbox {
  const { smsStore, smsRadio, device, scheduler } = services;
  const listeners = new Set<ChangeListener>();
  const enqueue = createSerialQueue();
  let snapshot: InboxSnapshot | null = null;
  let stopObserving: Unsubscribe | null = null;

  async function readSnapshot(): Promise<InboxSnapshot> {
    // Messages are read first, so that each one's thread is in the list.
    const recentMessages = await smsStore.listMessages({
      threadIds: null,
      maxCreatedAt: null,
      limit: RECENT_MESSAGE_COUNT,
    });
    const [storedThreads, sims] = await Promise.all([smsStore.listThreads(), smsRadio.listSims()]);
    const ownNumbers = sims.flatMap(({ number }) => number ?? []);
    const region = device.getRegion();
    const threads = storedThreads
      .map((thread) => ({
        ...thread,
        addresses: listParticipants(thread.addresses, ownNumbers, region),
      }))
      .sort(compareThreads);
    return { threads, recentMessages };
  }

  async function refreshSnapshot(): Promise<InboxSnapshot> {
    const [next, isDoNotDisturbOn] = await Promise.all([
      readSnapshot(),
      smsStore.isDoNotDisturbOn(),
    ]);
    const change = snapshot && diffInbox(snapshot, next);
    snapshot = listeners.size > 0 ? next : null;
    if (change) listeners.forEach((listener) => listener(change, isDoNotDisturbOn));
    return next;
  }

  const refreshInBackground = () =>
    runInBackground(logger, 'messages.refresh', enqueue(refreshSnapshot));
  const changes = coalesceCalls(scheduler, CHANGE_DELAY_MS, refreshInBackground);

  return {
    listThreads: () => enqueue(async () => (snapshot ?? (await refreshSnapshot())).threads),
    subscribe(listener) {
      listeners.add(listener);
      if (!stopObserving) {
        stopObserving = smsStore.onChange(changes.trigger);
        refreshInBackground();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stopObserving?.();
        changes.cancel();
        stopObserving = null;
        snapshot = null;
      };
    },
  };
}
