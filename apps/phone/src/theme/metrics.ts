import { MOTION } from '@nearside/design';
import { Easing } from 'react-native-reanimated';

export const TOUCH_TARGET_SIZE = 48;
export const HEADER_BAR_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 64;
/** A row's trailing control wraps below its texts when it would leave them less than this. */
export const ROW_TEXT_MIN_WIDTH = 140;

/** Centres content and limits its width on tablets and in landscape. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** Reanimated skips these timings when the system asks for reduced motion. */
export const QUICK_TIMING = { duration: MOTION.quickMs, easing: Easing.bezier(...MOTION.easing) };
export const TRANSITION_TIMING = { ...QUICK_TIMING, duration: MOTION.transitionMs };
