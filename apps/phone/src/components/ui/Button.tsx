import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE, usePalette, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'raised' },
  tonal: { foreground: 'accent', background: 'accentSoft' },
  destructive: { foreground: 'onAccent', background: 'error' },
  plain: { foreground: 'accent', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

const DISABLED_COLORS = { foreground: 'textTertiary', background: 'raised' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A pill for use inside a row. Its touch target keeps the full size. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibleName = label,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          isCompact ? styles.compact : styles.regular,
          background && { backgroundColor: palette[background] },
        ]}
      >
        <View style={[styles.content, isLoading && styles.invisible]}>
          {icon && <Icon name={icon} size={isCompact ? 16 : 20} color={foreground} />}
          <AppText
            variant="strong"
            color={foreground}
            isCentered
            style={[styles.label, isCompact && styles.compactLabel]}
          >
            {label}
          </AppText>
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={palette[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps) {
  return (
    <Touchable
      feedback="tint"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  regular: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
  invisible: { opacity: 0 },
  iconButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
