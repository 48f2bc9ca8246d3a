import { FEATURE_TEXTS, PERMISSION_NAMES } from '@nearside/design';
import type { Peer } from '@nearside/link';
import { FEATURES, type FeatureId, type PermissionId } from '@nearside/protocol';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/use-action';
import { useConnectionStatus } from '../../hooks/use-computers';
import { useRuntime } from '../../hooks/use-runtime';
import { useIsModelSupported } from '../../hooks/use-settings';
import { ROW_TEXT_MIN_WIDTH, SPACING } from '../../theme';
import { TOGGLE_DISCLOSURES } from '../extensions';
import { GrantButton } from '../permissions/GrantButton';
import { AppText, ROW_ICON_SIZE, SwitchRow } from '../ui';
import { FEATURE_ICONS } from './feature-icons';

const LAN_ONLY_FEATURES: FeatureId[] = ['apps', 'screen', 'a11y'];

interface FeatureToggleProps {
  peer: Peer;
  feature: FeatureId;
}

export function FeatureToggle({ peer, feature }: FeatureToggleProps) {
  const { toggles, permissions } = useRuntime();
  const isEnabled = useStore(toggles.store, () =>
    toggles.listEnabled(peer.pairingId).includes(feature),
  );
  const missingPermission = useStore(permissions.store, (statuses) =>
    FEATURES[feature].permissions.find((permission) => statuses[permission] !== 'granted'),
  );
  const isUnsupported = !useIsModelSupported() && FEATURES[feature].needsSupportedModel;
  const needsLan = useConnectionStatus(peer) === 'relay' && LAN_ONLY_FEATURES.includes(feature);
  const save = useAction((isOn: boolean) => toggles.setEnabled(peer.pairingId, feature, isOn));
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  const Disclosure = TOGGLE_DISCLOSURES[feature];
  const { name, description } = FEATURE_TEXTS[feature];
  const row = { icon: FEATURE_ICONS[feature], title: name };

  function change(isOn: boolean) {
    if (isOn && Disclosure) setIsDisclosureOpen(true);
    else save.run(isOn);
  }

  function acceptDisclosure() {
    setIsDisclosureOpen(false);
    save.run(true);
  }

  if (isUnsupported) {
    return (
      <SwitchRow
        {...row}
        subtitle="Unsupported on this phone"
        isOn={false}
        isDisabled
        onChange={change}
      />
    );
  }
  return (
    <>
      <SwitchRow
        {...row}
        subtitle={needsLan ? 'Works on the local network only' : description}
        isOn={isEnabled}
        onChange={change}
      />
      {isEnabled && missingPermission && <PermissionFix permission={missingPermission} />}
      {isDisclosureOpen && Disclosure && (
        <Disclosure
          peer={peer}
          onAccept={acceptDisclosure}
          onClose={() => setIsDisclosureOpen(false)}
        />
      )}
    </>
  );
}

function PermissionFix({ permission }: { permission: PermissionId }) {
  const isUnavailable = useStore(
    useRuntime().permissions.store,
    (statuses) => statuses[permission] === 'unavailable',
  );
  return (
    <View style={styles.fix}>
      <AppText variant="caption" color="warning" style={styles.reason}>
        {isUnavailable
          ? 'Unavailable on this phone'
          : `Needs permission: ${PERMISSION_NAMES[permission]}`}
      </AppText>
      {!isUnavailable && <GrantButton permission={permission} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fix: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
    paddingLeft: SPACING.lg + ROW_ICON_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: ROW_TEXT_MIN_WIDTH },
});
