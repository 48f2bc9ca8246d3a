import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { defineStyles, QUICK_TIMING, RADII } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles();
  const fillScale = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(progress, QUICK_TIMING) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillScale]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: palette.raised,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: palette.accent },
}));
