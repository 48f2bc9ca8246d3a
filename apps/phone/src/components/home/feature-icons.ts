import type { FeatureId } from '@nearside/protocol';
import type { IconName } from '../ui';

export const FEATURE_ICONS: Record<FeatureId, IconName> = {
  messages: 'chatbubble-outline',
  calls: 'call-outline',
  notifications: 'notifications-outline',
  photos: 'images-outline',
  files: 'document-outline',
  clipboard: 'clipboard-outline',
  apps: 'apps-outline',
  screen: 'phone-portrait-outline',
  a11y: 'accessibility-outline',
  media: 'musical-notes-outline',
  ring: 'volume-high-outline',
  links: 'link-outline',
};
