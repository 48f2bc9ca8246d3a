import type { ErrorCode } from '@nearside/protocol';
import type { OutgoingText, SendReport } from '@nearside/protocol/features/messages';
import type { Database } from '../../platform/database';

export const MESSAGES_MIGRATIONS = [
  `CREATE TABLE outgoing_messages (
     pairing_id TEXT NOT NULL,
     id TEXT NOT NULL,
     status TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (pairing_id, id)
   )`,
];

/** A text that a computer asked for. It stays until unpairing, so that its id never runs twice. */
export interface SendRecord extends SendReport {
  error: ErrorCode | null;
  /** Kept only while the text is queued. */
  text: OutgoingText | null;
  /** The recipients, as Activity shows them. */
  title: string;
  createdAt: number;
  expiresAt: number;
}

export type SendRecords = ReturnType<typeof createSendRecords>;

export function createSendRecords(database: Database, pairingId: string) {
  async function selectRecords(condition: string, params: string[]): Promise<SendRecord[]> {
    const rows = await database.getAll<{ json: string }>(
      `SELECT json FROM outgoing_messages WHERE pairing_id = ? AND ${condition} ORDER BY rowid`,
      [pairingId, ...params],
    );
    return rows.map(({ json }) => JSON.parse(json) as SendRecord);
  }

  return {
    listByIds: (ids: string[]) => selectRecords(`id IN (${ids.map(() => '?').join()})`, ids),
    listUnfinished: () => selectRecords("status IN ('queued', 'sending')", []),
    async save(record: SendRecord): Promise<void> {
      await database.run(
        `INSERT INTO outgoing_messages VALUES (?, ?, ?, ?)
         ON CONFLICT (pairing_id, id) DO UPDATE SET status = excluded.status, json = excluded.json`,
        [pairingId, record.id, record.status, JSON.stringify(record)],
      );
    },
    async removeAll(): Promise<void> {
      await database.run('DELETE FROM outgoing_messages WHERE pairing_id = ?', [pairingId]);
    },
  };
}

export function toSendReport({ id, status, error, startedAt, revision }: SendRecord): SendReport {
  return { id, status, error, startedAt, revision };
}
