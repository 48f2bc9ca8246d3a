import type { Permissions, PermissionStatus } from '@nearside/phone/src/platform/permissions';
import { PERMISSION_IDS, type PermissionId } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { StateStorage } from './environment';
import type { LifecycleStandIn } from './lifecycle';
import { createPersistentStore } from './persistent-store';

export const SYSTEM_PERMISSIONS = [...PERMISSION_IDS, 'camera'] as const;
export type SystemPermission = (typeof SYSTEM_PERMISSIONS)[number];

/** Android grants these in a system activity, which takes the app out of the foreground. */
const SPECIAL_PERMISSIONS: SystemPermission[] = [
  'notificationAccess',
  'accessibility',
  'background',
];

export type SystemPrompt =
  { kind: 'dialog' | 'settingsPage'; permission: SystemPermission } | { kind: 'appInfo' };

export type PermissionsStandIn = ReturnType<typeof createPermissionsStandIn>;

export function createPermissionsStandIn(
  storage: StateStorage,
  lifecycle: LifecycleStandIn,
  initialStatus: PermissionStatus,
) {
  const store = createPersistentStore(
    storage,
    'permissions',
    Object.fromEntries(SYSTEM_PERMISSIONS.map((id) => [id, initialStatus])) as Record<
      SystemPermission,
      PermissionStatus
    >,
  );
  const promptStore = createStore<{ prompt: SystemPrompt | null }>(() => ({ prompt: null }));
  const deniedOnce = new Set<SystemPermission>();
  let resolveDialog = () => {};

  const setStatus = (permission: SystemPermission, status: PermissionStatus) =>
    store.setState({ [permission]: status });

  function openSystemActivity(prompt: SystemPrompt) {
    promptStore.setState({ prompt });
    lifecycle.setAppOpen(false);
  }

  async function request(permission: SystemPermission): Promise<void> {
    const status = store.getState()[permission];
    if (status === 'granted' || status === 'unavailable' || promptStore.getState().prompt) return;
    if (status === 'blocked') return openSystemActivity({ kind: 'appInfo' });
    if (SPECIAL_PERMISSIONS.includes(permission)) {
      return openSystemActivity({ kind: 'settingsPage', permission });
    }
    await new Promise<void>((resolve) => {
      resolveDialog = resolve;
      promptStore.setState({ prompt: { kind: 'dialog', permission } });
    });
  }

  function closePrompt() {
    promptStore.setState({ prompt: null });
    resolveDialog();
    lifecycle.setAppOpen(true);
  }

  const permissions: Permissions = {
    getStatus: async (permission) => store.getState()[permission],
    request,
    openAppSettings: async () => openSystemActivity({ kind: 'appInfo' }),
    onChange: (listener) => store.subscribe(() => listener()),
  };

  return {
    ...permissions,
    request,
    store,
    promptStore,
    setStatus,
    isGranted: (permission: PermissionId) => store.getState()[permission] === 'granted',
    /** Leaves the prompt without a choice, as the Back button does. */
    closePrompt,

    /** Android blocks a runtime permission after the second denial. */
    answerPrompt(answer: 'allow' | 'deny') {
      const { prompt } = promptStore.getState();
      if (!prompt || prompt.kind === 'appInfo') throw new Error('no permission prompt is open');
      if (answer === 'allow') {
        setStatus(prompt.permission, 'granted');
      } else if (prompt.kind === 'dialog') {
        if (deniedOnce.has(prompt.permission)) setStatus(prompt.permission, 'blocked');
        deniedOnce.add(prompt.permission);
      }
      closePrompt();
    },
  };
}
