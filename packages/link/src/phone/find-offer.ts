import {
  decodeUtf8,
  deriveRoomId,
  encodeUtf8,
  formatEndpoint,
  getErrorCode,
  LinkError,
  OFFER_LOOKUP_PATH,
  offerLookupResultSchema,
  parseJson,
  type Endpoint,
  type ErrorCode,
  type KeyPair,
  type OfferLocator,
  type QrCode,
} from '@nearside/protocol';
import type { PhoneLinkServices } from '../link-types';
import type { Channel } from '../ports/channel';
import { raceEndpoints } from '../routes/race-endpoints';
import { openSocketChannel } from '../routes/socket-channel';
import { createDeferred } from '../tasks/deferred';
import { LAN_HEAD_START_MS } from './phone-connector';

/** What the user scanned or typed. */
export type OfferCode = { qrCode: QrCode } | { manualCode: string };

export interface FoundOffer {
  channel: Channel;
  desktopPubKey: string;
  endpoints: Endpoint[];
}

const LOOKUP_REFUSALS: Record<number, ErrorCode> = { 404: 'code_expired', 429: 'rate_limited' };

function getLocator(code: OfferCode): OfferLocator {
  return 'qrCode' in code ? { roomId: code.qrCode.roomId } : code;
}

function listEndpoints(code: OfferCode): Endpoint[] {
  return 'qrCode' in code
    ? code.qrCode.addresses.map((address) => ({ address, port: code.qrCode.port }))
    : [];
}

/** A QR code names the desktop's key; no lookup may replace it. */
function matchesCode(code: OfferCode, desktopPubKey: string): boolean {
  return !('qrCode' in code) || code.qrCode.roomId === deriveRoomId(desktopPubKey);
}

async function findOnLan(
  { lan, discovery, scheduler }: PhoneLinkServices,
  code: OfferCode,
  signal: AbortSignal,
): Promise<FoundOffer> {
  const endpoints = listEndpoints(code);
  const body = encodeUtf8(JSON.stringify(getLocator(code)));
  const headers = { 'content-type': 'application/json' };
  const race = { endpoints, discovery: 'qrCode' in code ? null : discovery, scheduler, signal };

  const { endpoint, desktopPubKey } = await raceEndpoints(race, async (endpoint, signal) => {
    const url = `http://${formatEndpoint(endpoint)}${OFFER_LOOKUP_PATH}`;
    const response = await lan.post({ url, headers, body, signal });
    const { data } = offerLookupResultSchema.safeParse(parseJson(decodeUtf8(response.body)));
    if (data && matchesCode(code, data.desktopPubKey)) return { endpoint, ...data };
    throw new LinkError(
      LOOKUP_REFUSALS[response.status] ?? 'unreachable',
      `offer lookup returned HTTP ${response.status}`,
    );
  });
  const channel = await raceEndpoints(
    { ...race, endpoints: [endpoint], discovery: null },
    (_, signal) => openSocketChannel(lan, endpoint, signal),
  );
  return { channel, desktopPubKey, endpoints: [endpoint, ...endpoints] };
}

async function findOnRelay(
  { backend, policy }: PhoneLinkServices,
  code: OfferCode,
  keyPair: KeyPair,
): Promise<FoundOffer> {
  if (!backend || !policy.isRelayAllowed()) throw new LinkError('unreachable', 'the relay is off');
  const { room, desktopPubKey } = await backend.claimOffer(getLocator(code), keyPair);
  if (matchesCode(code, desktopPubKey))
    return { channel: room, desktopPubKey, endpoints: listEndpoints(code) };
  room.close();
  throw new LinkError('pairing_rejected', "the backend's desktopPubKey differs from the QR code's");
}

/** Any answer outranks the phone's clock, which may be wrong. */
function chooseError(errors: ErrorCode[], code: OfferCode, wallTime: number): ErrorCode {
  const answer = errors.find((error) => error !== 'unreachable' && error !== 'backend_unreachable');
  const isExpired = 'qrCode' in code && wallTime > Date.parse(code.qrCode.expiresAt);
  return answer ?? (isExpired ? 'code_expired' : 'unreachable');
}

/** Opens a channel to the desktop that shows `code`: on the LAN if it answers soon, else on the relay. */
export async function findOffer(
  services: PhoneLinkServices,
  code: OfferCode,
  keyPair: KeyPair,
  signal: AbortSignal,
): Promise<FoundOffer> {
  const outcome = createDeferred<FoundOffer>();
  const errors: ErrorCode[] = [];
  let isFound = false;
  let hasTriedRelay = false;

  function acceptOffer(offer: FoundOffer) {
    if (isFound || signal.aborted) return offer.channel.close();
    isFound = true;
    outcome.resolve(offer);
  }

  function recordFailure(error: unknown) {
    errors.push(getErrorCode(error));
    if (errors.length < 2) return tryRelay();
    outcome.reject(new LinkError(chooseError(errors, code, services.scheduler.getWallTime())));
  }

  function tryRelay() {
    if (hasTriedRelay || isFound || signal.aborted) return;
    hasTriedRelay = true;
    findOnRelay(services, code, keyPair).then(acceptOffer, recordFailure);
  }

  signal.addEventListener('abort', () => outcome.reject(new LinkError('cancelled')));
  findOnLan(services, code, signal).then(acceptOffer, recordFailure);
  const cancelHeadStart = services.scheduler.schedule(LAN_HEAD_START_MS, tryRelay);
  return outcome.promise.finally(cancelHeadStart);
}
