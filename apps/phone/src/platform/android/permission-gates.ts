import { NearsidePermissions, type SpecialAccess } from '../../../modules/nearside-permissions';
import type { PermissionStatus } from '../permissions';

/** One way in which Android guards a capability. */
export interface PermissionGate {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<void>;
}

/** `names` lack the `android.permission.` prefix. The gate is open when `all` or `any` are granted. */
export function createRuntimeGate(
  names: string[],
  quantifier: 'all' | 'any' = 'all',
): PermissionGate {
  const fullNames = names.map((name) => `android.permission.${name}`);

  async function getStatus(): Promise<PermissionStatus> {
    const statuses = await NearsidePermissions.getRuntimeStatuses(fullNames);
    if (quantifier === 'any' && statuses.includes('granted')) return 'granted';
    // `blocked` only when no prompt is left to show.
    if (statuses.includes('denied')) return 'denied';
    return statuses.includes('blocked') ? 'blocked' : 'granted';
  }

  return {
    getStatus,
    async request() {
      // A dismissed prompt also reads as blocked, so the prompt is always tried first.
      const wasBlocked = (await getStatus()) === 'blocked';
      await NearsidePermissions.requestRuntimePermissions(fullNames);
      if (wasBlocked && (await getStatus()) === 'blocked')
        await NearsidePermissions.openAppSettings();
    },
  };
}

export function createSettingsGate(access: SpecialAccess): PermissionGate {
  return {
    getStatus: async () =>
      (await NearsidePermissions.hasSpecialAccess(access)) ? 'granted' : 'denied',
    request: () => NearsidePermissions.openSpecialAccessSettings(access),
  };
}

/** Makes `gate` unavailable on a device that lacks the `android.hardware` feature `featureName`. */
export function requireHardware(featureName: string, gate: PermissionGate): PermissionGate {
  const hasHardware = () => NearsidePermissions.hasSystemFeature(`android.hardware.${featureName}`);
  return {
    getStatus: async () => (hasHardware() ? gate.getStatus() : 'unavailable'),
    async request() {
      if (hasHardware()) await gate.request();
    },
  };
}
