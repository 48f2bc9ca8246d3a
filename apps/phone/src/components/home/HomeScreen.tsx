import type { Peer } from '@nearside/link';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useIsPaused, useSelectedPeer } from '../../hooks/use-computers';
import { useRuntime, useServices } from '../../hooks/use-runtime';
import { useIsBatteryRestricted } from '../../hooks/use-settings';
import { SPACING } from '../../theme';
import { HOME_BANNERS, HOME_NOTICES, QUICK_ACTIONS } from '../extensions';
import { Banner, Button, Screen } from '../ui';
import { ComputerCard } from './ComputerCard';
import { ComputerSelector } from './ComputerSelector';
import { FeatureToggles } from './FeatureToggles';

export function HomeScreen() {
  const { link } = useRuntime();
  const peer = useSelectedPeer();
  const reconnect = useAction(() => link.reconnect());

  // The last unpairing renders this screen once more before the router leaves it.
  if (!peer) return null;
  return (
    <Screen title="Home" headerAction={<PauseButton />} refresh={reconnect}>
      {HOME_BANNERS.map((FeatureBanner, index) => (
        <FeatureBanner key={index} />
      ))}
      <ComputerSelector selectedPeer={peer} />
      <ComputerCard peer={peer} reconnect={reconnect} />
      <QuickActions peer={peer} />
      <BackgroundBanner />
      {HOME_NOTICES.map((FeatureNotice, index) => (
        <FeatureNotice key={index} />
      ))}
      <FeatureToggles key={peer.pairingId} peer={peer} />
    </Screen>
  );
}

function PauseButton() {
  const { pause } = useRuntime();
  const { haptics } = useServices();
  const isPaused = useIsPaused();

  function togglePause() {
    haptics.play('toggle');
    pause.setPaused(!isPaused);
  }

  return isPaused ? (
    <Button isCompact icon="play" label="Resume" onPress={togglePause} />
  ) : (
    <Button isCompact variant="secondary" icon="pause" label="Pause" onPress={togglePause} />
  );
}

function QuickActions({ peer }: { peer: Peer }) {
  return (
    <View style={styles.quickActions}>
      {QUICK_ACTIONS.map((FeatureAction, index) => (
        <FeatureAction key={index} peer={peer} />
      ))}
    </View>
  );
}

function BackgroundBanner() {
  const router = useRouter();
  if (!useIsBatteryRestricted()) return null;
  return (
    <Banner
      tone="warning"
      icon="battery-half-outline"
      title="Android may cut the link"
      message="Let Nearside run in the background to stay connected while this phone is locked."
      action={{ label: 'Review permissions', onPress: () => router.navigate('/permissions') }}
    />
  );
}

const styles = StyleSheet.create({
  quickActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
