import { runInBackground } from '@nearside/link';
import { createStore } from 'zustand/vanilla';
import type { FeatureContext } from '../../runtime/context';

const SELECTION_NOTICE_ID = 'photo-selection';

/** Tracks partial photo access. `onChange` runs whenever the selection may have changed. */
export function createPhotoAccess(context: FeatureContext, onChange: () => void) {
  const { logger, permissions } = context;
  const { photoLibrary, lifecycle, notifier } = context.services;
  const store = createStore(() => ({ hasPartialAccess: false }));
  let isDialogPending = false;

  async function refreshAccess() {
    const hadPartialAccess = store.getState().hasPartialAccess;
    const hasPartialAccess = await photoLibrary.hasPartialAccess();
    store.setState({ hasPartialAccess });
    if (hadPartialAccess || hasPartialAccess) onChange();
  }

  async function selectMore() {
    await notifier.dismiss(SELECTION_NOTICE_ID);
    await photoLibrary.selectMore();
    await refreshAccess();
  }

  function openPendingDialog() {
    if (!isDialogPending || !lifecycle.isInForeground()) return;
    isDialogPending = false;
    runInBackground(logger, 'photos.selectMore', selectMore());
  }

  function requestDialog() {
    isDialogPending = true;
    openPendingDialog();
  }

  const startRefresh = () => runInBackground(logger, 'photos.access', refreshAccess());
  startRefresh();
  // The monitor updates its store after each prompt and each return from Android's settings.
  context.onStop(permissions.store.subscribe(startRefresh));
  context.onStop(lifecycle.onForegroundChange(openPendingDialog));
  context.onStop(notifier.onTap((id) => id === SELECTION_NOTICE_ID && requestDialog()));
  context.onWipe(() => notifier.dismiss(SELECTION_NOTICE_ID));

  return {
    store,
    selectMore,
    /** Opens the selection dialog, or from the background posts a notification that opens it. */
    async promptForSelection(computerName: string) {
      if (!(await photoLibrary.hasPartialAccess())) return;
      if (lifecycle.isInForeground()) return requestDialog();
      await notifier.show({
        id: SELECTION_NOTICE_ID,
        title: 'Select more photos',
        body: `Tap to choose what ${computerName} can see`,
      });
    },
  };
}
