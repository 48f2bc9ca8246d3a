import type { Content } from '@nearside/link/transfer';

export const OWN_PACKAGE_NAME = 'app.nearside';

export interface InstalledApp {
  packageName: string;
  label: string;
}

export interface Apps {
  /** The apps that have a launcher icon, including Nearside, in no particular order. */
  listApps(): Promise<InstalledApp[]>;
  /** Resolves to a square image, or to null when the app is not installed. */
  getIcon(packageName: string, edgePixels: number): Promise<Content | null>;
  /** True from Android 12L, where an app can start a split screen. */
  canSplitScreen(): boolean;
  /**
   * Resolves to false when the app is not installed. With `adjacentPackageName`, both apps share a
   * split screen. Android ignores the launch, without an error, unless Nearside is in the
   * foreground or its accessibility service is on.
   */
  launch(packageName: string, adjacentPackageName: string | null): Promise<boolean>;
}
