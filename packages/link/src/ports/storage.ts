import {
  endpointSchema,
  linkEventSchema,
  pairingRecordSchema,
  phoneProfileSchema,
} from '@nearside/protocol';
import { z } from 'zod';

const commonFields = {
  id: z.uuid(),
  record: pairingRecordSchema,
  /** The desktop's last known endpoints. Empty on the desktop. */
  endpoints: z.array(endpointSchema),
};

const activePairingSchema = z.object({
  ...commonFields,
  state: z.literal('active'),
  peerName: z.string(),
  /** The `SecretStore` key of this device's secret key. */
  keyPairRef: z.string(),
  createdAt: z.number(),
  lastSeenAt: z.number().nullable(),
  /** The phone's last reported profile. Null on the phone. */
  profile: phoneProfileSchema.nullable(),
});
export type ActivePairing = z.infer<typeof activePairingSchema>;

/** What remains of a pairing, so that the peer and the backend learn that it ended. */
const revokedPairingSchema = z.object({
  ...commonFields,
  state: z.literal('revoked'),
  revocation: linkEventSchema,
  revokedAt: z.number(),
  isPeerNotified: z.boolean(),
  isBackendNotified: z.boolean(),
});
export type RevokedPairing = z.infer<typeof revokedPairingSchema>;

export const pairingSchema = z.discriminatedUnion('state', [
  activePairingSchema,
  revokedPairingSchema,
]);
export type Pairing = z.infer<typeof pairingSchema>;

/** Durable storage of pairings. Writes take effect in call order. */
export interface PairingRepository {
  list(): Promise<Pairing[]>;
  /** Inserts, or replaces the pairing with the same id. */
  save(pairing: Pairing): Promise<void>;
  remove(pairingId: string): Promise<void>;
}

/** The platform's protected storage. Keys match `/^[\w.-]+$/`. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}
