import type { SendStatus } from '@nearside/protocol/features/messages';
import type { IconType } from 'react-icons';
import {
  IoAlertCircle,
  IoArrowUpCircleOutline,
  IoCheckmark,
  IoHelpCircle,
  IoTimeOutline,
} from 'react-icons/io5';
import type { Tone } from '../../components';

export const SEND_STATUS_STYLES: Record<SendStatus, { label: string; icon: IconType; tone: Tone }> =
  {
    queued: { label: 'Queued', icon: IoTimeOutline, tone: 'neutral' },
    sending: { label: 'Sending', icon: IoArrowUpCircleOutline, tone: 'neutral' },
    sent: { label: 'Sent', icon: IoCheckmark, tone: 'neutral' },
    failed: { label: 'Failed', icon: IoAlertCircle, tone: 'error' },
    unconfirmed: { label: 'Not confirmed', icon: IoHelpCircle, tone: 'warning' },
  };
