import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { MOTION } from '@nearside/design';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSheetCovered } from '../../stores/open-sheets';
import { CONTENT_COLUMN, defineStyles, RADII, SPACING, TRANSITION_TIMING } from '../../theme';

interface SheetLayerProps {
  sheetId: string;
  title: string;
  /** Called for a tap on the scrim and a drag down. Without it, both do nothing. */
  onDismiss?(): void;
  children: ReactNode;
}

/** A sheet's scrim and panel. A covered sheet is hidden, but keeps its state. */
export function SheetLayer({ sheetId, title, onDismiss, children }: SheetLayerProps) {
  const styles = useStyles();
  const isCovered = useIsSheetCovered(sheetId);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(left, right, (width - CONTENT_COLUMN.maxWidth) / 2);

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION.quickMs)}
      exiting={FadeOut.duration(MOTION.quickMs)}
      style={styles.layer}
    >
      {/* TalkBack reads a labelled child of a scroll view as one item and skips its texts. */}
      <View
        role="dialog"
        aria-label={title}
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.layer, isCovered && styles.covered]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          aria-hidden={!onDismiss}
          onPress={() => onDismiss?.()}
          style={styles.scrim}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={onDismiss !== undefined}
          keyboardBlurBehavior="restore"
          topInset={top + SPACING.xl}
          animationConfigs={TRANSITION_TIMING}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onDismiss}
          style={{ marginHorizontal }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: bottom + SPACING.lg }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Animated.View>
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
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  covered: { opacity: 0 },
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
}));
