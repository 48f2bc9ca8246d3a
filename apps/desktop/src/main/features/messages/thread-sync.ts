import type { Peer, ReadonlyStore } from '@nearside/link';
import { type ErrorCode, getErrorCode } from '@nearside/protocol';
import {
  getMessagingSetup,
  listThreads,
  MAX_THREAD_PAGE_SIZE,
  type MessagingSetup,
  type Thread,
  type ThreadCursor,
  threadsChanged,
} from '@nearside/protocol/features/messages';
import { createStore } from 'zustand/vanilla';
import { onFeatureRevoked } from '../on-feature-revoked';

/** Fills the window, and is quick for the phone to seal. */
const FIRST_PAGE_SIZE = 30;

export interface SyncedThread extends Thread {
  /** Increases whenever the thread's messages may have changed. */
  revision: number;
}

export interface ThreadSyncState {
  threads: ReadonlyMap<string, SyncedThread>;
  /** True once the last page has arrived. */
  isComplete: boolean;
  error: ErrorCode | null;
  setup: MessagingSetup;
}

export interface ThreadSync {
  readonly store: ReadonlyStore<ThreadSyncState>;
  reload(): Promise<void>;
  /** The phone does not report a change of SIM, so the composer asks when it opens. */
  refreshSetup(): Promise<void>;
}

/** Mirrors the phone's threads in memory. They outlast a session, but not the phone's consent. */
export function syncThreads(peer: Peer): ThreadSync {
  const store = createStore<ThreadSyncState>(() => ({
    threads: new Map(),
    isComplete: false,
    error: null,
    setup: { sims: [], defaultSmsPackage: null },
  }));
  let controller = new AbortController();
  let revision = 0;
  /** Threads reported since the reload began. A page never overwrites an event, which is newer. */
  let reportedIds = new Set<string>();

  function applyChange(changedThreads: Thread[], removedIds: string[]) {
    const threads = new Map(store.getState().threads);
    revision += 1;
    for (const thread of changedThreads) {
      threads.set(thread.id, { ...thread, revision });
      reportedIds.add(thread.id);
    }
    for (const id of removedIds) {
      threads.delete(id);
      reportedIds.add(id);
    }
    store.setState({ threads });
  }

  const isUnreported = (id: string) => !reportedIds.has(id);

  /** Loads the page after `after`, and every later one. */
  async function loadThreads(after: ThreadCursor | null, signal: AbortSignal): Promise<void> {
    const limit = after ? MAX_THREAD_PAGE_SIZE : FIRST_PAGE_SIZE;
    const { threads, hasMore } = await peer.request(listThreads, { after, limit }, { signal });
    applyChange(
      threads.filter(({ id }) => isUnreported(id)),
      [],
    );
    const last = threads.at(-1);
    if (hasMore && last) return loadThreads({ id: last.id, lastAt: last.lastAt }, signal);
    applyChange([], [...store.getState().threads.keys()].filter(isUnreported));
    store.setState({ isComplete: true });
  }

  async function loadSetup(signal: AbortSignal) {
    store.setState({ setup: await peer.request(getMessagingSetup, {}, { signal }) });
  }

  async function reload() {
    controller.abort();
    controller = new AbortController();
    reportedIds = new Set();
    const { signal } = controller;
    store.setState({ error: null });
    try {
      await Promise.all([loadThreads(null, signal), loadSetup(signal)]);
    } catch (error) {
      if (!signal.aborted) store.setState({ error: getErrorCode(error) });
    }
  }

  peer.subscribe(threadsChanged, ({ threads, removedIds }) => applyChange(threads, removedIds));
  peer.runWhileAvailable('messages', () => {
    void reload();
    return () => controller.abort();
  });
  onFeatureRevoked(peer, 'messages', () => store.setState(store.getInitialState(), true));
  return { store, reload, refreshSetup: () => loadSetup(controller.signal) };
}
