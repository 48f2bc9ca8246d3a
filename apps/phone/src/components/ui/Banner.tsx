import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, usePalette, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** An inline notice. With the `error` tone it is an alert. */
export function Banner({ icon, title, message, tone = 'accent', action }: BannerProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = usePalette()[background];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {message && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
        {action && <Button {...action} isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.lg },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: SPACING.xs, marginBottom: -6 },
});
