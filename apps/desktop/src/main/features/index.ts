import type { DesktopContext } from '../context';

/** Creates every feature. Each key is the name of that feature's router in the API. */
export function createFeatures(context: DesktopContext) {
  return {};
}
