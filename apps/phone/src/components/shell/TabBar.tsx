import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../../hooks/use-runtime';
import { defineStyles, RADII, SPACING, TAB_BAR_HEIGHT, TRANSITION_TIMING } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../ui';

const RAIL_WIDTH = 88;

/** In the order of the navigator's routes. */
export const TABS = [
  { name: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'activity', label: 'Activity', icon: 'time-outline', selectedIcon: 'time' },
  { name: 'devices', label: 'Devices', icon: 'laptop-outline', selectedIcon: 'laptop' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
] as const satisfies { name: string; label: string; icon: IconName; selectedIcon: IconName }[];

const TAB_PERCENT = 100 / TABS.length;

export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const selectedIndex = state.index;
  const indicatorPosition = useAnimatedStyle(() => {
    const position = withTiming(`${selectedIndex * TAB_PERCENT}%` as const, TRANSITION_TIMING);
    return isRail ? { top: position, left: 0 } : { top: 0, left: position };
  });
  const safeArea = isRail
    ? { paddingLeft: insets.left, paddingTop: insets.top, paddingBottom: insets.bottom }
    : { paddingBottom: insets.bottom };

  return (
    <View style={[isRail ? styles.rail : styles.bar, safeArea]}>
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ name, label, icon, selectedIcon }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'accent' : 'textTertiary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => {
                haptics.play('selection');
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
              <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
        <Animated.View
          style={[
            styles.indicatorSlot,
            isRail ? styles.railSlot : styles.barSlot,
            indicatorPosition,
          ]}
        >
          <View style={isRail ? styles.railIndicator : styles.barIndicator} />
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.bar },
  rail: {
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.bar,
  },
  barTabs: { minHeight: TAB_BAR_HEIGHT, flexDirection: 'row' },
  railTabs: { flex: 1, width: RAIL_WIDTH, maxHeight: 360 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
  },
  indicatorSlot: {
    pointerEvents: 'none',
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  barSlot: { width: `${TAB_PERCENT}%`, height: 3 },
  railSlot: { width: 3, height: `${TAB_PERCENT}%` },
  barIndicator: { width: 28, height: 3, borderRadius: RADII.pill, backgroundColor: palette.accent },
  railIndicator: {
    width: 3,
    height: 28,
    borderRadius: RADII.pill,
    backgroundColor: palette.accent,
  },
}));
