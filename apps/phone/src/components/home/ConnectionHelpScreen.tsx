import {
  formatRelativeTime,
  type Cause,
  type RouteAdvice,
  type RouteStatus,
} from '@nearside/design';
import type { Peer } from '@nearside/link';
import { View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useConnectionStatus, useIsPaused, useSelectedPeer } from '../../hooks/use-computers';
import { useConnectionAdvice } from '../../hooks/use-connection-advice';
import { useNow } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-settings';
import { defineStyles, SPACING, TONE_COLORS, type Tone } from '../../theme';
import { LinkIllustration } from '../illustrations/LinkIllustration';
import { GrantButton } from '../permissions/GrantButton';
import { AppText, Banner, Button, Card, Row, Screen } from '../ui';
import { ComputerSelector } from './ComputerSelector';
import { CONNECTION_STYLES } from './ConnectionBadge';

const STATUS_TONES: Record<RouteStatus, Tone> = {
  connected: 'success',
  standby: 'neutral',
  off: 'neutral',
  waiting: 'accent',
  failed: 'error',
};

export function ConnectionHelpScreen() {
  const { link, pause } = useRuntime();
  const peer = useSelectedPeer();
  const isPaused = useIsPaused();
  const reconnect = useAction(() => link.reconnect());

  if (!peer) return null;
  return (
    <Screen
      title="Why can’t I connect?"
      hasBackButton
      footer={
        <Button
          icon="refresh"
          label="Try again now"
          isLoading={reconnect.isPending}
          onPress={reconnect.run}
        />
      }
    >
      <ComputerSelector selectedPeer={peer} />
      {isPaused && (
        <Banner
          tone="warning"
          icon="pause"
          title="Nearside is paused"
          message="Nothing is shared until you resume."
          action={{ label: 'Resume', onPress: () => pause.setPaused(false) }}
        />
      )}
      <Advice peer={peer} />
    </Screen>
  );
}

function Advice({ peer }: { peer: Peer }) {
  const styles = useStyles();
  const status = useConnectionStatus(peer);
  const { generalCauses, routes } = useConnectionAdvice(peer);

  return (
    <>
      <LinkIllustration status={status} />
      {generalCauses.map((cause) => (
        <Card key={cause.id} style={styles.generalCause}>
          <CauseDetails cause={cause} />
        </Card>
      ))}
      {routes.map((advice) => (
        <RouteCard key={advice.route} advice={advice} />
      ))}
    </>
  );
}

function RouteCard({ advice }: { advice: RouteAdvice }) {
  const styles = useStyles();
  const now = useNow();
  const { route, name, status, statusText, lastAttemptAt, causes } = advice;
  const tone = STATUS_TONES[status];
  return (
    <Card style={styles.route}>
      <Row
        icon={CONNECTION_STYLES[route].icon}
        tone={tone}
        title={name}
        subtitle={
          lastAttemptAt === null
            ? 'Not tried yet'
            : `Tried ${formatRelativeTime(lastAttemptAt, now)}`
        }
        trailing={
          <AppText variant="label" color={TONE_COLORS[tone].foreground}>
            {statusText}
          </AppText>
        }
      />
      {causes.map((cause) => (
        <View key={cause.id} style={styles.routeCause}>
          <CauseDetails cause={cause} />
        </View>
      ))}
    </Card>
  );
}

function CauseDetails({ cause }: { cause: Cause }) {
  const styles = useStyles();
  const [, setIsRelayAllowed] = useSetting('isRelayAllowed');
  return (
    <View style={styles.cause}>
      <AppText variant="strong">{cause.title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {cause.fix}
      </AppText>
      {cause.id === 'relayOff' && (
        <Button
          isCompact
          variant="tonal"
          label="Allow relay"
          onPress={() => setIsRelayAllowed(true)}
        />
      )}
      {cause.id === 'batteryRestriction' && <GrantButton permission="background" />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  generalCause: { borderColor: palette.warningSoft, backgroundColor: palette.warningSoft },
  route: { paddingVertical: SPACING.xs },
  routeCause: { borderTopWidth: 1, borderColor: palette.hairline },
  cause: {
    alignItems: 'flex-start',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
