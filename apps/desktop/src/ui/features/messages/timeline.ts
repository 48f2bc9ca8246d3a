import { MINUTE_MS, SECOND_MS } from '@nearside/protocol';
import type { MessageView, OutboxItem } from './types';

/** Messages of one sender that are closer than this share one time stamp. */
const RUN_GAP_MS = 5 * MINUTE_MS;
/** Android stores the time of an MMS in whole seconds. */
const STORED_TIME_PRECISION_MS = SECOND_MS;

type Entry = { id: string; time: number } & (
  { kind: 'stored'; message: MessageView } | { kind: 'outbox'; item: OutboxItem }
);

export type TimelineEntry = Entry & { startsDay: boolean; startsRun: boolean; endsRun: boolean };

function isStoredCopy(
  message: MessageView,
  { body, pictureCount, startedAt }: OutboxItem,
): boolean {
  return (
    startedAt !== null &&
    message.status !== 'received' &&
    message.body === body &&
    message.attachments.length === pictureCount &&
    message.createdAt >= startedAt - STORED_TIME_PRECISION_MS
  );
}

/**
 * Android stores its own copy of each text that it is given. That copy replaces a sent text, and
 * is hidden behind any other, which has the reason and the actions.
 */
function mergeEntries(messages: MessageView[], outbox: OutboxItem[]): Entry[] {
  const unmatchedMessages = new Set(messages);
  const hiddenMessages = new Set<MessageView>();
  const outboxEntries: Entry[] = [];
  // Newest first, so that a text takes its own copy rather than that of an earlier equal text.
  for (const item of outbox.toReversed()) {
    const copy = [...unmatchedMessages].find((message) => isStoredCopy(message, item));
    if (copy) unmatchedMessages.delete(copy);
    if (item.status === 'sent' && copy?.status === 'sent') continue;
    if (copy) hiddenMessages.add(copy);
    outboxEntries.unshift({
      kind: 'outbox',
      id: item.id,
      time: item.startedAt ?? item.createdAt,
      item,
    });
  }

  const storedEntries = messages
    .filter((message) => !hiddenMessages.has(message))
    .map((message): Entry => ({
      kind: 'stored',
      id: message.id,
      time: message.createdAt,
      message,
    }));
  // The two devices' clocks can differ, so a text in progress is last whatever its time.
  const getRank = (entry: Entry) =>
    Number(
      entry.kind === 'outbox' &&
        (entry.item.status === 'queued' || entry.item.status === 'sending'),
    );
  return [...storedEntries, ...outboxEntries].sort(
    (first, second) => getRank(first) - getRank(second) || first.time - second.time,
  );
}

const isSameDay = (first: Entry, second: Entry) =>
  new Date(first.time).toDateString() === new Date(second.time).toDateString();

function isSameRun(first: Entry | undefined, second: Entry | undefined): boolean {
  if (first?.kind !== 'stored' || second?.kind !== 'stored') return false;
  return (
    first.message.status === second.message.status &&
    first.message.sender?.address === second.message.sender?.address &&
    second.time - first.time < RUN_GAP_MS &&
    isSameDay(first, second)
  );
}

/** `messages`, `outbox` and the result are oldest first. */
export function buildTimeline(messages: MessageView[], outbox: OutboxItem[]): TimelineEntry[] {
  return mergeEntries(messages, outbox).map((entry, index, entries) => {
    const previous = entries[index - 1];
    return {
      ...entry,
      startsDay: !previous || !isSameDay(previous, entry),
      startsRun: !isSameRun(previous, entry),
      endsRun: !isSameRun(entry, entries[index + 1]),
    };
  });
}
