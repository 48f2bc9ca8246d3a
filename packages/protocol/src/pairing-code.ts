import { z } from 'zod';
import { countCodePoints, createBytesSchema, parseJson } from './encoding';
import { hasOtherVersion } from './envelope';
import { LinkError } from './errors';
import { MAX_DEVICE_NAME_LENGTH, MAX_ENDPOINT_COUNT, PROTOCOL_VERSION } from './limits';
import { deriveRoomId, roomIdSchema } from './pairing-record';
import { createRandomBytes, publicKeySchema } from './signing';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const MANUAL_CODE_LENGTH = 8;
export const PAIRING_SECRET_BYTES = 16;

/** The DNS-SD service type that the desktop announces, without `_` and `._tcp`. */
export const MDNS_SERVICE_TYPE = 'nearside';

export const deviceNameSchema = z
  .string()
  .trim()
  .min(1)
  .refine((name) => countCodePoints(name) <= MAX_DEVICE_NAME_LENGTH);

const addressSchema = z.union([z.ipv4(), z.ipv6()]);
const portSchema = z.int().min(1).max(65535);

/** Where a desktop listens on the LAN. */
export const endpointSchema = z.object({ address: addressSchema, port: portSchema });
export type Endpoint = z.infer<typeof endpointSchema>;

/** Returns the `host:port` part of a URL. */
export function formatEndpoint({ address, port }: Endpoint): string {
  return address.includes(':') ? `[${address}]:${port}` : `${address}:${port}`;
}

export const qrCodeSchema = z
  .object({
    v: z.literal(PROTOCOL_VERSION),
    roomId: roomIdSchema,
    desktopName: deviceNameSchema,
    desktopPubKey: publicKeySchema,
    expiresAt: z.iso.datetime(),
    addresses: z.array(addressSchema).max(MAX_ENDPOINT_COUNT),
    port: portSchema,
    pairingSecret: createBytesSchema(PAIRING_SECRET_BYTES),
  })
  .refine((code) => code.roomId === deriveRoomId(code.desktopPubKey));
export type QrCode = z.infer<typeof qrCodeSchema>;

export function parseQrCode(text: string): QrCode {
  const value = parseJson(text);
  if (hasOtherVersion(value)) {
    throw new LinkError('update_required', `QR code version is not ${PROTOCOL_VERSION}`);
  }
  const { data } = qrCodeSchema.safeParse(value);
  if (!data) throw new LinkError('code_expired', 'QR code is not a valid pairing offer');
  return data;
}

export const manualCodeSchema = z
  .string()
  .regex(new RegExp(`^[${CROCKFORD_ALPHABET}]{${MANUAL_CODE_LENGTH}}$`));

export function createManualCode(): string {
  return Array.from(createRandomBytes(MANUAL_CODE_LENGTH), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join('');
}

/** Ignores case, width, spaces and dashes, and reads O as 0 and I or L as 1. */
export function parseManualCode(text: string): string {
  const code = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015\u2212]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (!manualCodeSchema.safeParse(code).success) {
    throw new LinkError('code_malformed', `manual code is not ${MANUAL_CODE_LENGTH} base32 digits`);
  }
  return code;
}

/** Identifies an offer: by room after a scan, by manual code after typing. */
export const offerLocatorSchema = z.union([
  z.object({ roomId: roomIdSchema }),
  z.object({ manualCode: manualCodeSchema }),
]);
export type OfferLocator = z.infer<typeof offerLocatorSchema>;

export const offerLookupResultSchema = z.object({ desktopPubKey: publicKeySchema });
export type OfferLookupResult = z.infer<typeof offerLookupResultSchema>;

/** Paths on the desktop's LAN listener. */
export const OFFER_LOOKUP_PATH = '/offer';
export const LINK_SOCKET_PATH = '/link';
