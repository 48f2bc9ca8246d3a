import type { Peer } from '@nearside/link';
import { canShowMultipleApps, launchApp, type LaunchMode } from '@nearside/protocol/features/apps';
import type { AppShortcuts } from './shortcuts';

/** `adjacentPackageName` is the app that should stay visible, where two apps can be shown. */
export type AppLauncher = (
  packageName: string,
  adjacentPackageName: string | null,
) => Promise<LaunchMode>;

export function createAppLauncher(
  peer: Peer,
  shortcuts: AppShortcuts,
  computerMemoryBytes: number,
): AppLauncher {
  return async (packageName, adjacentPackageName) => {
    const { mode } = await peer.request(launchApp, {
      packageName,
      adjacentPackageName: canShowMultipleApps(computerMemoryBytes) ? adjacentPackageName : null,
      computerMemoryBytes,
    });
    shortcuts.addRecent(packageName);
    return mode;
  };
}
