import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { MOTION } from '@nearside/design';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/use-hardware-back';
import { registerOpenSheet } from '../../stores/open-sheets';
import {
  CONTENT_COLUMN,
  defineStyles,
  RADII,
  SPACING,
  TRANSITION_TIMING,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';

export interface SheetProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called for Back, a tap on the scrim and a drag down. It must unmount the sheet. */
  onClose(): void;
  /** Buttons from left to right; the main one comes last. */
  actions?: ButtonProps[];
  children?: ReactNode;
}

/**
 * A modal bottom sheet that is open while it is mounted. Its content renders through a portal, one
 * commit late, so a text field inside it takes `defaultValue` instead of `value`.
 */
export function Sheet({ title, message, icon, tone, onClose, actions, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - CONTENT_COLUMN.maxWidth) / 2);

  useHardwareBack(onClose);
  useEffect(() => registerOpenSheet(), []);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(MOTION.quickMs)}
        exiting={FadeOut.duration(MOTION.quickMs)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          style={styles.scrim}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.xl}
          animationConfigs={TRANSITION_TIMING}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
          style={{ marginHorizontal }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
              aria-label={title}
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              {icon && <IconTile name={icon} tone={tone} size={52} />}
              <View style={styles.texts}>
                <AppText role="heading" accessibilityLiveRegion="polite" variant="heading">
                  {title}
                </AppText>
                {message && <AppText color="textSecondary">{message}</AppText>}
              </View>
              {children}
              {actions && (
                <View style={styles.actions}>
                  {actions.map((action) => (
                    <Button key={action.label} {...action} style={styles.action} />
                  ))}
                </View>
              )}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.scheme === 'light' ? palette.page : palette.bar,
  },
  handleArea: { alignItems: 'center', paddingVertical: SPACING.md },
  handle: { width: 38, height: 4, borderRadius: RADII.pill, backgroundColor: palette.outline },
  content: { gap: SPACING.lg, paddingHorizontal: 20, paddingTop: SPACING.xs },
  texts: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1, minWidth: '45%' },
}));
