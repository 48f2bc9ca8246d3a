import type { Peer } from '@nearside/link';
import { FEATURE_IDS, type FeatureId } from '@nearside/protocol';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { useIsModelSupported } from '../../hooks/use-settings';
import { Section } from '../ui';
import { FeatureToggle } from './FeatureToggle';

const SECTION_TITLES = ['Keep in touch', 'Share', 'Remote control'] as const;

const FEATURE_SECTIONS: Record<FeatureId, (typeof SECTION_TITLES)[number]> = {
  messages: 'Keep in touch',
  calls: 'Keep in touch',
  notifications: 'Keep in touch',
  photos: 'Share',
  files: 'Share',
  clipboard: 'Share',
  links: 'Share',
  apps: 'Remote control',
  screen: 'Remote control',
  a11y: 'Remote control',
  media: 'Remote control',
  ring: 'Remote control',
};

export function FeatureToggles({ peer }: { peer: Peer }) {
  const unsupportedNote = useUnsupportedNote();
  return SECTION_TITLES.map((title) => (
    <Section
      key={title}
      title={title}
      footnote={title === 'Remote control' ? unsupportedNote : undefined}
    >
      {FEATURE_IDS.filter((feature) => FEATURE_SECTIONS[feature] === title).map((feature) => (
        <FeatureToggle key={feature} peer={peer} feature={feature} />
      ))}
    </Section>
  ));
}

/** Says why some toggles are unsupported; undefined on a supported model. */
function useUnsupportedNote(): string | undefined {
  const { supportedModels, services } = useRuntime();
  const hasModelList = useStore(supportedModels.store, ({ models }) => models.length > 0);
  if (useIsModelSupported()) return undefined;
  if (hasModelList)
    return `${services.device.model} is not on the list of models that support every feature.`;
  return services.backend
    ? 'Some features stay off until the list of supported models has downloaded. Connect to the internet.'
    : 'Some features are off because this build has no server to get the list of supported models from.';
}
