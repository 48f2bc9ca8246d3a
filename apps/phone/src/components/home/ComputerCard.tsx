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
import { LikelyCause } from './LikelyCause';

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
      <Animated.View
        key={status}
        entering={FadeIn.duration(MOTION.transitionMs)}
        style={styles.column}
      >
        <LinkIllustration status={status} />
      </Animated.View>
      <View style={[styles.column, styles.identity]}>
        <AppText variant="heading" isCentered>
          {name}
        </AppText>
        <ConnectionBadge status={status} />
        <AppText variant="caption" color="textTertiary" isCentered>
          {status === 'paused' ? 'Nothing is shared until you resume' : lastSeenText}
        </AppText>
      </View>
      {status === 'offline' && (
        <View style={styles.actions}>
          <LikelyCause peer={peer} />
          <Button
            icon="refresh"
            label="Reconnect"
            isLoading={reconnect.isPending}
            onPress={reconnect.run}
            style={styles.reconnect}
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
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // Two columns fit side by side only in landscape and on tablets.
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  identity: { alignItems: 'center', gap: SPACING.sm },
  actions: { width: '100%', marginTop: SPACING.xs, marginBottom: -SPACING.sm },
  reconnect: { marginTop: SPACING.sm },
});
