import type { Apps } from '@nearside/phone/src/platform/apps';
import type { StandInContext } from './context';
import type { DisplayStandIn } from './display';
import { drawAppIcon } from './display/icons';

export function createAppsStandIn(
  { environment, lifecycle, permissions }: StandInContext,
  display: DisplayStandIn,
) {
  let canSplitScreen = true;

  const apps: Apps = {
    listApps: async () =>
      display.store
        .getState()
        .installedApps.map(({ packageName, label }) => ({ packageName, label })),
    async getIcon(packageName, edgePixels) {
      const app = display.findApp(packageName);
      if (!app) return null;
      return {
        bytes: await environment.imageCodec.encodeJpeg(drawAppIcon(app, edgePixels)),
        mime: 'image/jpeg',
      };
    },
    canSplitScreen: () => canSplitScreen,
    async launch(packageName, adjacentPackageName) {
      // Android ignores a launch from the background, and reports no error.
      const isPermitted = lifecycle.isInForeground() || permissions.isGranted('accessibility');
      if (isPermitted) display.openApp(packageName, adjacentPackageName);
      return display.findApp(packageName) !== undefined;
    },
  };

  return {
    ...apps,
    /** False simulates a version before Android 12L. */
    setSplitScreenSupport(isSupported: boolean) {
      canSplitScreen = isSupported;
    },
  };
}
