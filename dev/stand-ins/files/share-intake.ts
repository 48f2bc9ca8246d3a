import type { SharedItem, ShareIntake } from '@nearside/phone/src/platform/share-intake';

/** Holds the latest share until the app takes it. */
export function createShareIntakeStandIn() {
  let pendingItems: SharedItem[] = [];
  const intake: ShareIntake = { takeItems: () => pendingItems.splice(0) };
  return {
    ...intake,
    share(items: SharedItem[]) {
      pendingItems = [...items];
    },
  };
}
