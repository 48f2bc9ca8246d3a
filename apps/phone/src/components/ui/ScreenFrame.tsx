import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, defineStyles, SPACING } from '../../theme';

interface ScreenFrameProps {
  children: ReactNode;
  /** Buttons pinned below `children`, above the keyboard and the navigation bar. */
  footer?: ReactNode;
}

/** Owns a screen's background, its top and side safe areas, and keyboard avoidance. */
export function ScreenFrame({ children, footer }: ScreenFrameProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    // An edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the navigation bar, for which the footer already has padding.
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.body}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.lg }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
}));
