import { MOTION } from '@nearside/design';
import { Easing, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { defineStyles, RADII, SPACING, TAB_BAR_HEIGHT, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ToastType } from './toast';

const TOAST_ICONS: Record<ToastType, { name: IconName; color: ColorName }> = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'error' },
};

function ToastCard({ type, text }: { type: ToastType; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon {...TOAST_ICONS[type]} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

function createRenderer(type: ToastType) {
  return function renderToast({ text1, isVisible }: ToastConfigParams<unknown>) {
    return isVisible && text1 ? <ToastCard type={type} text={text1} /> : null;
  };
}

const TOAST_CONFIG = {
  success: createRenderer('success'),
  info: createRenderer('info'),
  error: createRenderer('error'),
};

const TOAST_EASING = Easing.bezier(...MOTION.easing);

export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACING.xl;
  const duration = useReducedMotion() ? 0 : MOTION.transitionMs;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration, easing: TOAST_EASING }}
      position="bottom"
      bottomOffset={bottomOffset}
      swipeable={false}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  toast: {
    pointerEvents: 'none',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: palette.raised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  text: { flexShrink: 1 },
}));
