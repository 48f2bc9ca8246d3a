import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { defineStyles, RADII } from '../../theme';
import { Icon } from '../ui';

const PULSE_DURATION_MS = 700;
const PULSE_SCALE = 1.14;
const OUTER_DIAMETER = 156;

/** Reanimated skips the animation when the system asks for reduced motion. */
export function RingingPulse() {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.halo, styles.outerHalo, pulseStyle]} />
      <Animated.View style={[styles.halo, styles.innerHalo, pulseStyle]} />
      <View style={styles.center}>
        <Icon name="volume-high" size={36} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: { height: OUTER_DIAMETER * PULSE_SCALE, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: palette.accent },
  outerHalo: { width: OUTER_DIAMETER, height: OUTER_DIAMETER, opacity: 0.08 },
  innerHalo: { width: 114, height: 114, opacity: 0.16 },
  center: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.accent,
  },
}));
