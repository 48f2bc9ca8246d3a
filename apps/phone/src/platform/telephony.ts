import type { Unsubscribe } from '@nearside/link';
import type { RecentCall } from '@nearside/protocol/features/calls';

/** The state of all calls together. `offHook` includes dialing; `ringing` includes call waiting. */
export type LineState = 'idle' | 'ringing' | 'offHook';

export interface LineChange {
  state: LineState;
  /** Empty when withheld or not reported; null when the call began before the subscription. */
  number: string | null;
}

/** Every member needs the `phone` permission. */
export interface Telephony {
  /** Reports the current state first. A state can be reported more than once. */
  onLineChange(listener: (change: LineChange) => void): Unsubscribe;
  isEmergencyNumber(digits: string): Promise<boolean>;
  /** Resolves when Android has the request. Only a change of the line shows that it dialed. */
  placeCall(number: string): Promise<void>;
  /** Answers the ringing call, which puts an active call on hold. */
  acceptRingingCall(): Promise<void>;
  /** Rejects the ringing call, or else ends the foreground one. False when Android refuses. */
  endCall(): Promise<boolean>;
  /** Newest first. Android adds an entry shortly after its call has ended. */
  listRecentCalls(limit: number): Promise<RecentCall[]>;
  onRecentCallsChange(listener: () => void): Unsubscribe;
  isDoNotDisturbOn(): Promise<boolean>;
}
