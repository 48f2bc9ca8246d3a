import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { View } from 'react-native';
import { useServices } from '../../hooks/use-runtime';
import { defineStyles, QUICK_TIMING, RADII } from '../../theme';
import { getRowLabel, RowContent, type RowContentProps } from './Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one touch target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, isDisabled = false, ...content }: SwitchRowProps) {
  const { haptics } = useServices();

  function toggle() {
    haptics.play('toggle');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      feedback="tint"
      aria-label={getRowLabel(content)}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggle}
    >
      <RowContent
        tone={isOn ? 'accent' : 'neutral'}
        {...content}
        trailing={<SwitchTrack isOn={isOn} isDisabled={isDisabled} />}
      />
    </Touchable>
  );
}

function SwitchTrack({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, QUICK_TIMING) },
      { scale: withTiming(isOn ? 1 : 0.75, QUICK_TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    width: 46,
    height: 28,
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  trackOn: { borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onAccent },
  disabled: { opacity: 0.4 },
}));
