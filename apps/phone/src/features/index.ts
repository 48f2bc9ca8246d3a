import type { FeatureContext } from '../runtime/context';

/** Creates every feature. Screens reach the results as `runtime.features`. */
export async function createFeatures(context: FeatureContext) {
  return {};
}

export type Features = Awaited<ReturnType<typeof createFeatures>>;
