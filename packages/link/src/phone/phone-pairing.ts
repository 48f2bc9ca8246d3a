import {
  createKeyPair,
  deriveRoomId,
  getErrorCode,
  LinkError,
  MAX_PAIRING_COUNT,
  parseManualCode,
  parseQrCode,
  type ErrorCode,
  type KeyPair,
  type PairingKeys,
} from '@nearside/protocol';
import type { PhoneLinkServices, PhonePairing, PhonePairingState } from '../link-types';
import { AttemptRunner, type Attempt } from '../pairing/attempt';
import { PairingExchange, USER_TIMEOUT_MS } from '../pairing/exchange';
import type { NewPairing, PairingRegistry } from '../pairing/registry';
import {
  createCommitment,
  createProof,
  deriveMatchNumber,
  openName,
  sealName,
} from '../pairing/transcript';
import type { Route } from '../ports/channel';
import { createEphemeralKeys, deriveSessionKeys } from '../session/session-keys';
import { findOffer, type OfferCode } from './find-offer';

export function createPhonePairing(
  services: PhoneLinkServices,
  registry: PairingRegistry,
): PhonePairing {
  const runner = new AttemptRunner<PhonePairingState>(services.logger);

  /** Runs the steps up to the point where both screens show the match number. */
  async function introduce(exchange: PairingExchange, keys: PairingKeys, code: OfferCode) {
    const ephemeralKeys = createEphemeralKeys();
    const commitment = createCommitment(ephemeralKeys.publicKey);
    const secret = 'qrCode' in code ? code.qrCode.pairingSecret : code.manualCode;
    const proof = createProof(secret, keys.phonePubKey, commitment);
    exchange.send({ step: 'commit', phonePubKey: keys.phonePubKey, commitment, proof });

    const { ephemeralKey } = await exchange.receive('challenge');
    const { sendKey, receiveKey } = deriveSessionKeys(
      exchange.pairingId,
      'phone',
      ephemeralKeys,
      ephemeralKey,
    );
    exchange.send({
      step: 'reveal',
      ephemeralKey: ephemeralKeys.publicKey,
      sealedName: sealName(services.deviceName, sendKey),
    });

    const { sealedName } = await exchange.receive('introduce');
    return {
      desktopName: openName(sealedName, receiveKey),
      matchNumber: deriveMatchNumber(keys, ephemeralKey, ephemeralKeys.publicKey),
    };
  }

  /** Returns the backend's refusal. Devices that met on the LAN can register later. */
  async function register(
    { record, keyPair }: NewPairing,
    route: Route,
  ): Promise<ErrorCode | null> {
    if (!services.policy.isRelayAllowed()) return null;
    try {
      await services.backend?.registerPairing({ record, role: 'phone', keyPair });
      return null;
    } catch (error) {
      const code = getErrorCode(error);
      const isRefusal = code === 'pairing_rejected' || code === 'pairing_revoked';
      if (isRefusal) return 'pairing_rejected';
      return route === 'lan' ? null : code;
    }
  }

  async function pair(attempt: Attempt<PhonePairingState>, code: OfferCode, keyPair: KeyPair) {
    const { channel, desktopPubKey, endpoints } = await findOffer(
      services,
      code,
      keyPair,
      attempt.signal,
    );
    const keys = {
      roomId: deriveRoomId(desktopPubKey),
      desktopPubKey,
      phonePubKey: keyPair.publicKey,
    };
    const exchange = new PairingExchange({
      role: 'phone',
      keys,
      keyPair,
      channel,
      scheduler: services.scheduler,
    });
    attempt.signal.addEventListener('abort', () => exchange.abort('pairing_declined'));
    let pairing: NewPairing | null = null;

    try {
      const introduction = await introduce(exchange, keys, code);
      let error: ErrorCode | null = null;
      do {
        const allowed = attempt.waitForAllow();
        attempt.setState({ step: 'confirming', ...introduction, isWaiting: false, error });
        await exchange.waitFor(allowed, USER_TIMEOUT_MS);
        attempt.setState({ step: 'confirming', ...introduction, isWaiting: true, error: null });
        pairing ??= {
          record: await exchange.confirm(),
          keyPair,
          peerName: introduction.desktopName,
          endpoints,
        };
        error = await register(pairing, channel.route);
      } while (error);

      exchange.send({ step: 'complete' });
      await exchange.receive('announce');
      exchange.close();
      return await registry.add(pairing);
    } catch (error) {
      exchange.abort(getErrorCode(error));
      if (pairing) await registry.revokeUnfinished(pairing);
      throw error;
    }
  }

  function start(parseCode: () => OfferCode) {
    const { step } = runner.store.getState();
    if (step === 'connecting' || step === 'confirming') return;
    runner.start(async (attempt) => {
      attempt.setState({ step: 'connecting' });
      if (registry.store.getState().peers.length >= MAX_PAIRING_COUNT) {
        throw new LinkError('pairing_limit', `the phone has ${MAX_PAIRING_COUNT} pairings`);
      }
      return pair(attempt, parseCode(), createKeyPair());
    });
  }

  return {
    store: runner.store,
    startWithQrCode: (text) => start(() => ({ qrCode: parseQrCode(text) })),
    startWithManualCode: (text) => start(() => ({ manualCode: parseManualCode(text) })),
    allow: runner.allow,
    reset: runner.reset,
  };
}
