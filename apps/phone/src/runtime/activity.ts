import type { ReadonlyStore, Route } from '@nearside/link';
import type { ErrorCode } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { Database } from '../platform/database';

export const MAX_ACTIVITY_ENTRY_COUNT = 500;

export type ActivityKind = 'text' | 'call' | 'photo' | 'file' | 'clipboard' | 'link';

export type ActivityStatus =
  // Texts
  | 'queued'
  | 'sending'
  | 'sent'
  | 'unconfirmed'
  // Transfers
  | 'transferring'
  | 'done'
  | 'declined'
  | 'expired'
  | 'cancelled'
  // Calls
  | 'ringing'
  | 'active'
  | 'ended'
  | 'rejected'
  | 'missed'
  | 'failed';

export type ActivityAction = 'retry' | 'open' | 'cancel';

export interface ActivityEntry {
  id: string;
  pairingId: string;
  kind: ActivityKind;
  /** For a call, `toPhone` is one that the computer placed. */
  direction: 'toPc' | 'toPhone';
  /** A recipient, caller or file name. */
  title: string;
  status: ActivityStatus;
  error?: ErrorCode;
  bytes?: number;
  route?: Route;
  /** From 0 to 1. */
  progress?: number;
  bytesPerSecond?: number;
  /** What the user can do with the entry now. */
  actions?: ActivityAction[];
  createdAt: number;
}

type ActionHandler = (entry: ActivityEntry, action: ActivityAction) => Promise<void>;

/** The bounded history that the Activity screen lists, newest first. */
export interface Activity {
  readonly store: ReadonlyStore<{ entries: ActivityEntry[] }>;
  /** Adds the entry, or replaces the one with its id. */
  save(entry: ActivityEntry): Promise<void>;
  /** Shows progress without writing it to the database. */
  setProgress(id: string, progress: Pick<ActivityEntry, 'progress' | 'bytesPerSecond'>): void;
  setActionHandler(kind: ActivityKind, handler: ActionHandler): void;
  runAction(entry: ActivityEntry, action: ActivityAction): Promise<void>;
  removePairing(pairingId: string): Promise<void>;
  /** Removes the entries that an interrupted unpairing has left. */
  removeAllExcept(pairingIds: string[]): Promise<void>;
  /** Empties `store`, for a wipe of the database. */
  clear(): void;
}

export async function loadActivity(database: Database): Promise<Activity> {
  const rows = await database.getAll<{ json: string }>(
    'SELECT json FROM activity ORDER BY created_at DESC, rowid DESC',
  );
  const store = createStore(() => ({
    entries: rows.map((row) => JSON.parse(row.json) as ActivityEntry),
  }));
  const actionHandlers = new Map<ActivityKind, ActionHandler>();

  function updateEntry(id: string, getNextEntry: (entry: ActivityEntry) => ActivityEntry) {
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === id ? getNextEntry(entry) : entry)),
    }));
  }

  async function removePairing(pairingId: string) {
    store.setState(({ entries }) => ({
      entries: entries.filter((entry) => entry.pairingId !== pairingId),
    }));
    await database.run('DELETE FROM activity WHERE pairing_id = ?', [pairingId]);
  }

  return {
    store,
    async save(entry) {
      const { entries } = store.getState();
      const isNew = !entries.some(({ id }) => id === entry.id);
      const evictedEntry = isNew ? entries[MAX_ACTIVITY_ENTRY_COUNT - 1] : undefined;
      if (isNew)
        store.setState({ entries: [entry, ...entries].slice(0, MAX_ACTIVITY_ENTRY_COUNT) });
      else updateEntry(entry.id, () => entry);

      await database.run(
        'INSERT INTO activity VALUES (?, ?, ?, ?) ON CONFLICT (id) DO UPDATE SET json = excluded.json',
        [entry.id, entry.pairingId, entry.createdAt, JSON.stringify(entry)],
      );
      if (evictedEntry) await database.run('DELETE FROM activity WHERE id = ?', [evictedEntry.id]);
    },
    setProgress(id, progress) {
      updateEntry(id, (entry) => ({ ...entry, ...progress }));
    },
    setActionHandler(kind, handler) {
      actionHandlers.set(kind, handler);
    },
    async runAction(entry, action) {
      const handler = actionHandlers.get(entry.kind);
      if (!handler) throw new Error(`activity kind "${entry.kind}" has no action handler`);
      await handler(entry, action);
    },
    removePairing,
    async removeAllExcept(pairingIds) {
      const storedIds = new Set(store.getState().entries.map(({ pairingId }) => pairingId));
      for (const id of storedIds) if (!pairingIds.includes(id)) await removePairing(id);
    },
    clear: () => store.setState({ entries: [] }),
  };
}
