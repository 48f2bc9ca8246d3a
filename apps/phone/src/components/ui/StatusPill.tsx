import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, usePalette, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusPillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A screen reader announces each change of `label`. */
export function StatusPill({ label, icon, tone }: StatusPillProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = usePalette()[background];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} size={15} color={foreground} />
      <AppText
        accessibilityLiveRegion="polite"
        variant="label"
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 30,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
  },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
