import { formatClockTime } from '@nearside/design';
import { getErrorText } from '@nearside/protocol';
import { View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import type { ActivityAction, ActivityEntry } from '../../runtime/activity';
import { defineStyles, RADII, ROW_TEXT_MIN_WIDTH, SPACING, TONE_COLORS } from '../../theme';
import { AppText, CardSegment, Icon, IconButton, IconTile, ProgressBar, Touchable } from '../ui';
import {
  describeEntry,
  describeProgress,
  getEntryTitle,
  KIND_ICONS,
  STATUS_TEXTS,
} from './activity-texts';
import { useComputerLabel } from './use-computer-label';

const TAP_HINTS = { retry: 'Tries again', open: 'Opens it' };

interface ActivityRowProps {
  entry: ActivityEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** A tap retries or opens the entry. Cancel needs its own button, so that no stray tap cancels. */
export function ActivityRow({ entry, isFirstOfDay, isLastOfDay }: ActivityRowProps) {
  const styles = useStyles();
  const { activity } = useRuntime();
  const runAction = useAction((action: ActivityAction) => activity.runAction(entry, action));
  const tapAction = entry.actions?.find((action) => action !== 'cancel');
  const canCancel = entry.actions?.includes('cancel');

  return (
    <CardSegment role="listitem" isFirst={isFirstOfDay} isLast={isLastOfDay}>
      <View style={styles.header}>
        {tapAction ? (
          <Touchable
            feedback="tint"
            accessibilityHint={TAP_HINTS[tapAction]}
            onPress={() => runAction.run(tapAction)}
            style={styles.summary}
          >
            <EntrySummary entry={entry} tapAction={tapAction} />
          </Touchable>
        ) : (
          <View accessible style={styles.summary}>
            <EntrySummary entry={entry} />
          </View>
        )}
        {canCancel && (
          <View style={styles.cancel}>
            <IconButton
              icon="close-circle-outline"
              label={`Cancel ${entry.title}`}
              onPress={() => runAction.run('cancel')}
            />
          </View>
        )}
      </View>
      {entry.status === 'transferring' && (
        <View style={styles.progress}>
          <ProgressBar key={entry.id} label={entry.title} progress={entry.progress ?? 0} />
          <AppText variant="label" color="textSecondary" style={styles.progressText}>
            {describeProgress(entry)}
          </AppText>
        </View>
      )}
    </CardSegment>
  );
}

function EntrySummary({ entry, tapAction }: { entry: ActivityEntry; tapAction?: ActivityAction }) {
  const styles = useStyles();
  const computerLabel = useComputerLabel(entry.pairingId);
  const { label, tone } = STATUS_TEXTS[entry.status];
  const statusColor = TONE_COLORS[tone].foreground;
  const errorText = entry.error && entry.status !== 'cancelled' ? getErrorText(entry.error) : null;
  return (
    <>
      <IconTile name={KIND_ICONS[entry.kind]} tone={tone === 'success' ? 'accent' : tone} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="strong" numberOfLines={2} style={styles.mainText}>
            {getEntryTitle(entry)}
          </AppText>
          <AppText variant="mono" color="textTertiary" style={styles.time}>
            {formatClockTime(entry.createdAt)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary" style={styles.mainText}>
            <AppText variant="label" color={statusColor} style={styles.status}>
              {label}
            </AppText>
            {` · ${describeEntry(entry, computerLabel)}`}
          </AppText>
          {tapAction === 'open' && <Icon name="open-outline" size={18} color="accent" />}
        </View>
        {(errorText !== null || tapAction === 'retry') && (
          <View style={[styles.line, styles.failure]}>
            <AppText variant="caption" color={statusColor} style={styles.mainText}>
              {errorText}
            </AppText>
            {tapAction === 'retry' && (
              <View style={styles.retry}>
                <Icon name="refresh" size={14} color="accent" />
                <AppText variant="label" color="accent">
                  Retry
                </AppText>
              </View>
            )}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  header: { flexDirection: 'row' },
  summary: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  mainText: { flexGrow: 1, flexShrink: 1, flexBasis: ROW_TEXT_MIN_WIDTH },
  time: { marginTop: 2 },
  status: { fontSize: 13, lineHeight: 18 },
  failure: { alignItems: 'center', rowGap: SPACING.xs, marginTop: 2 },
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: palette.accentSoft,
  },
  cancel: { marginTop: 6, marginLeft: -SPACING.md },
  progress: { gap: 6, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  progressText: { fontVariant: ['tabular-nums'] },
}));
