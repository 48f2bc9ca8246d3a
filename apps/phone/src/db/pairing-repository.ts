import { pairingSchema, type PairingRepository } from '@nearside/link';
import type { Database } from '../platform/database';

export function createPairingRepository(database: Database): PairingRepository {
  return {
    async list() {
      const rows = await database.getAll<{ json: string }>('SELECT json FROM pairings');
      return rows.map((row) => pairingSchema.parse(JSON.parse(row.json)));
    },
    async save(pairing) {
      await database.run('REPLACE INTO pairings VALUES (?, ?, ?)', [
        pairing.id,
        pairing.state,
        JSON.stringify(pairing),
      ]);
    },
    async remove(pairingId) {
      await database.run('DELETE FROM pairings WHERE id = ?', [pairingId]);
    },
  };
}
