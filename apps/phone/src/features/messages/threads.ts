import { truncateCodePoints } from '@nearside/protocol';
import {
  MAX_ADDRESS_LENGTH,
  MAX_PARTICIPANT_COUNT,
  MAX_SNIPPET_LENGTH,
  type Thread,
  type ThreadCursor,
} from '@nearside/protocol/features/messages';
import { isSameAddress } from '@nearside/protocol/features/phone-number';

/** Stands for the sender in an outgoing MMS, and some phones list it as a participant. */
const INSERT_ADDRESS_TOKEN = 'insert-address-token';

/** Newest first. */
export function compareThreads(first: ThreadCursor, second: ThreadCursor): number {
  if (first.lastAt !== second.lastAt) return second.lastAt - first.lastAt;
  return first.id < second.id ? -1 : Number(first.id > second.id);
}

/** Returns everybody but the phone's owner, who stays only in a thread with nobody else. */
export function listParticipants(
  addresses: string[],
  ownNumbers: string[],
  region: string | null,
): string[] {
  const participants = addresses.filter((address) => address !== INSERT_ADDRESS_TOKEN);
  if (participants.length <= 1) return participants;
  const others = participants.filter(
    (address) => !ownNumbers.some((number) => isSameAddress(address, number, region)),
  );
  return others.length > 0 ? others : participants;
}

/** Brings a stored thread within the protocol's bounds. */
export function limitThread(thread: Thread): Thread {
  const isSnippetLong = thread.snippet.length > MAX_SNIPPET_LENGTH;
  return {
    ...thread,
    addresses: thread.addresses
      .slice(0, MAX_PARTICIPANT_COUNT)
      .map((address) => address.slice(0, MAX_ADDRESS_LENGTH)),
    snippet: isSnippetLong
      ? truncateCodePoints(thread.snippet, MAX_SNIPPET_LENGTH)
      : thread.snippet,
  };
}

/** `threads` is sorted by `compareThreads`. */
export function getThreadPage(threads: Thread[], after: ThreadCursor | null, limit: number) {
  const remaining = after ? threads.filter((thread) => compareThreads(after, thread) < 0) : threads;
  return { threads: remaining.slice(0, limit).map(limitThread), hasMore: remaining.length > limit };
}
