import type { ApiOutputs } from '../../api';
import type { PhoneProps } from '../../app';

export type NotificationView = ApiOutputs['notifications']['list'][number];

export interface NotificationProps extends PhoneProps {
  notification: NotificationView;
  /** False while the phone is offline or paused. */
  isLive: boolean;
}
