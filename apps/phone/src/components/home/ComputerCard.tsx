import { MOTION } from '@nearside/design';
import type { Peer } from '@nearside/link';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Action } from '../../hooks/use-action';
import { useComputerName, useConnectionStatus } from '../../hooks/use-computers';
import { useLastSeenText } from '../../hooks/use-last-seen-text';
import { SPACING } from '../../theme';
import { LinkIllustration } from '../illustrations/LinkIllustration';
import { AppText, Button, Card } from '../ui';
import { ConnectionBadge } from './ConnectionBadge';

interface ComputerCardProps {
  peer: Peer;
  reconnect: Action<[]>;
}

export function ComputerCard({ peer, reconnect }: ComputerCardProps) {
  const router = useRouter();
  const name = useComputerName(peer);
  const status = useConnectionStatus(peer);
  const lastSeenText = useLastSeenText(peer);

  return (
    <Card isPadded style={styles.card}>
      <Animated.View key={status} entering={FadeIn.duration(MOTION.transitionMs)}>
        <LinkIllustration status={status} />
      </Animated.View>
      <View style={styles.identity}>
        <AppText variant="headline" isCentered maxFontSizeMultiplier={1.6}>
          {name}
        </AppText>
        <ConnectionBadge status={status} />
        <AppText variant="caption" color="textTertiary" isCentered>
          {status === 'paused' ? 'Nothing is shared until you resume' : lastSeenText}
        </AppText>
      </View>
      {status === 'offline' && (
        <View style={styles.actions}>
          <Button
            icon="refresh"
            label="Reconnect"
            isLoading={reconnect.isPending}
            onPress={reconnect.run}
          />
          <Button
            variant="plain"
            label="Why can’t I connect?"
            onPress={() => router.navigate('/connection-help')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  identity: { alignItems: 'center', gap: SPACING.sm },
  actions: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
});
