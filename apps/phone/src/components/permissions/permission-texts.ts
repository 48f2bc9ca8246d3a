import type { PermissionId } from '@nearside/protocol';
import type { IconName } from '../ui';

export const PERMISSION_TEXTS: Record<
  PermissionId,
  { name: string; benefit: string; icon: IconName }
> = {
  sms: { name: 'SMS', benefit: 'Read and send texts', icon: 'chatbubble-outline' },
  phone: { name: 'Phone', benefit: 'Place and answer calls', icon: 'call-outline' },
  contacts: { name: 'Contacts', benefit: 'See names, not numbers', icon: 'people-outline' },
  notificationAccess: {
    name: 'Notification access',
    benefit: 'See alerts on the computer',
    icon: 'notifications-outline',
  },
  photos: { name: 'Photos and media', benefit: 'Browse your pictures', icon: 'images-outline' },
  bluetooth: {
    name: 'Nearby devices',
    benefit: 'Call audio over Bluetooth',
    icon: 'bluetooth-outline',
  },
  accessibility: {
    name: 'Accessibility',
    benefit: 'Control this phone remotely',
    icon: 'accessibility-outline',
  },
  postNotifications: {
    name: 'Show notifications',
    benefit: 'Link status and incoming files',
    icon: 'alert-circle-outline',
  },
  background: {
    name: 'Run in background',
    benefit: 'Stay linked while locked',
    icon: 'battery-charging-outline',
  },
};
