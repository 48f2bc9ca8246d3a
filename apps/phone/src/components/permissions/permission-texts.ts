import type { PermissionId } from '@nearside/protocol';
import type { IconName } from '../ui';

export const PERMISSION_TEXTS: Record<PermissionId, { benefit: string; icon: IconName }> = {
  sms: { benefit: 'Read and send texts', icon: 'chatbubble-outline' },
  phone: { benefit: 'Place and answer calls', icon: 'call-outline' },
  contacts: { benefit: 'See names, not numbers', icon: 'people-outline' },
  notificationAccess: {
    benefit: 'See alerts on the computer',
    icon: 'notifications-outline',
  },
  photos: { benefit: 'Browse your pictures', icon: 'images-outline' },
  bluetooth: {
    benefit: 'Call audio over Bluetooth',
    icon: 'bluetooth-outline',
  },
  accessibility: {
    benefit: 'Control this phone remotely',
    icon: 'accessibility-outline',
  },
  postNotifications: {
    benefit: 'Link status and incoming files',
    icon: 'alert-circle-outline',
  },
  background: {
    benefit: 'Stay linked while locked',
    icon: 'battery-charging-outline',
  },
};
