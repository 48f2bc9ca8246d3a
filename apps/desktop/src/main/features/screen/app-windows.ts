import { createSerialQueue } from '@nearside/link';
import { getErrorCode } from '@nearside/protocol';
import type { AppLauncher } from '../apps';
import type { Viewer } from './viewer';

/** Launches the app of each app window, and ends the windows whose app then leaves the screen. */
export function createAppWindows(launch: AppLauncher) {
  const enqueue = createSerialQueue();
  /** The windows whose app is on the phone's screen, oldest first. */
  let shownViewers: Viewer[] = [];

  async function showApp(viewer: Viewer, packageName: string) {
    const otherViewers = shownViewers.filter((other) => other !== viewer);
    const neighbor = otherViewers.findLast((other) => other.packageName !== packageName);
    const mode = await launch(packageName, neighbor?.packageName ?? null);
    if (mode === 'notification') viewer.send({ type: 'launchDeferred' });
    shownViewers = mode === 'split' && neighbor ? [neighbor, viewer] : [viewer];
    for (const other of otherViewers) {
      if (!shownViewers.includes(other)) other.close({ type: 'ended', reason: 'replaced' });
    }
  }

  return {
    launchApp(viewer: Viewer): void {
      const { packageName } = viewer;
      if (packageName === null) return;
      enqueue(() => showApp(viewer, packageName)).catch((error: unknown) =>
        viewer.close({ type: 'failed', code: getErrorCode(error) }),
      );
    },
    /** Queued, so that a launch in progress cannot add `viewer` again. */
    removeViewer(viewer: Viewer): void {
      void enqueue(async () => (shownViewers = shownViewers.filter((other) => other !== viewer)));
    },
  };
}
