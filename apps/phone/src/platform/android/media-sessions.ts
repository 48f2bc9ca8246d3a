import { extrapolatePosition, type MediaSession } from '@nearside/protocol/features/media';
import { type NativeMediaSession, NearsideMedia } from '../../../modules/nearside-media';
import type { MediaSessions } from '../media-sessions';
import { toUnsubscribe } from './subscription';

// Constants of android.media.session.PlaybackState.
const STATE_PLAYING = 3;
const STATE_FAST_FORWARDING = 4;
const STATE_REWINDING = 5;
const STATE_BUFFERING = 6;
const STATE_CONNECTING = 8;
const STATE_SKIPPING_TO_PREVIOUS = 9;
const STATE_SKIPPING_TO_NEXT = 10;
const STATE_SKIPPING_TO_QUEUE_ITEM = 11;
const ACTION_PAUSE = 2;
const ACTION_PLAY = 4;
const ACTION_SKIP_TO_PREVIOUS = 16;
const ACTION_SKIP_TO_NEXT = 32;
const ACTION_SEEK_TO = 256;
const ACTION_PLAY_PAUSE = 512;

const ADVANCING_STATES = [STATE_PLAYING, STATE_FAST_FORWARDING, STATE_REWINDING];
const WAITING_STATES = [
  STATE_BUFFERING,
  STATE_CONNECTING,
  STATE_SKIPPING_TO_PREVIOUS,
  STATE_SKIPPING_TO_NEXT,
  STATE_SKIPPING_TO_QUEUE_ITEM,
];

function convertSession(session: NativeMediaSession): MediaSession {
  const { id, appPackage, appLabel, title, artist, artworkId, state, maxVolume } = session;
  const hasAction = (mask: number) => (session.actions & mask) !== 0;
  const isAdvancing = ADVANCING_STATES.includes(state);
  const isPlaying = isAdvancing || WAITING_STATES.includes(state);
  const progress = {
    positionMs: session.positionMs < 0 ? null : session.positionMs,
    durationMs: session.durationMs > 0 ? session.durationMs : null,
    speed: isAdvancing ? session.speed : 0,
  };
  return {
    id,
    appPackage,
    appLabel,
    title,
    artist,
    artworkId,
    isPlaying,
    ...progress,
    positionMs: extrapolatePosition(progress, session.positionAgeMs),
    canPlayPause: hasAction(ACTION_PLAY_PAUSE | (isPlaying ? ACTION_PAUSE : ACTION_PLAY)),
    canSkipToPrevious: hasAction(ACTION_SKIP_TO_PREVIOUS),
    canSkipToNext: hasAction(ACTION_SKIP_TO_NEXT),
    canSeek: hasAction(ACTION_SEEK_TO),
    volume:
      session.isVolumeAbsolute && maxVolume > 0
        ? { level: Math.max(0, session.volume), maxLevel: maxVolume }
        : null,
  };
}

export function createMediaSessions(): MediaSessions {
  return {
    listSessions: async () => (await NearsideMedia.listSessions()).map(convertSession),
    onChange: (listener) => toUnsubscribe(NearsideMedia.addListener('onChange', listener)),
    sendCommand: (sessionId, command) => NearsideMedia.sendCommand(sessionId, command),
    seekTo: (sessionId, positionMs) => NearsideMedia.seekTo(sessionId, positionMs),
    setVolume: (sessionId, level) => NearsideMedia.setVolume(sessionId, level),
    async readArtwork(artworkId) {
      const bytes = await NearsideMedia.readArtwork(artworkId);
      return bytes && { bytes, mime: 'image/jpeg' };
    },
  };
}
