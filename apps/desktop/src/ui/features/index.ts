import type { FeatureUi } from '../app';

/** Every feature's part of the interface. Phone-card items and settings appear in this order. */
export const FEATURE_UIS: FeatureUi[] = [];
