import { formatDayLabel } from '@nearside/design';
import type { ActivityEntry } from '../../runtime/activity';

export type ActivityListItem =
  | { type: 'day'; key: string; label: string }
  | {
      type: 'entry';
      key: string;
      entry: ActivityEntry;
      isFirstOfDay: boolean;
      isLastOfDay: boolean;
    };

/** Puts a day heading before each run of `entries` from one day. */
export function groupByDay(entries: ActivityEntry[], now: number): ActivityListItem[] {
  const days = entries.map((entry) => new Date(entry.createdAt).toDateString());
  return entries.flatMap((entry, index): ActivityListItem[] => {
    const isFirstOfDay = days[index] !== days[index - 1];
    const isLastOfDay = days[index] !== days[index + 1];
    const item = { type: 'entry', key: entry.id, entry, isFirstOfDay, isLastOfDay } as const;
    if (!isFirstOfDay) return [item];
    return [
      { type: 'day', key: `day-${entry.id}`, label: formatDayLabel(entry.createdAt, now) },
      item,
    ];
  });
}
