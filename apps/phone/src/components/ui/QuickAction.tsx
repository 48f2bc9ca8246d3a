import { ActivityIndicator } from 'react-native';
import { defineStyles, RADII, SPACING, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface QuickActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** A tile in Home's row of quick actions. */
export function QuickAction({
  icon,
  label,
  onPress,
  isDisabled = false,
  isLoading = false,
}: QuickActionProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.tile}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette.accent} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={24} color={isDisabled ? 'outline' : 'accent'} />
      )}
      <AppText variant="label" color={isDisabled ? 'textTertiary' : 'text'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  spinner: { height: 24 },
}));
