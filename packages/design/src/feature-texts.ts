import type { FeatureId, PermissionId } from '@nearside/protocol';

export const PRODUCT_NAME = 'Nearside';
export const TAGLINE = 'Your phone, on your computer.';

export const FEATURE_TEXTS: Record<FeatureId, { name: string; description: string }> = {
  messages: { name: 'Messages', description: 'Read and answer texts' },
  calls: { name: 'Calls', description: 'Place and answer calls' },
  notifications: { name: 'Notifications', description: 'See and answer alerts' },
  photos: { name: 'Photos', description: 'Browse recent pictures' },
  files: { name: 'Files', description: 'Send files both ways' },
  clipboard: { name: 'Clipboard', description: 'Copy here, paste there' },
  apps: { name: 'Apps', description: 'Open them on the computer' },
  screen: { name: 'Screen', description: 'See and control this phone' },
  a11y: { name: 'Screen reader', description: 'Use phone apps by keyboard and speech' },
  media: { name: 'Media', description: 'Control what is playing' },
  ring: { name: 'Find phone', description: 'Ring it from the computer' },
  links: { name: 'Links', description: 'Send web pages both ways' },
};

export const PERMISSION_NAMES: Record<PermissionId, string> = {
  sms: 'SMS',
  phone: 'Phone',
  contacts: 'Contacts',
  notificationAccess: 'Notification access',
  photos: 'Photos and media',
  bluetooth: 'Nearby devices',
  accessibility: 'Accessibility',
  postNotifications: 'Show notifications',
  background: 'Run in background',
};

export type ConnectionStatus = 'lan' | 'relay' | 'offline' | 'paused';

export const CONNECTION_TEXTS: Record<ConnectionStatus, string> = {
  lan: 'Connected via local network',
  relay: 'Connected via relay',
  offline: 'Offline',
  paused: 'Paused',
};
