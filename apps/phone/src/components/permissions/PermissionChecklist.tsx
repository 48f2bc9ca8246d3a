import { FEATURE_TEXTS, PERMISSION_NAMES } from '@nearside/design';
import {
  FEATURE_IDS,
  FEATURES,
  getErrorText,
  PERMISSION_IDS,
  type PermissionId,
} from '@nearside/protocol';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { useIsModelSupported } from '../../hooks/use-settings';
import type { PermissionStatus } from '../../platform/permissions';
import { FEATURE_ICONS } from '../home/feature-icons';
import { Icon, Row, Section, type RowContentProps } from '../ui';
import { GrantButton } from './GrantButton';
import { PERMISSION_TEXTS } from './permission-texts';
import { RestrictedSettingsHelp } from './RestrictedSettingsHelp';

const LINK_PERMISSIONS: PermissionId[] = ['postNotifications', 'background'];
const FEATURE_PERMISSIONS = PERMISSION_IDS.filter((id) => !LINK_PERMISSIONS.includes(id));
const MODEL_LIMITED_FEATURES = FEATURE_IDS.filter((id) => FEATURES[id].needsSupportedModel);

/** How each status changes a row, whose subtitle is otherwise the permission's benefit. */
const STATUS_CONTENT: Record<PermissionStatus, Partial<RowContentProps>> = {
  denied: {},
  blocked: { tone: 'warning', subtitle: 'Blocked in Android’s App info', subtitleColor: 'warning' },
  unavailable: { tone: 'neutral', subtitle: 'Unavailable on this phone', trailing: null },
  granted: {
    tone: 'success',
    subtitle: 'Granted',
    subtitleColor: 'success',
    trailing: <Icon name="checkmark-circle" size={24} color="success" />,
  },
};

export function PermissionChecklist() {
  const isModelSupported = useIsModelSupported();
  return (
    <>
      <Section title="To stay connected">
        {LINK_PERMISSIONS.map((id) => (
          <PermissionRow key={id} permission={id} />
        ))}
      </Section>
      <Section title="For each feature">
        {FEATURE_PERMISSIONS.map((id) => (
          <PermissionRow key={id} permission={id} />
        ))}
      </Section>
      <RestrictedSettingsHelp />
      {!isModelSupported && (
        <Section title="On some models only">
          {MODEL_LIMITED_FEATURES.map((id) => (
            <Row
              key={id}
              icon={FEATURE_ICONS[id]}
              tone="neutral"
              title={FEATURE_TEXTS[id].name}
              subtitle={getErrorText('model_unsupported')}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function PermissionRow({ permission }: { permission: PermissionId }) {
  const status = useStore(useRuntime().permissions.store, (statuses) => statuses[permission]);
  const { benefit, icon } = PERMISSION_TEXTS[permission];
  return (
    <Row
      icon={icon}
      title={PERMISSION_NAMES[permission]}
      subtitle={benefit}
      trailing={<GrantButton permission={permission} />}
      {...STATUS_CONTENT[status]}
    />
  );
}
