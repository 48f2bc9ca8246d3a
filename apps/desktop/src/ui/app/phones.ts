import type { ConnectionStatus } from '@nearside/design';
import {
  FEATURES,
  getFeatureRefusal,
  hasPermissions,
  type FeatureId,
  type FeatureRefusal,
  type PermissionId,
} from '@nearside/protocol';
import { create } from 'zustand';
import type { PhoneSummary } from '../api';

const SELECTION_STORAGE_KEY = 'selectedPairingId';

interface PhonesState {
  /** Null until the companion has answered. */
  phones: PhoneSummary[] | null;
  selectedPairingId: string | null;
}

export const usePhonesStore = create<PhonesState>(() => ({
  phones: null,
  selectedPairingId: localStorage.getItem(SELECTION_STORAGE_KEY),
}));

const NO_PHONES: PhoneSummary[] = [];

export function selectPhone(pairingId: string) {
  localStorage.setItem(SELECTION_STORAGE_KEY, pairingId);
  usePhonesStore.setState({ selectedPairingId: pairingId });
}

function findPhone({ phones }: PhonesState, pairingId: string | null): PhoneSummary | null {
  return phones?.find((phone) => phone.pairingId === pairingId) ?? null;
}

export function usePhones(): PhoneSummary[] {
  return usePhonesStore((state) => state.phones ?? NO_PHONES);
}

export function usePhone(pairingId: string): PhoneSummary | null {
  return usePhonesStore((state) => findPhone(state, pairingId));
}

/** Falls back to the oldest pairing; null only when no phone is paired. */
export function useSelectedPhone(): PhoneSummary | null {
  return usePhonesStore(
    (state) => findPhone(state, state.selectedPairingId) ?? state.phones?.[0] ?? null,
  );
}

export function getConnectionStatus({ route, isPaused }: PhoneSummary): ConnectionStatus {
  if (route === null) return 'offline';
  return isPaused ? 'paused' : route;
}

export interface FeatureRequirements {
  /** Replaces the permissions that the feature declares. */
  permissions?: readonly PermissionId[];
  isLanOnly?: boolean;
}

export type Refusal = FeatureRefusal | 'offline' | 'paused' | 'local_network_required';

/** Returns why `feature` cannot be used with `phone` now, or null when it can. */
export function getRefusal(
  phone: PhoneSummary | null,
  feature: FeatureId,
  { permissions, isLanOnly }: FeatureRequirements = {},
): Refusal | null {
  if (!phone?.profile) return 'offline';
  const featureRefusal = getFeatureRefusal(phone.profile, feature, permissions);
  if (featureRefusal === 'model_unsupported') return featureRefusal;
  const status = getConnectionStatus(phone);
  if (status === 'offline' || status === 'paused') return status;
  return featureRefusal ?? (isLanOnly && status === 'relay' ? 'local_network_required' : null);
}

export function useRefusal(
  pairingId: string,
  feature: FeatureId,
  requirements?: FeatureRequirements,
): Refusal | null {
  return usePhonesStore((state) => getRefusal(findPhone(state, pairingId), feature, requirements));
}

export function listMissingPermissions(
  { profile }: PhoneSummary,
  feature: FeatureId,
  { permissions = FEATURES[feature].permissions }: FeatureRequirements,
): PermissionId[] {
  return permissions.filter((permission) => !profile || !hasPermissions(profile, [permission]));
}
