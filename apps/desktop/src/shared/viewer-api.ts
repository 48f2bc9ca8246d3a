import type { ErrorCode } from '@nearside/protocol';
import { inputSchema } from '@nearside/protocol/features/control';
import type { ControlState, StopReason } from '@nearside/protocol/features/screen';
import { z } from 'zod';

/**
 * Each viewer opens this socket with `pairingId` and, for an app window, `packageName`. The first
 * viewer starts a stream, and closing the last one stops it. Binary messages are unsealed video
 * packets; text messages are the JSON below.
 */
export const VIEWER_SOCKET_PATH = '/screen/viewer';

/** `replaced`: another app took the place of this window's app. */
export type ViewerEndReason = StopReason | 'replaced';

export interface StreamState {
  hasConsent: boolean;
  control: ControlState | null;
  viewerCount: number;
}

/** The companion closes the socket after `ended` and `failed`. */
export type CompanionMessage =
  | { type: 'state'; state: StreamState }
  | { type: 'inputRefused'; code: ErrorCode }
  /** Android opens the app only when the user taps a notification. */
  | { type: 'launchDeferred' }
  | { type: 'ended'; reason: ViewerEndReason }
  | { type: 'failed'; code: ErrorCode };

export const viewerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('input'), input: inputSchema }),
  z.object({ type: z.literal('acknowledge'), sequence: z.int().min(0) }),
  z.object({ type: z.literal('requestKeyFrame') }),
  /** Brings the window's app to the phone's foreground again. */
  z.object({ type: z.literal('launch') }),
  /** Stops the stream for every viewer. */
  z.object({ type: z.literal('stop') }),
]);
export type ViewerMessage = z.infer<typeof viewerMessageSchema>;
