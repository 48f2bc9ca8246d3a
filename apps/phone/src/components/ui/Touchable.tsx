import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme';

/** Keeps a row from flashing when the touch starts a scroll. */
const ROW_PRESS_DELAY_MS = 80;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `tint` suits rows, which have no fill of their own; `fade` suits controls. */
  feedback?: 'tint' | 'fade';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', style, ...pressableProps }: TouchableProps) {
  const palette = usePalette();
  const pressedStyle =
    feedback === 'tint' ? { backgroundColor: palette.pressed } : { opacity: 0.74 };
  return (
    <Pressable
      role="button"
      unstable_pressDelay={feedback === 'tint' ? ROW_PRESS_DELAY_MS : 0}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
