import { NearsideApps } from '../../../modules/nearside-apps';
import type { Apps } from '../apps';
import { isAtLeast } from './api-level';

const ANDROID_12L = 32;

export function createApps(): Apps {
  return {
    listApps: () => NearsideApps.listApps(),
    async getIcon(packageName, edgePixels) {
      const bytes = await NearsideApps.getIcon(packageName, edgePixels);
      return bytes && { bytes, mime: 'image/png' };
    },
    canSplitScreen: () => isAtLeast(ANDROID_12L),
    launch: (packageName, adjacentPackageName) =>
      NearsideApps.launch(packageName, adjacentPackageName),
  };
}
