import { SECOND_MS, truncateCodePoints } from '@nearside/protocol';
import {
  extrapolatePosition,
  MAX_MEDIA_TEXT_LENGTH,
  type MediaSession,
} from '@nearside/protocol/features/media';

/** Many players republish their position every second, which the computer can predict. */
const MAX_POSITION_DRIFT_MS = 1.5 * SECOND_MS;

export interface SessionReport {
  session: MediaSession | null;
  monotonicTime: number;
}

/** Prefers a playing session, then the one that the computer shows, so that it can be resumed. */
export function selectSession(
  sessions: MediaSession[],
  shownSessionId: string | undefined,
): MediaSession | null {
  const candidates = sessions.filter(({ isPlaying, title }) => isPlaying || title !== '');
  return (
    candidates.find(({ isPlaying }) => isPlaying) ??
    candidates.find(({ id }) => id === shownSessionId) ??
    candidates[0] ??
    null
  );
}

export function limitSession(session: MediaSession): MediaSession {
  return {
    ...session,
    appLabel: truncateCodePoints(session.appLabel, MAX_MEDIA_TEXT_LENGTH),
    title: truncateCodePoints(session.title, MAX_MEDIA_TEXT_LENGTH),
    artist: truncateCodePoints(session.artist, MAX_MEDIA_TEXT_LENGTH),
  };
}

/** True when a computer that received `previous` already shows what `next` holds. */
export function isPredictable(previous: SessionReport, next: SessionReport): boolean {
  if (!previous.session || !next.session) return previous.session === next.session;
  const serialize = (session: MediaSession) =>
    JSON.stringify({ ...session, positionMs: session.positionMs === null });
  const elapsedMs = next.monotonicTime - previous.monotonicTime;
  const expectedPositionMs = extrapolatePosition(previous.session, elapsedMs) ?? 0;
  return (
    serialize(previous.session) === serialize(next.session) &&
    Math.abs((next.session.positionMs ?? 0) - expectedPositionMs) <= MAX_POSITION_DRIFT_MS
  );
}
