import { NearsidePermissions, type SpecialAccess } from '../../../modules/nearside-permissions';
import type { PermissionStatus } from '../permissions';

/** One way in which Android guards a capability. */
export interface PermissionGate {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<void>;
}

/**
 * Names lack the `android.permission.` prefix. The gate is open when `all` or `any` of `names` are
 * granted. `optionalNames` are requested with them and do not affect the status.
 */
export function createRuntimeGate(
  names: string[],
  quantifier: 'all' | 'any' = 'all',
  optionalNames: string[] = [],
): PermissionGate {
  const getFullName = (name: string) => `android.permission.${name}`;
  const fullNames = names.map(getFullName);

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
      await NearsidePermissions.requestRuntimePermissions(
        [...names, ...optionalNames].map(getFullName),
      );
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
