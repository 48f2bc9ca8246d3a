import type { ErrorCode } from '@nearside/protocol';
import { ActivityIndicator } from 'react-native';
import { defineStyles, RADII, SPACING, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Home's badge already explains `offline` and `paused`. */
const REFUSAL_TEXTS: Partial<Record<ErrorCode, string>> = {
  feature_disabled: 'Turned off below',
  permission_needed: 'Needs permission',
  unsupported: 'Needs an update',
};

interface QuickActionProps {
  icon: IconName;
  label: string;
  /** Why the action is disabled, or null when it is enabled. */
  refusal: ErrorCode | null;
  onPress(): void;
  isLoading?: boolean;
}

/** A tile in Home's row of quick actions. */
export function QuickAction({
  icon,
  label,
  refusal,
  onPress,
  isLoading = false,
}: QuickActionProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isDisabled = refusal !== null;
  const refusalText = refusal && REFUSAL_TEXTS[refusal];
  return (
    <Touchable
      aria-label={refusalText ? `${label}, ${refusalText}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.tile, isDisabled && styles.disabledTile]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={24} color={isDisabled ? 'outline' : 'accent'} />
      )}
      <AppText variant="strong" color={isDisabled ? 'textTertiary' : 'accent'} isCentered>
        {label}
      </AppText>
      {refusalText && (
        <AppText variant="label" color="textTertiary" isCentered>
          {refusalText}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: palette.accentSoft,
    backgroundColor: palette.accentSoft,
  },
  disabledTile: { borderColor: palette.hairline, backgroundColor: palette.page },
  spinner: { height: 24 },
}));
