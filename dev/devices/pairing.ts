import type {
  DesktopLink,
  DesktopPairingState,
  Link,
  Peer,
  PhoneLink,
  PhonePairingState,
  ReadonlyStore,
} from '@nearside/link';
import type { PhoneRuntime } from '@nearside/phone/src/runtime/create-runtime';
import { LinkError } from '@nearside/protocol';
import { waitForState } from './wait-for-state';

type PairingState = PhonePairingState | DesktopPairingState;

/** Rejects when the attempt fails or the backend refuses it. */
export async function waitForStep<State extends PairingState, Step extends State['step']>(
  store: ReadonlyStore<State>,
  step: Step,
): Promise<Extract<State, { step: Step }>> {
  const getError = (state: PairingState) => ('error' in state ? state.error : null);
  const state = await waitForState(store, (next) => next.step === step || getError(next) !== null);
  const error = getError(state);
  if (error && step !== 'failed')
    throw new LinkError(error, `pairing failed with ${error} before step "${step}"`);
  return state as Extract<State, { step: Step }>;
}

export function createOffer({ pairing }: DesktopLink) {
  pairing.reset();
  pairing.createOffer();
  return waitForStep(pairing.store, 'offering');
}

export function getPeer(link: Link, pairingId: string): Peer {
  const peer = link.store.getState().peers.find((candidate) => candidate.pairingId === pairingId);
  if (!peer) throw new Error(`no active pairing has id ${pairingId}`);
  return peer;
}

export async function waitUntilConnected(link: Link, pairingId: string): Promise<void> {
  await waitForState(getPeer(link, pairingId).store, (state) => state.route !== null);
}

/** Allows the attempt that `link` is making, and resolves with the pairing id once connected. */
export async function allowPairing(link: PhoneLink | DesktopLink): Promise<string> {
  const store: ReadonlyStore<PairingState> = link.pairing.store;
  await waitForStep(store, 'confirming');
  link.pairing.allow();
  const { pairingId } = await waitForStep(store, 'paired');
  await waitUntilConnected(link, pairingId);
  return pairingId;
}

/** Does what a user does on Scan, Confirm and Permissions. */
export async function pairWithQrCode(
  { link, settings }: PhoneRuntime,
  qrCode: string,
): Promise<string> {
  await settings.update((current) => ({ ...current, isSetupComplete: true }));
  link.pairing.reset();
  link.pairing.startWithQrCode(qrCode);
  const pairingId = await allowPairing(link);
  link.pairing.reset();
  return pairingId;
}
