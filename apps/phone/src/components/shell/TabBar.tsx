import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../../hooks/use-runtime';
import { defineStyles, RADII, SPACING, TAB_BAR_HEIGHT, TRANSITION_TIMING } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../ui';

const RAIL_MIN_WIDTH = 88;
const INDICATOR_WIDTH = 56;
const INDICATOR_OPACITY = 0.16;

/** In the order of the navigator's routes. */
export const TABS = [
  { name: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'activity', label: 'Activity', icon: 'time-outline', selectedIcon: 'time' },
  { name: 'devices', label: 'Devices', icon: 'laptop-outline', selectedIcon: 'laptop' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
] as const satisfies { name: string; label: string; icon: IconName; selectedIcon: IconName }[];

export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }) {
  const styles = useStyles();
  const safeArea = isRail
    ? { paddingLeft: insets.left, paddingTop: insets.top, paddingBottom: insets.bottom }
    : { paddingBottom: insets.bottom };

  return (
    <View style={[isRail ? styles.rail : styles.bar, safeArea]}>
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {TABS.map((tab, index) => (
          <Tab
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onSelect={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect(): void;
}

function Tab({ tab, isSelected, onSelect }: TabProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const color = isSelected ? 'accent' : 'textTertiary';
  const indicatorTransition = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? INDICATOR_OPACITY : 0, TRANSITION_TIMING),
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.5, TRANSITION_TIMING) }],
  }));

  function selectTab() {
    haptics.play('selection');
    onSelect();
  }

  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={styles.iconArea}>
        <Animated.View style={[styles.indicator, indicatorTransition]} />
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={21} color={color} />
      </View>
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {tab.label}
      </AppText>
    </Touchable>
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
  railTabs: { flex: 1, minWidth: RAIL_MIN_WIDTH, maxHeight: 360, paddingHorizontal: SPACING.xs },
  // Tabs are equal until large text makes a label wider than the indicator.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
  },
  iconArea: { width: INDICATOR_WIDTH, height: 30, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: RADII.pill,
    backgroundColor: palette.accent,
  },
  label: { letterSpacing: -0.3 },
}));
