import {
  getErrorCode,
  LinkError,
  MINUTE_MS,
  offerLocatorSchema,
  type LinkEvent,
  type OfferLookupResult,
} from '@nearside/protocol';
import type { DesktopLinkServices, DesktopPairing, DesktopPairingState } from '../link-types';
import { AttemptRunner, type Attempt } from '../pairing/attempt';
import { PairingExchange, USER_TIMEOUT_MS } from '../pairing/exchange';
import type { PairingRegistry } from '../pairing/registry';
import { createCommitment, deriveMatchNumber, openName, sealName } from '../pairing/transcript';
import type { Channel } from '../ports/channel';
import { createEphemeralKeys, deriveSessionKeys } from '../session/session-keys';
import { Offer } from './offer';

const MAX_WRONG_CODES_PER_MINUTE = 10;

export interface DesktopPairingHost extends DesktopPairing {
  lookUpOffer(body: unknown): OfferLookupResult;
  /** Returns true when `event` started a pairing attempt, which then owns `channel`. */
  acceptCommit(channel: Channel, event: LinkEvent): boolean;
}

export function createDesktopPairing(
  services: DesktopLinkServices,
  registry: PairingRegistry,
): DesktopPairingHost {
  const { scheduler } = services;
  const runner = new AttemptRunner<DesktopPairingState>(services.logger);
  let currentOffer: Offer | null = null;
  let wrongCodeTimes: number[] = [];

  async function pair(attempt: Attempt<DesktopPairingState>, offer: Offer): Promise<string> {
    const { qrCode, manualCode, keyPair, roomId } = offer;
    attempt.signal.addEventListener('abort', () => offer.close());
    attempt.setState({
      step: 'offering',
      qrCode: JSON.stringify(qrCode),
      manualCode,
      expiresAt: Date.parse(qrCode.expiresAt),
    });

    const { channel, commit } = await offer.claimed;
    const keys = { roomId, desktopPubKey: keyPair.publicKey, phonePubKey: commit.phonePubKey };
    const exchange = new PairingExchange({ role: 'desktop', keys, keyPair, channel, scheduler });
    attempt.signal.addEventListener('abort', () => exchange.abort('pairing_declined'));

    try {
      const ephemeralKeys = createEphemeralKeys();
      exchange.send({ step: 'challenge', ephemeralKey: ephemeralKeys.publicKey });
      const { ephemeralKey, sealedName } = await exchange.receive('reveal');
      if (createCommitment(ephemeralKey) !== commit.commitment) {
        throw new LinkError('pairing_rejected', 'ephemeralKey does not match the commitment');
      }
      const { sendKey, receiveKey } = deriveSessionKeys(
        offer.pairingId,
        'desktop',
        ephemeralKeys,
        ephemeralKey,
      );
      const phoneName = openName(sealedName, receiveKey);
      const matchNumber = deriveMatchNumber(keys, ephemeralKeys.publicKey, ephemeralKey);
      exchange.send({ step: 'introduce', sealedName: sealName(services.deviceName, sendKey) });

      const allowed = attempt.waitForAllow();
      attempt.setState({ step: 'confirming', phoneName, matchNumber, isWaiting: false });
      await exchange.waitFor(allowed, USER_TIMEOUT_MS);
      attempt.setState({ step: 'confirming', phoneName, matchNumber, isWaiting: true });
      const record = await exchange.confirm();
      await exchange.receive('complete', USER_TIMEOUT_MS);

      const pairingId = await registry.add({ record, keyPair, peerName: phoneName, endpoints: [] });
      exchange.send({ step: 'announce' });
      exchange.close();
      return pairingId;
    } catch (error) {
      exchange.abort(getErrorCode(error));
      throw error;
    }
  }

  function lookUpOffer(body: unknown): OfferLookupResult {
    const { data: locator } = offerLocatorSchema.safeParse(body);
    const isManual = locator !== undefined && 'manualCode' in locator;
    const now = scheduler.getMonotonicTime();
    wrongCodeTimes = wrongCodeTimes.filter((time) => now - time < MINUTE_MS);
    if (isManual && wrongCodeTimes.length >= MAX_WRONG_CODES_PER_MINUTE) {
      throw new LinkError(
        'rate_limited',
        `${MAX_WRONG_CODES_PER_MINUTE} wrong codes within a minute`,
      );
    }
    if (locator && currentOffer?.matches(locator))
      return { desktopPubKey: currentOffer.keyPair.publicKey };
    if (isManual) wrongCodeTimes.push(now);
    throw new LinkError('code_expired', 'no open offer matches the locator');
  }

  return {
    store: runner.store,
    createOffer() {
      runner.start(async (attempt) => {
        currentOffer = new Offer(services);
        return pair(attempt, currentOffer);
      });
    },
    allow: runner.allow,
    reset: runner.reset,
    lookUpOffer,
    acceptCommit: (channel, event) => currentOffer?.acceptCommit(channel, event) ?? false,
  };
}
