import { formatBytes, formatDuration } from '@nearside/design';
import { SECOND_MS } from '@nearside/protocol';
import type {
  ActivityAction,
  ActivityEntry,
  ActivityKind,
  ActivityStatus,
} from '../../runtime/activity';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';

export const KIND_TEXTS: Record<
  ActivityKind,
  { icon: IconName } & Record<ActivityEntry['direction'], string>
> = {
  text: { icon: 'chatbubble-outline', toPc: 'Text', toPhone: 'Text' },
  call: { icon: 'call-outline', toPc: 'Incoming call', toPhone: 'Outgoing call' },
  photo: { icon: 'image-outline', toPc: 'To computer', toPhone: 'From computer' },
  file: { icon: 'document-outline', toPc: 'To computer', toPhone: 'From computer' },
  clipboard: { icon: 'clipboard-outline', toPc: 'To computer', toPhone: 'From computer' },
  link: { icon: 'link-outline', toPc: 'To computer', toPhone: 'From computer' },
};

export const STATUS_TEXTS: Record<ActivityStatus, { label: string; tone: Tone }> = {
  queued: { label: 'Queued', tone: 'neutral' },
  sending: { label: 'Sending', tone: 'accent' },
  sent: { label: 'Sent', tone: 'success' },
  unconfirmed: { label: 'Not confirmed', tone: 'warning' },
  transferring: { label: 'Transferring', tone: 'accent' },
  done: { label: 'Done', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  ringing: { label: 'Ringing', tone: 'accent' },
  active: { label: 'In call', tone: 'accent' },
  ended: { label: 'Ended', tone: 'neutral' },
  rejected: { label: 'Declined', tone: 'neutral' },
  missed: { label: 'Missed', tone: 'warning' },
  failed: { label: 'Failed', tone: 'error' },
};

export const ACTION_LABELS: Record<ActivityAction, string> = {
  retry: 'Retry',
  open: 'Open',
  cancel: 'Cancel',
};

/** For example "To computer · 5 MB · Relay". */
export function describeEntry({ kind, direction, bytes, route }: ActivityEntry): string {
  const parts = [KIND_TEXTS[kind][direction]];
  if (bytes !== undefined) parts.push(formatBytes(bytes));
  if (route === 'relay') parts.push('Relay');
  return parts.join(' · ');
}

/** For example "40% · 12 MB/s · 0:07 left". */
export function describeProgress({ progress = 0, bytes, bytesPerSecond }: ActivityEntry): string {
  const parts = [`${Math.floor(progress * 100)}%`];
  if (bytesPerSecond) parts.push(`${formatBytes(bytesPerSecond)}/s`);
  if (bytesPerSecond && bytes) {
    const secondsLeft = Math.ceil(((1 - progress) * bytes) / bytesPerSecond);
    parts.push(`${formatDuration(secondsLeft * SECOND_MS)} left`);
  }
  return parts.join(' · ');
}
