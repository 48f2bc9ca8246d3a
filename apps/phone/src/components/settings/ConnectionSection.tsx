import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { usePeers } from '../../hooks/use-computers';
import { useServices } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-settings';
import { ChoiceRow, Row, Section } from '../ui';

const NO_BACKEND_NOTE =
  'This build has no Firebase configuration, so it works on the local network only. The relay, feedback and features for supported models are missing.';

export function ConnectionSection() {
  const router = useRouter();
  const hasBackend = useServices().backend !== null;
  const isPaired = usePeers().length > 0;
  const [isRelayAllowed, setIsRelayAllowed] = useSetting('isRelayAllowed');
  const isRelayUsed = isRelayAllowed && hasBackend;

  return (
    <Section title="Connection" footnote={hasBackend ? undefined : NO_BACKEND_NOTE}>
      <View role="radiogroup" aria-label="Connection preference">
        <ChoiceRow
          role="radio"
          icon="cloud-outline"
          title="Allow relay"
          subtitle={hasBackend ? 'Any network, still encrypted' : 'Not available in this build'}
          isChecked={isRelayUsed}
          isDisabled={!hasBackend}
          onPress={() => setIsRelayAllowed(true)}
        />
        <ChoiceRow
          role="radio"
          icon="wifi-outline"
          title="Local only"
          subtitle="Only on the same network"
          isChecked={!isRelayUsed}
          onPress={() => setIsRelayAllowed(false)}
        />
      </View>
      {isPaired && (
        <Row
          icon="help-buoy-outline"
          title="Why can’t I connect?"
          subtitle="Check each route"
          onPress={() => router.navigate('/connection-help')}
        />
      )}
    </Section>
  );
}
