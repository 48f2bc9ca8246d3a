import type { IconType } from 'react-icons';
import { IoAlertCircle, IoCheckmarkCircle, IoInformationCircle, IoWarning } from 'react-icons/io5';

/** An element with `data-tone` gets the CSS variables `--tone` and `--tone-soft`. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONE_ICONS: Record<Tone, IconType> = {
  neutral: IoInformationCircle,
  info: IoInformationCircle,
  success: IoCheckmarkCircle,
  warning: IoWarning,
  error: IoAlertCircle,
};
