import { formatClockTime } from '@nearside/design';
import { getErrorText } from '@nearside/protocol';
import { View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import type { ActivityAction, ActivityEntry } from '../../runtime/activity';
import { defineStyles, RADII, SPACING, TONE_COLORS } from '../../theme';
import { AppText, Button, IconTile, ProgressBar, Touchable } from '../ui';
import {
  ACTION_LABELS,
  describeEntry,
  describeProgress,
  KIND_TEXTS,
  STATUS_TEXTS,
} from './activity-texts';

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
  const buttonAction = entry.actions?.find((action) => action === 'cancel');

  return (
    <View
      role="listitem"
      style={[styles.row, isFirstOfDay && styles.first, isLastOfDay && styles.last]}
    >
      {tapAction ? (
        <Touchable feedback="tint" onPress={() => runAction.run(tapAction)} style={styles.content}>
          <EntrySummary entry={entry} tapLabel={ACTION_LABELS[tapAction]} />
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <EntrySummary entry={entry} />
        </View>
      )}
      {(entry.status === 'transferring' || buttonAction) && (
        <View style={styles.footer}>
          <View style={styles.progress}>
            {entry.status === 'transferring' && (
              <>
                <ProgressBar key={entry.id} label={entry.title} progress={entry.progress ?? 0} />
                <AppText variant="label" color="textSecondary" style={styles.progressText}>
                  {describeProgress(entry)}
                </AppText>
              </>
            )}
          </View>
          {buttonAction && (
            <Button
              isCompact
              variant="secondary"
              label={ACTION_LABELS.cancel}
              accessibleName={`${ACTION_LABELS.cancel} ${entry.title}`}
              onPress={() => runAction.run(buttonAction)}
            />
          )}
        </View>
      )}
    </View>
  );
}

function EntrySummary({ entry, tapLabel }: { entry: ActivityEntry; tapLabel?: string }) {
  const styles = useStyles();
  const { label, tone } = STATUS_TEXTS[entry.status];
  return (
    <>
      <IconTile name={KIND_TEXTS[entry.kind].icon} tone={tone === 'success' ? 'accent' : tone} />
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {entry.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeEntry(entry)}
        </AppText>
        {entry.error && entry.status !== 'cancelled' && (
          <AppText variant="caption" color={TONE_COLORS[tone].foreground}>
            {getErrorText(entry.error)}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>
        <AppText variant="label" color={TONE_COLORS[tone].foreground}>
          {label}
        </AppText>
        <AppText variant="mono" color="textTertiary">
          {formatClockTime(entry.createdAt)}
        </AppText>
        {tapLabel && (
          <AppText variant="label" color="accent" style={styles.tapLabel}>
            {tapLabel}
          </AppText>
        )}
      </View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  last: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: 1 },
  trailing: { maxWidth: '35%', alignItems: 'flex-end', gap: SPACING.xs, paddingTop: 2 },
  tapLabel: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.accentSoft,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  progress: { flex: 1, gap: 6 },
  progressText: { fontVariant: ['tabular-nums'] },
}));
