import { type Logger, runInBackground, type Scheduler, type Unsubscribe } from '@nearside/link';
import { LinkError, MINUTE_MS } from '@nearside/protocol';
import { getRemainingSendTime } from '@nearside/protocol/features/messages';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Phone } from '../../context';
import {
  isQueuedLocally,
  markUnconfirmed,
  type OutboxEntry,
  outboxEntrySchema,
} from './outbox-entry';

/** A sent text stays visible until the phone's own copy of it has had time to arrive. */
const SENT_RETENTION_MS = MINUTE_MS;

export type OutboxEntries = ReturnType<typeof openOutboxEntries>;

/** The outbox's state and timers. Every entry but a sent one is mirrored to an encrypted file. */
export function openOutboxEntries(phone: Phone, scheduler: Scheduler, logger: Logger) {
  const document = phone.openDocument('outbox', z.array(outboxEntrySchema), []);
  const store = createStore(() => ({ entries: document.get().map(markUnconfirmed) }));
  /** In the monotonic clock, so that setting the wall clock does not extend a text's wait. */
  const deadlines = new Map<string, number>();
  const timers = new Map<string, Unsubscribe>();

  const list = () => store.getState().entries;
  const find = (id: string) => list().find((entry) => entry.id === id);
  const getRemainingTime = (id: string) => (deadlines.get(id) ?? 0) - scheduler.getMonotonicTime();

  function saveEntries(entries: OutboxEntry[]): Promise<void> {
    store.setState({ entries });
    return document.set(entries.filter(({ status }) => status !== 'sent'));
  }

  function clearTimer(id: string) {
    timers.get(id)?.();
    timers.delete(id);
  }

  function resetTimer(entry: OutboxEntry) {
    const { id } = entry;
    const schedule = (delayMs: number, task: () => Promise<void>) =>
      timers.set(
        id,
        scheduler.schedule(delayMs, () => runInBackground(logger, 'outbox.save', task())),
      );
    clearTimer(id);
    if (entry.status === 'sent') schedule(SENT_RETENTION_MS, () => remove(id));
    if (isQueuedLocally(entry)) schedule(Math.max(0, getRemainingTime(id)), () => expire(id));
  }

  function trackEntry(entry: OutboxEntry, remainingMs: number) {
    deadlines.set(entry.id, scheduler.getMonotonicTime() + remainingMs);
    resetTimer(entry);
  }

  /** Does nothing when the entry has been removed. */
  async function update(id: string, getNextEntry: (entry: OutboxEntry) => OutboxEntry) {
    const entry = find(id);
    const nextEntry = entry && getNextEntry(entry);
    if (!nextEntry || nextEntry === entry) return;
    resetTimer(nextEntry);
    await saveEntries(list().map((other) => (other === entry ? nextEntry : other)));
  }

  function expire(id: string) {
    return update(id, (entry) => ({ ...entry, status: 'failed', error: 'text_expired' }));
  }

  function remove(id: string) {
    clearTimer(id);
    deadlines.delete(id);
    return saveEntries(list().filter((entry) => entry.id !== id));
  }

  for (const entry of list())
    trackEntry(entry, getRemainingSendTime(entry, scheduler.getWallTime()));
  phone.peer.onDispose(() => timers.forEach((cancelTimer) => cancelTimer()));

  return {
    store,
    list,
    find,
    getRemainingTime,
    update,
    expire,
    remove,
    /** Throws `not_found` for an entry that has been removed. */
    get(id: string): OutboxEntry {
      const entry = find(id);
      if (!entry) throw new LinkError('not_found', `outbox has no entry ${id}`);
      return entry;
    },
    /** When it rejects, the entry is not in the outbox and will not be sent. */
    async add(entry: OutboxEntry): Promise<void> {
      trackEntry(entry, entry.expiresAt - entry.createdAt);
      try {
        await saveEntries([...list(), entry]);
      } catch (error) {
        await remove(entry.id);
        throw error;
      }
    },
  };
}
