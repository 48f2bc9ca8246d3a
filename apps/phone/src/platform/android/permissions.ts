import type { PermissionId } from '@nearside/protocol';
import { NearsidePermissions } from '../../../modules/nearside-permissions';
import type { Permissions } from '../permissions';
import { ANDROID_12, ANDROID_13, ANDROID_14, isAtLeast } from './api-level';
import {
  createRuntimeGate,
  createSettingsGate,
  requireHardware,
  type PermissionGate,
} from './permission-gates';
import { toUnsubscribe } from './subscription';

/** Any one of these is enough: from Android 14 the user can share only selected photos. */
function listPhotoPermissions(): string[] {
  if (isAtLeast(ANDROID_14)) return ['READ_MEDIA_IMAGES', 'READ_MEDIA_VISUAL_USER_SELECTED'];
  return isAtLeast(ANDROID_13) ? ['READ_MEDIA_IMAGES'] : ['READ_EXTERNAL_STORAGE'];
}

export function createPermissions(): Permissions {
  const gates: Record<PermissionId, PermissionGate> = {
    sms: requireHardware('telephony', createRuntimeGate(['READ_SMS', 'SEND_SMS'])),
    phone: requireHardware(
      'telephony',
      createRuntimeGate(['READ_PHONE_STATE', 'CALL_PHONE', 'ANSWER_PHONE_CALLS', 'READ_CALL_LOG']),
    ),
    contacts: createRuntimeGate(['READ_CONTACTS']),
    notificationAccess: createSettingsGate('notificationListener'),
    photos: createRuntimeGate(listPhotoPermissions(), 'any', ['ACCESS_MEDIA_LOCATION']),
    // Android grants BLUETOOTH at installation.
    bluetooth: requireHardware(
      'bluetooth',
      createRuntimeGate([isAtLeast(ANDROID_12) ? 'BLUETOOTH_CONNECT' : 'BLUETOOTH']),
    ),
    accessibility: createSettingsGate('accessibility'),
    postNotifications: isAtLeast(ANDROID_13)
      ? createRuntimeGate(['POST_NOTIFICATIONS'])
      : createSettingsGate('appNotifications'),
    background: createSettingsGate('batteryExemption'),
  };

  return {
    getStatus: (permission) => gates[permission].getStatus(),
    request: (permission) => gates[permission].request(),
    openAppSettings: () => NearsidePermissions.openAppSettings(),
    onChange: (listener) =>
      toUnsubscribe(NearsidePermissions.addListener('onSpecialAccessChange', listener)),
  };
}
