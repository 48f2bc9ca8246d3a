import { FEATURE_TEXTS, PERMISSION_NAMES } from '@nearside/design';
import type { FeatureId } from '@nearside/protocol';
import type { PhoneSummary } from '../api';
import type { IllustrationName, Tone } from '../components';
import { listMissingPermissions, type FeatureRequirements, type Refusal } from './phones';

export interface RefusalText {
  illustration: IllustrationName;
  tone: Tone;
  title: string;
  fix: string;
}

export function describeRefusal(
  refusal: Refusal,
  phone: PhoneSummary,
  feature: FeatureId,
  requirements: FeatureRequirements,
): RefusalText {
  const featureName = FEATURE_TEXTS[feature].name;
  switch (refusal) {
    case 'offline':
      return {
        illustration: 'offline',
        tone: 'neutral',
        title: 'Your phone is offline',
        fix: 'Nearside reconnects by itself as soon as it can reach your phone.',
      };
    case 'paused':
      return {
        illustration: 'paused',
        tone: 'warning',
        title: 'Nearside is paused on your phone',
        fix: 'Tap Resume in Nearside on your phone, in its notification or in quick settings.',
      };
    case 'feature_disabled':
      return {
        illustration: 'off',
        tone: 'info',
        title: 'Turned off on your phone',
        fix: `Open Nearside on your phone, go to Home, and turn on “${featureName}”.`,
      };
    case 'permission_needed': {
      const names = listMissingPermissions(phone, feature, requirements).map(
        (id) => PERMISSION_NAMES[id],
      );
      return {
        illustration: 'permission',
        tone: 'warning',
        title: 'Permission needed',
        fix: `Open Nearside on your phone, go to Settings, then Permissions, and allow ${names.join(' and ')}.`,
      };
    }
    case 'model_unsupported':
      return {
        illustration: 'unsupported',
        tone: 'neutral',
        title: 'Not supported on this phone',
        fix: `“${featureName}” works only on supported models, and ${phone.profile?.model || 'your phone'} is not on the list.`,
      };
    case 'local_network_required':
      return {
        illustration: 'network',
        tone: 'info',
        title: 'Local network required',
        fix: `“${featureName}” does not work through the relay. Connect your phone and this computer to the same network.`,
      };
  }
}
