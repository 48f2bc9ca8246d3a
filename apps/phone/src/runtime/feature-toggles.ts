import type { ReadonlyStore } from '@nearside/link';
import { FEATURE_IDS, FEATURES, type FeatureId } from '@nearside/protocol';
import { z } from 'zod';
import type { StoredValue } from '../db/stored-value';

/** The toggles that the user changed, by pairing id and feature. */
export const toggleChoicesSchema = z.record(z.string(), z.record(z.string(), z.boolean()));
type ToggleChoices = z.infer<typeof toggleChoicesSchema>;

export interface FeatureToggles {
  readonly store: ReadonlyStore<ToggleChoices>;
  listEnabled(pairingId: string): FeatureId[];
  setEnabled(pairingId: string, feature: FeatureId, isEnabled: boolean): Promise<void>;
  removePairing(pairingId: string): Promise<void>;
}

export function createFeatureToggles(choices: StoredValue<ToggleChoices>): FeatureToggles {
  return {
    store: choices.store,
    listEnabled: (pairingId) =>
      FEATURE_IDS.filter(
        (feature) =>
          choices.store.getState()[pairingId]?.[feature] ?? FEATURES[feature].isEnabledByDefault,
      ),
    setEnabled: (pairingId, feature, isEnabled) =>
      choices.update((current) => ({
        ...current,
        [pairingId]: { ...current[pairingId], [feature]: isEnabled },
      })),
    removePairing: (pairingId) =>
      choices.update((current) =>
        Object.fromEntries(Object.entries(current).filter(([id]) => id !== pairingId)),
      ),
  };
}
