export const PERMISSION_IDS = [
  'sms',
  'phone',
  'contacts',
  'notificationAccess',
  'photos',
  'bluetooth',
  'accessibility',
  'postNotifications',
  'background',
] as const;
export type PermissionId = (typeof PERMISSION_IDS)[number];

export interface FeatureRules {
  isEnabledByDefault: boolean;
  needsSupportedModel: boolean;
  permissions: readonly PermissionId[];
}

/** The features that have a toggle for each paired computer. */
export const FEATURES = {
  messages: { isEnabledByDefault: true, needsSupportedModel: false, permissions: ['sms'] },
  calls: { isEnabledByDefault: true, needsSupportedModel: false, permissions: ['phone'] },
  notifications: {
    isEnabledByDefault: true,
    needsSupportedModel: false,
    permissions: ['notificationAccess'],
  },
  photos: { isEnabledByDefault: true, needsSupportedModel: false, permissions: ['photos'] },
  files: { isEnabledByDefault: true, needsSupportedModel: false, permissions: [] },
  clipboard: { isEnabledByDefault: true, needsSupportedModel: true, permissions: [] },
  apps: { isEnabledByDefault: false, needsSupportedModel: true, permissions: [] },
  screen: { isEnabledByDefault: false, needsSupportedModel: true, permissions: [] },
  a11y: { isEnabledByDefault: false, needsSupportedModel: false, permissions: ['accessibility'] },
  media: {
    isEnabledByDefault: true,
    needsSupportedModel: false,
    permissions: ['notificationAccess'],
  },
  ring: { isEnabledByDefault: true, needsSupportedModel: false, permissions: [] },
  links: { isEnabledByDefault: true, needsSupportedModel: false, permissions: [] },
} as const satisfies Record<string, FeatureRules>;
export type FeatureId = keyof typeof FEATURES;

export const FEATURE_IDS = Object.keys(FEATURES) as FeatureId[];
