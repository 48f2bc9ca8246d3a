import { DAY_MS, GB, HOUR_MS, KB, MB, MINUTE_MS } from '@nearside/protocol';
import { expect, it } from 'vitest';
import {
  formatBytes,
  formatDate,
  formatDayLabel,
  formatDuration,
  formatRelativeTime,
  groupByDayLabel,
} from './formatters';

const NOW = new Date(2027, 5, 16, 0, 30).getTime();

it.each([
  [0, '0 B'],
  [KB, '1 KB'],
  [4.24 * MB, '4.2 MB'],
  [150 * MB, '150 MB'],
  [GB, '1 GB'],
])('formats %d bytes as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [-HOUR_MS, 'just now'],
  [59_000, 'just now'],
  [5 * MINUTE_MS, '5 minutes ago'],
  [2 * DAY_MS, '2 days ago'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatRelativeTime(NOW - ageMs, NOW)).toBe(expected);
});

it('labels a time before midnight "Yesterday", however recent', () => {
  expect(formatDayLabel(NOW - HOUR_MS, NOW)).toBe('Yesterday');
});

it('labels a time one week ago with its date', () => {
  expect(formatDayLabel(NOW - 7 * DAY_MS, NOW)).toBe(formatDate(NOW - 7 * DAY_MS, NOW));
});

it.each([
  [-1, '0:00'],
  [7_900, '0:07'],
  [3_723_000, '1:02:03'],
])('formats a duration of %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('groups items by calendar day', () => {
  const times = [NOW, NOW - MINUTE_MS, NOW - HOUR_MS];

  expect(groupByDayLabel(times, (time) => time, NOW)).toEqual([
    ['Today', [NOW, NOW - MINUTE_MS]],
    ['Yesterday', [NOW - HOUR_MS]],
  ]);
});
