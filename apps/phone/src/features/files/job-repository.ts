import type { JobRepository } from '@nearside/link/transfer';
import type { Database } from '../../platform/database';

export const TRANSFER_MIGRATIONS = [
  `CREATE TABLE transfer_jobs (
     pairing_id TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (pairing_id, id)
   )`,
];

export function createJobRepository(database: Database, pairingId: string): JobRepository {
  return {
    async list() {
      const sql = 'SELECT json FROM transfer_jobs WHERE pairing_id = ?';
      return (await database.getAll<{ json: string }>(sql, [pairingId])).map(({ json }) => json);
    },
    async save(jobId, json) {
      await database.run('REPLACE INTO transfer_jobs VALUES (?, ?, ?)', [pairingId, jobId, json]);
    },
    async remove(jobId) {
      await database.run('DELETE FROM transfer_jobs WHERE pairing_id = ? AND id = ?', [
        pairingId,
        jobId,
      ]);
    },
  };
}
