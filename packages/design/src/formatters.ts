import { GB, KB, MB, MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

const BYTE_UNITS = [
  { name: 'GB', size: GB },
  { name: 'MB', size: MB },
  { name: 'KB', size: KB },
];

/** Binary units, with one decimal below 10: "512 B", "4.2 MB", "150 MB". */
export function formatBytes(byteCount: number): string {
  const unit = BYTE_UNITS.find(({ size }) => byteCount >= size);
  if (!unit) return `${Math.round(byteCount)} B`;
  const value = byteCount / unit.size;
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${unit.name}`;
}

/** "just now", "5 minutes ago", "2 days ago". A time after `now` counts as "just now". */
export function formatRelativeTime(time: number, now: number): string {
  if (now - time < MINUTE_MS) return 'just now';
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** "Today", "Yesterday", a weekday within the last week, else the date. */
export function formatDayLabel(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) {
    return new Date(time).toLocaleDateString(undefined, { weekday: 'long' });
  }
  return formatDate(time, now);
}

/** Groups `items` by their `formatDayLabel`, and keeps their order. */
export function groupByDayLabel<Item>(
  items: readonly Item[],
  getTime: (item: Item) => number,
  now: number,
): [dayLabel: string, items: Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const dayLabel = formatDayLabel(getTime(item), now);
    groups.set(dayLabel, [...(groups.get(dayLabel) ?? []), item]);
  }
  return [...groups];
}

/** The date in the user's locale; the year appears when it differs from that of `now`. */
export function formatDate(time: number, now: number): string {
  const year = isSameYear(time, now) ? undefined : 'numeric';
  return new Date(time).toLocaleDateString(undefined, { year, month: 'short', day: 'numeric' });
}

/** Hours and minutes in the user's locale. */
export function formatClockTime(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "0:07", "12:30", "1:02:03". A negative duration counts as zero. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Groups the six digits in threes. */
export function formatMatchNumber(matchNumber: string): string {
  return `${matchNumber.slice(0, 3)} ${matchNumber.slice(3)}`;
}
