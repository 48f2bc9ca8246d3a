import type { Notice, Notifier } from '@nearside/phone/src/platform/notifier';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../signal';
import type { LifecycleStandIn } from './lifecycle';
import type { PermissionsStandIn } from './permissions';

export function createNotifierStandIn(
  lifecycle: LifecycleStandIn,
  permissions: PermissionsStandIn,
) {
  const store = createStore(() => ({ notices: [] as Notice[] }));
  const tapped = createSignal<[id: string]>();
  const listOthers = (id: string) => store.getState().notices.filter((notice) => notice.id !== id);

  const notifier: Notifier = {
    async show(notice) {
      // Without the permission, Android drops the notification and reports no error.
      if (!permissions.isGranted('postNotifications')) return;
      store.setState({ notices: [notice, ...listOthers(notice.id)] });
    },
    dismiss: async (id) => store.setState({ notices: listOthers(id) }),
    onTap: tapped.subscribe,
  };

  return {
    ...notifier,
    store,
    tap(id: string) {
      store.setState({ notices: listOthers(id) });
      lifecycle.store.setState({ isAppOpen: true, isScreenOn: true });
      tapped.emit(id);
    },
  };
}
