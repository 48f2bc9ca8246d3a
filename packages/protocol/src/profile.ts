import { z } from 'zod';
import { FEATURES, type FeatureId, type PermissionId } from './catalog';

/** Ids are plain strings, so that a newer phone may report ones that this version lacks. */
const idListSchema = z.array(z.string().max(40)).max(100);

/** What the phone allows one computer to do. Both devices derive availability from it. */
export const phoneProfileSchema = z.object({
  model: z.string().max(100),
  /** ISO 3166-1 alpha-2 code in upper case, for numbers typed without a country code. */
  region: z.string().length(2).nullable(),
  isModelSupported: z.boolean(),
  isRelayAllowed: z.boolean(),
  enabledFeatures: idListSchema,
  grantedPermissions: idListSchema,
});
export type PhoneProfile = z.infer<typeof phoneProfileSchema>;

export type FeatureRefusal = 'model_unsupported' | 'feature_disabled' | 'permission_needed';

/** Returns why `feature` cannot be used, or null when it can. */
export function getFeatureRefusal(
  profile: PhoneProfile,
  feature: FeatureId,
  permissions: readonly PermissionId[] = FEATURES[feature].permissions,
): FeatureRefusal | null {
  if (FEATURES[feature].needsSupportedModel && !profile.isModelSupported) {
    return 'model_unsupported';
  }
  if (!profile.enabledFeatures.includes(feature)) return 'feature_disabled';
  return hasPermissions(profile, permissions) ? null : 'permission_needed';
}

export function hasPermissions(
  profile: PhoneProfile,
  permissions: readonly PermissionId[],
): boolean {
  return permissions.every((permission) => profile.grantedPermissions.includes(permission));
}
