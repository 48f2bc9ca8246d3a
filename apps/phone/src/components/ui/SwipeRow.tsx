import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../hooks/use-runtime';
import { QUICK_TIMING, RADII, SPACING, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ARM_DISTANCE = 84;
const MAX_DISTANCE = 168;
const ACTIVATION_DISTANCE = 16;

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: 'accent' | 'error';
  onTrigger(): void;
}

interface SwipeRowProps {
  /** Revealed by a swipe to the right. */
  leftAction: SwipeAction;
  /** Revealed by a swipe to the left. */
  rightAction: SwipeAction;
  children: ReactNode;
}

/** The props that offer `actions` to a screen reader, for the row's focusable element. */
export function getSwipeAccessibilityProps(actions: SwipeAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: (event) =>
      actions.find(({ label }) => label === event.nativeEvent.actionName)?.onTrigger(),
  };
}

/** Triggers an action when the row is released beyond `ARM_DISTANCE`. */
export function SwipeRow({ leftAction, rightAction, children }: SwipeRowProps) {
  const { haptics } = useServices();
  const offset = useSharedValue(0);
  const playThreshold = () => haptics.play('threshold');
  const triggerAction = (distance: number) => (distance > 0 ? leftAction : rightAction).onTrigger();

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      const wasArmed = Math.abs(offset.get()) >= ARM_DISTANCE;
      if (!wasArmed && Math.abs(translationX) >= ARM_DISTANCE) scheduleOnRN(playThreshold);
      offset.set(clamp(translationX, -MAX_DISTANCE, MAX_DISTANCE));
    })
    .onEnd(({ translationX }, isCompleted) => {
      'worklet';
      if (isCompleted && Math.abs(translationX) >= ARM_DISTANCE)
        scheduleOnRN(triggerAction, translationX);
      offset.set(withTiming(0, QUICK_TIMING));
    });
  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={styles.container}>
      <Lane action={leftAction} direction={1} offset={offset} />
      <Lane action={rightAction} direction={-1} offset={offset} />
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={translation}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

interface LaneProps {
  action: SwipeAction;
  /** The sign of the offsets that reveal this lane. */
  direction: 1 | -1;
  offset: SharedValue<number>;
}

function Lane({ action, direction, offset }: LaneProps) {
  const backgroundColor = usePalette()[action.color];
  const alignItems = direction > 0 ? 'flex-start' : 'flex-end';
  const visibility = useAnimatedStyle(() => ({
    opacity: clamp((offset.get() * direction) / ARM_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.lane, { backgroundColor, alignItems }, visibility]}
    >
      <View style={styles.laneContent}>
        <Icon name={action.icon} size={22} color="onAccent" />
        <AppText variant="label" color="onAccent">
          {action.label}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: RADII.lg },
  lane: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  laneContent: { alignItems: 'center', gap: SPACING.xs },
});
