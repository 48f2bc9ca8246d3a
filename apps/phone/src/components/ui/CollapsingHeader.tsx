import type { ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useGoBack } from '../../hooks/use-go-back';
import { defineStyles, HEADER_BAR_HEIGHT, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

/** The scroll offsets between which the large title hands over to the bar's title. */
const COLLAPSE_RANGE = [16, 52];

export interface HeaderProps {
  title: string;
  /** Shows the Back button. Tab screens have none. */
  hasBackButton?: boolean;
  /** A control beside the large title. */
  headerAction?: ReactNode;
}

interface HeaderPartProps extends HeaderProps {
  scrollOffset: SharedValue<number>;
}

/** Returns the offset for both header parts, and the props that make a scroll view report it. */
export function useCollapsingHeader() {
  const scrollOffset = useSharedValue(0);
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    scrollOffset.set(event.nativeEvent.contentOffset.y);
  return { scrollOffset, scrollProps: { onScroll, scrollEventThrottle: 16 } };
}

/** The first item of the scrolling content. */
export function LargeTitle({ title, hasBackButton, headerAction, scrollOffset }: HeaderPartProps) {
  const styles = useStyles();
  const collapse = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(scrollOffset.get(), COLLAPSE_RANGE, [1, 0.8], 'clamp') }],
  }));
  return (
    <View
      style={[styles.largeTitleRow, { paddingTop: hasBackButton ? HEADER_BAR_HEIGHT : SPACING.lg }]}
    >
      <Animated.View style={[styles.largeTitle, collapse]}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
      </Animated.View>
      {headerAction}
    </View>
  );
}

/** Drawn over the scrolling content; it gains a fill and the title as the content scrolls. */
export function HeaderBar({ title, hasBackButton, scrollOffset }: HeaderPartProps) {
  const styles = useStyles();
  const goBack = useGoBack();
  const reveal = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), COLLAPSE_RANGE, [0, 1], 'clamp'),
  }));
  return (
    <>
      <Animated.View
        aria-hidden
        style={[styles.bar, hasBackButton && styles.barWithBackButton, reveal]}
      >
        <AppText variant="heading" numberOfLines={1} style={styles.barTitle}>
          {title}
        </AppText>
      </Animated.View>
      {hasBackButton && (
        <View style={styles.backButton}>
          <IconButton icon="arrow-back" label="Back" color="text" onPress={goBack} />
        </View>
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  largeTitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  largeTitle: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    justifyContent: 'center',
    transformOrigin: 'left',
  },
  bar: {
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEADER_BAR_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  barWithBackButton: { paddingLeft: HEADER_BAR_HEIGHT },
  barTitle: { fontSize: 18 },
  backButton: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
}));
