import {
  createSerialQueue,
  type Logger,
  runInBackground,
  type Scheduler,
  type Unsubscribe,
} from '@nearside/link';
import { LinkError, MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { getRemainingSendTime } from '@nearside/protocol/features/messages';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Phone } from '../../context';
import {
  assertDiscardable,
  assertResendable,
  isQueuedLocally,
  markUnconfirmed,
  type OutboxEntry,
  outboxEntrySchema,
} from './outbox-entry';

/** A sent text stays visible until the phone's own copy of it has had time to arrive. */
const SENT_RETENTION_MS = MINUTE_MS;

const EXPIRY_RETRY_DELAY_MS = 5 * SECOND_MS;

export type OutboxEntries = ReturnType<typeof openOutboxEntries>;

type EntryChange = (entry: OutboxEntry) => OutboxEntry;

/**
 * The outbox's state and timers. Every entry but a sent one is mirrored to an encrypted file. What
 * this computer decides is shown only once it is stored, or a restart could send a text that the
 * user saw fail.
 */
export function openOutboxEntries(phone: Phone, scheduler: Scheduler, logger: Logger) {
  const document = phone.openDocument('outbox', z.array(outboxEntrySchema), []);
  const store = createStore(() => ({ entries: document.get().map(markUnconfirmed) }));
  /** In the monotonic clock, so that setting the wall clock does not extend a text's wait. */
  const deadlines = new Map<string, number>();
  const timers = new Map<string, Unsubscribe>();
  const enqueue = createSerialQueue();
  let isDisposed = false;

  const list = () => store.getState().entries;
  const listWithout = (id: string | undefined) => list().filter((entry) => entry.id !== id);
  const find = (id: string) => list().find((entry) => entry.id === id);
  const getRemainingTime = (id: string) => (deadlines.get(id) ?? 0) - scheduler.getMonotonicTime();
  const saveEntries = (entries: OutboxEntry[]) =>
    document.set(entries.filter(({ status }) => status !== 'sent'));

  function get(id: string): OutboxEntry {
    const entry = find(id);
    if (!entry) throw new LinkError('not_found', `outbox has no entry ${id}`);
    return entry;
  }

  function clearTimer(id: string) {
    timers.get(id)?.();
    timers.delete(id);
  }

  function startTimer(id: string, delayMs: number, task: () => Promise<unknown>) {
    clearTimer(id);
    if (isDisposed) return;
    const runTask = () => runInBackground(logger, 'outbox.save', task());
    timers.set(id, scheduler.schedule(Math.max(0, delayMs), runTask));
  }

  function resetTimer(entry: OutboxEntry) {
    const { id } = entry;
    clearTimer(id);
    if (entry.status === 'sent')
      startTimer(id, SENT_RETENTION_MS, () => enqueue(async () => forgetEntry(id)));
    if (isQueuedLocally(entry)) startTimer(id, getRemainingTime(id), () => expire(id));
  }

  function trackEntry(entry: OutboxEntry, remainingMs: number) {
    deadlines.set(entry.id, scheduler.getMonotonicTime() + remainingMs);
    resetTimer(entry);
  }

  function forgetEntry(id: string) {
    clearTimer(id);
    deadlines.delete(id);
    store.setState({ entries: listWithout(id) });
  }

  /** Resolves to false when the entry is gone, or `change` returns it as it is. */
  function changeEntry(
    id: string,
    change: EntryChange,
    save: (entries: OutboxEntry[]) => void | Promise<void>,
  ): Promise<boolean> {
    return enqueue(async () => {
      const entry = find(id);
      const nextEntry = entry && change(entry);
      if (!nextEntry || nextEntry === entry) return false;
      const entries = list().map((other) => (other === entry ? nextEntry : other));
      await save(entries);
      resetTimer(nextEntry);
      store.setState({ entries });
      return true;
    });
  }

  async function expire(id: string) {
    const markExpired: EntryChange = (entry) =>
      isQueuedLocally(entry) ? { ...entry, status: 'failed', error: 'text_expired' } : entry;
    try {
      await changeEntry(id, markExpired, saveEntries);
    } catch (error) {
      startTimer(id, EXPIRY_RETRY_DELAY_MS, () => expire(id));
      throw error;
    }
  }

  for (const entry of list())
    trackEntry(entry, getRemainingSendTime(entry, scheduler.getWallTime()));
  phone.peer.onDispose(() => {
    isDisposed = true;
    timers.forEach((cancelTimer) => cancelTimer());
    // Waits for the queued changes.
    return enqueue(async () => {});
  });

  return {
    store,
    list,
    get,
    getRemainingTime,
    expire,

    /** Applies a decision of this computer. When it rejects, the entry is unchanged. */
    commit: (id: string, change: EntryChange) => changeEntry(id, change, saveEntries),

    /** Applies what the phone can be asked again after a restart, without waiting for the disk. */
    update: (id: string, change: EntryChange) =>
      changeEntry(id, change, (entries) =>
        runInBackground(logger, 'outbox.save', saveEntries(entries)),
      ),

    /** When it rejects, the outbox is unchanged. `replacedId` names a failed or unconfirmed entry. */
    add: (entry: OutboxEntry, replacedId?: string) =>
      enqueue(async () => {
        if (replacedId) assertResendable(get(replacedId));
        await saveEntries([...listWithout(replacedId), entry]);
        if (replacedId) forgetEntry(replacedId);
        trackEntry(entry, entry.expiresAt - entry.createdAt);
        store.setState({ entries: [...list(), entry] });
      }),

    /** Cancels a text that waits on this computer, or forgets one that is no longer in progress. */
    discard: (id: string) =>
      enqueue(async () => {
        assertDiscardable(get(id));
        await saveEntries(listWithout(id));
        forgetEntry(id);
      }),
  };
}
