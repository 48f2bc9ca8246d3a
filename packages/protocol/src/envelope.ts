import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { MAX_ENVELOPE_LENGTH, PROTOCOL_VERSION } from './limits';
import { signStatement, verifyStatement, type KeyPair, type Statement } from './signing';

/** The envelope of everything that crosses the LAN socket or the relay. */
export const linkEventSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  id: z.uuid(),
  type: z.enum(['handshake', 'sealed', 'pair.revoked']),
  pairingId: z.uuid(),
  ts: z.string().max(40),
  /** `data` is JSON in a handshake, base64 ciphertext when sealed, and empty in a revocation. */
  payload: z.object({ data: z.string().max(MAX_ENVELOPE_LENGTH) }),
  sig: z.string().max(88),
});
export type LinkEvent = z.infer<typeof linkEventSchema>;
export type EventHeader = Omit<LinkEvent, 'payload' | 'sig'>;

export function createEventHeader(type: LinkEvent['type'], pairingId: string): EventHeader {
  return { v: PROTOCOL_VERSION, id: createUuid(), type, pairingId, ts: new Date().toISOString() };
}

export function getHeaderStatement({ v, id, type, pairingId, ts }: EventHeader): Statement {
  return ['event', v, id, type, pairingId, ts];
}

export function createSignedEvent(
  type: 'handshake' | 'pair.revoked',
  pairingId: string,
  data: string,
  keyPair: KeyPair,
): LinkEvent {
  const header = createEventHeader(type, pairingId);
  const sig = signStatement([...getHeaderStatement(header), data], keyPair);
  return { ...header, payload: { data }, sig };
}

export function verifySignedEvent(event: LinkEvent, publicKey: string): boolean {
  return verifyStatement([...getHeaderStatement(event), event.payload.data], event.sig, publicKey);
}

const versionSchema = z.object({ v: z.int() });

/** True for an envelope or QR code that another protocol version produced. */
export function hasOtherVersion(value: unknown): boolean {
  const { data } = versionSchema.safeParse(value);
  return data !== undefined && data.v !== PROTOCOL_VERSION;
}
