import type { PhonePolicy, ReadonlyStore } from '@nearside/link';
import { PERMISSION_IDS } from '@nearside/protocol';
import type { PhoneServices } from '../platform/services';
import type { FeatureToggles } from './feature-toggles';
import type { PermissionMonitor } from './permission-monitor';
import type { Settings } from './settings';
import type { SupportedModels } from './supported-models';

interface PolicySources {
  services: PhoneServices;
  settings: ReadonlyStore<Settings>;
  permissions: PermissionMonitor;
  toggles: FeatureToggles;
  supportedModels: SupportedModels;
}

export function createPolicy({
  services,
  settings,
  permissions,
  toggles,
  supportedModels,
}: PolicySources): PhonePolicy {
  const isRelayAllowed = () => settings.getState().isRelayAllowed;
  return {
    isPaused: () => services.linkService.isPaused(),
    isRelayAllowed,
    getProfile: (pairingId) => ({
      model: services.device.model,
      region: services.device.getRegion(),
      isModelSupported: supportedModels.isSupported(),
      isRelayAllowed: isRelayAllowed(),
      enabledFeatures: toggles.listEnabled(pairingId),
      grantedPermissions: PERMISSION_IDS.filter(
        (id) => permissions.store.getState()[id] === 'granted',
      ),
    }),
  };
}
