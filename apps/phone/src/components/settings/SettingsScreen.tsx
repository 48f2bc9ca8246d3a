import { useRouter } from 'expo-router';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { useIsModelSupported, useSetting } from '../../hooks/use-settings';
import { SETTINGS_ROWS } from '../extensions';
import { Row, Screen, Section, SwitchRow } from '../ui';
import { AppearanceRow } from './AppearanceRow';
import { ConnectionSection } from './ConnectionSection';
import { DeleteDataRow } from './DeleteDataRow';
import { PendingDeletionBanner } from './PendingDeletionBanner';
import { TileRow } from './TileRow';

export function SettingsScreen({ hasBackButton = false }: { hasBackButton?: boolean }) {
  const router = useRouter();
  const { backend, device } = useRuntime().services;
  return (
    <Screen title="Settings" hasBackButton={hasBackButton}>
      <PendingDeletionBanner />
      <ConnectionSection />
      <SharingSection />
      <Section title="This phone">
        <PermissionsRow />
        <AppearanceRow />
        <TileRow />
      </Section>
      <Section title="Nearside">
        {backend ? (
          <Row
            icon="chatbox-ellipses-outline"
            title="Send feedback"
            subtitle="Ask for a feature or report a fault"
            onPress={() => router.navigate('/feedback')}
          />
        ) : (
          <Row
            icon="chatbox-ellipses-outline"
            tone="neutral"
            title="Send feedback"
            subtitle="Not available in this build"
          />
        )}
        <Row
          icon="information-circle-outline"
          title="About"
          subtitle={`Version ${device.appVersion}`}
          onPress={() => router.navigate('/about')}
        />
        <DeleteDataRow />
      </Section>
    </Screen>
  );
}

function SharingSection() {
  const [isMobileDataAllowed, setIsMobileDataAllowed] = useSetting('isMobileDataAllowed');
  const [isAutoSyncEnabled, setIsAutoSyncEnabled] = useSetting('isClipboardAutoSyncEnabled');
  const isModelSupported = useIsModelSupported();
  return (
    <Section title="Sharing">
      <SwitchRow
        icon="cellular-outline"
        title="Use mobile data"
        subtitle="For full-size photos and files"
        isOn={isMobileDataAllowed}
        onChange={setIsMobileDataAllowed}
      />
      <SwitchRow
        icon="clipboard-outline"
        title="Clipboard auto-sync"
        subtitle={isModelSupported ? 'While Nearside is open' : 'Unsupported on this phone'}
        isOn={isAutoSyncEnabled && isModelSupported}
        isDisabled={!isModelSupported}
        onChange={setIsAutoSyncEnabled}
      />
      {SETTINGS_ROWS.map((FeatureRow, index) => (
        <FeatureRow key={index} />
      ))}
    </Section>
  );
}

function PermissionsRow() {
  const router = useRouter();
  const statuses = Object.values(useStore(useRuntime().permissions.store));
  const grantedCount = statuses.filter((status) => status === 'granted').length;
  const availableCount = statuses.filter((status) => status !== 'unavailable').length;
  return (
    <Row
      icon="shield-checkmark-outline"
      title="Permissions"
      subtitle={`${grantedCount} of ${availableCount} granted`}
      onPress={() => router.navigate('/permissions')}
    />
  );
}
