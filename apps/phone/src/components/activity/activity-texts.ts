import { formatBytes, formatDuration } from '@nearside/design';
import { SECOND_MS } from '@nearside/protocol';
import type { ActivityEntry, ActivityKind, ActivityStatus } from '../../runtime/activity';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';

const NO_BREAK_SPACE = '\u00a0';

export const KIND_ICONS: Record<ActivityKind, IconName> = {
  text: 'chatbubble-outline',
  call: 'call-outline',
  photo: 'image-outline',
  file: 'document-outline',
  clipboard: 'clipboard-outline',
  link: 'link-outline',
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

/** A link loses its scheme, so that more of the address fits. */
export function getEntryTitle({ kind, title }: ActivityEntry): string {
  return kind === 'link' ? title.replace(/^https?:\/\//i, '') : title;
}

function describeDirection({ kind, direction }: ActivityEntry, computerLabel: string): string {
  if (kind === 'text') return `Text from ${computerLabel}`;
  if (kind === 'call') return direction === 'toPc' ? 'Incoming call' : 'Outgoing call';
  return direction === 'toPc' ? `To ${computerLabel}` : `From ${computerLabel}`;
}

/** For example "To computer · 5 MB · Relay". */
export function describeEntry(entry: ActivityEntry, computerLabel: string): string {
  const { bytes, route } = entry;
  const parts = [describeDirection(entry, computerLabel)];
  if (bytes !== undefined) parts.push(formatBytes(bytes).replace(' ', NO_BREAK_SPACE));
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
