import {
  getAnonymousLabel,
  type RecentCall,
  type UnavailableReason,
} from '@nearside/protocol/features/calls';
import type { AddressBook, Person } from '../contacts/address-book';
import type { CallSyncState } from './call-sync';
import { type LiveCall, mergeCalls } from './live-calls';

export interface CallView extends Omit<LiveCall, 'number'> {
  person: Person;
}

export interface LineView {
  calls: CallView[];
  /** Null until the phone has answered. */
  audio: 'computer' | UnavailableReason | null;
  /** True when hold, swap and keypad tones work. */
  hasHandsFreeControl: boolean;
}

export interface RecentCallView extends Omit<RecentCall, 'number' | 'isNew'> {
  person: Person;
}

export function describeCaller(addressBook: AddressBook, number: string | null): Person {
  if (number) return addressBook.describeAddress(number);
  return {
    address: '',
    formattedAddress: '',
    displayName: getAnonymousLabel(number),
    isContact: false,
    isDialable: false,
    label: '',
    avatarId: null,
  };
}

export function createLineView(state: CallSyncState, addressBook: AddressBook): LineView {
  const { phoneCalls, gatewayCalls, audio } = state;
  return {
    calls: mergeCalls(phoneCalls, gatewayCalls).map(({ number, ...call }) => ({
      ...call,
      person: describeCaller(addressBook, number),
    })),
    audio: audio && (audio.reason ?? 'computer'),
    hasHandsFreeControl: gatewayCalls.length > 0,
  };
}

export function createRecentCallViews(
  recentCalls: RecentCall[],
  addressBook: AddressBook,
): RecentCallView[] {
  return recentCalls.map(({ id, number, kind, startedAt, durationMs }) => ({
    id,
    kind,
    startedAt,
    durationMs,
    person: describeCaller(addressBook, number),
  }));
}

/** The missed calls that the user has seen on neither device. */
export function listUnseenMissedCalls(recentCalls: RecentCall[], seenIds: string[]): RecentCall[] {
  return recentCalls.filter(
    ({ id, kind, isNew }) => kind === 'missed' && isNew && !seenIds.includes(id),
  );
}
