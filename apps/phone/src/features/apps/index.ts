import { runInBackground } from '@nearside/link';
import { LinkError, truncateCodePoints } from '@nearside/protocol';
import {
  APP_ICON_EDGE_PIXELS,
  appIconContent,
  canShowMultipleApps,
  launchApp,
  listApps,
  MAX_APP_COUNT,
  MAX_APP_LABEL_LENGTH,
  type App,
  type LaunchMode,
} from '@nearside/protocol/features/apps';
import type { z } from 'zod';
import { OWN_PACKAGE_NAME } from '../../platform/apps';
import type { FeatureContext } from '../../runtime/context';
import type { ScreenFeature } from '../screen';

const LAUNCH_NOTICE_ID = 'app-launch';

export function createAppsFeature(context: FeatureContext, screen: ScreenFeature): void {
  const { apps, accessibility, lifecycle, notifier } = context.services;
  let notifiedPackageName: string | null = null;

  /** Input is refused on Nearside's own screens, so Nearside is not offered. */
  async function listOfferedApps(): Promise<App[]> {
    return (await apps.listApps())
      .filter(({ packageName }) => packageName !== OWN_PACKAGE_NAME)
      .slice(0, MAX_APP_COUNT)
      .map(({ packageName, label }) => ({
        packageName,
        label: truncateCodePoints(label.trim() || packageName, MAX_APP_LABEL_LENGTH),
      }));
  }

  async function launch(params: z.infer<typeof launchApp.params>): Promise<LaunchMode> {
    const { packageName, adjacentPackageName, computerMemoryBytes } = params;
    const app = (await listOfferedApps()).find(
      (candidate) => candidate.packageName === packageName,
    );
    if (!app) throw new LinkError('app_not_installed');

    const hasAccessibility = (await accessibility.getDisplayState()) !== null;
    if (!hasAccessibility && !lifecycle.isInForeground()) {
      notifiedPackageName = packageName;
      await notifier.show({
        id: LAUNCH_NOTICE_ID,
        title: `Open ${app.label}`,
        body: 'Tap to show it on your computer',
      });
      return 'notification';
    }

    // Only the accessibility service reveals where each half of a split screen is.
    const isSplit =
      adjacentPackageName !== null &&
      hasAccessibility &&
      apps.canSplitScreen() &&
      canShowMultipleApps(computerMemoryBytes);
    const isLaunched = await apps.launch(packageName, isSplit ? adjacentPackageName : null);
    if (!isLaunched) throw new LinkError('app_not_installed');
    return isSplit ? 'split' : 'single';
  }

  context.onStop(
    notifier.onTap((id) => {
      if (id !== LAUNCH_NOTICE_ID || notifiedPackageName === null) return;
      runInBackground(context.logger, 'apps.launch', apps.launch(notifiedPackageName, null));
      notifiedPackageName = null;
    }),
  );
  context.onStop(
    screen.store.subscribe(({ stream }) => {
      if (stream || notifiedPackageName === null) return;
      notifiedPackageName = null;
      runInBackground(context.logger, 'apps.dismissNotice', notifier.dismiss(LAUNCH_NOTICE_ID));
    }),
  );

  context.onComputer(({ peer, transfers }) => {
    peer.handle(listApps, async () => ({ apps: await listOfferedApps() }));
    peer.handle(launchApp, async (params) => {
      const { stream, status } = screen.store.getState();
      // The consent to share the screen is also the consent to open apps on it.
      if (stream?.peer !== peer || status !== 'sharing')
        throw new LinkError('unavailable', 'the screen is not shared with this computer');
      return { mode: await launch(params) };
    });
    transfers.content.provide(appIconContent, async ({ packageName }) => {
      const icon = await apps.getIcon(packageName, APP_ICON_EDGE_PIXELS);
      if (!icon) throw new LinkError('not_found');
      return icon;
    });
  });
}
