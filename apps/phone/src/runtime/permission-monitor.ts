import { createSerialQueue, type ReadonlyStore } from '@nearside/link';
import { PERMISSION_IDS, type PermissionId } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { Permissions, PermissionStatus } from '../platform/permissions';

export type PermissionStatuses = Record<PermissionId, PermissionStatus>;

export interface PermissionMonitor {
  readonly store: ReadonlyStore<PermissionStatuses>;
  refresh(): Promise<void>;
  request(permission: PermissionId): Promise<void>;
}

async function readStatuses(permissions: Permissions): Promise<PermissionStatuses> {
  const entries = await Promise.all(
    PERMISSION_IDS.map(async (id) => [id, await permissions.getStatus(id)] as const),
  );
  return Object.fromEntries(entries) as PermissionStatuses;
}

export async function createPermissionMonitor(
  permissions: Permissions,
): Promise<PermissionMonitor> {
  const initialStatuses = await readStatuses(permissions);
  const store = createStore(() => initialStatuses);
  // Concurrent reads could finish out of order, and restore a revoked permission.
  const enqueue = createSerialQueue();
  const refresh = () => enqueue(async () => store.setState(await readStatuses(permissions)));

  return {
    store,
    refresh,
    async request(permission) {
      await permissions.request(permission);
      await refresh();
    },
  };
}
