import type { Unsubscribe } from '@nearside/link';
import type { MediaSessions } from '@nearside/phone/src/platform/media-sessions';
import type { MediaCommand, MediaSession } from '@nearside/protocol/features/media';
import { createStore } from 'zustand/vanilla';
import type { Raster } from '../images/raster';
import type { StandInContext } from './context';

const MAX_VOLUME_LEVEL = 15;

export interface Track {
  title: string;
  artist: string;
  /** Null for a live stream, which can neither seek nor skip. */
  durationMs: number | null;
  artwork?: { id: string; draw(): Raster };
}

export interface Playlist {
  appPackage: string;
  appLabel: string;
  tracks: Track[];
}

interface Player extends Playlist {
  sessionId: string;
  trackIndex: number;
  isPlaying: boolean;
  /** At the monotonic time `positionTime`. */
  positionMs: number;
  positionTime: number;
}

/** One player app, which repeats its playlist, and the phone's media volume. */
export function createMediaSessionsStandIn({
  permissions,
  scheduler,
  environment,
}: StandInContext) {
  const store = createStore(() => ({ player: null as Player | null, volumeLevel: 9 }));
  let sessionCount = 0;
  let cancelTrackEnd: Unsubscribe | null = null;

  const getTrack = (player: Player | null) => player?.tracks[player.trackIndex];
  const getPosition = ({ isPlaying, positionMs, positionTime }: Player) =>
    positionMs + (isPlaying ? scheduler.getMonotonicTime() - positionTime : 0);

  function setPlayer(player: Player | null) {
    cancelTrackEnd?.();
    const durationMs = getTrack(player)?.durationMs;
    cancelTrackEnd =
      player?.isPlaying && durationMs
        ? scheduler.schedule(durationMs - player.positionMs, () => pressButton('next'))
        : null;
    store.setState({ player });
  }

  function updatePlayer(getChange: (player: Player) => Partial<Player>) {
    const { player } = store.getState();
    if (!player) return;
    const progress = {
      positionMs: getPosition(player),
      positionTime: scheduler.getMonotonicTime(),
    };
    setPlayer({ ...player, ...progress, ...getChange(player) });
  }

  function pressButton(command: MediaCommand) {
    updatePlayer(({ trackIndex, tracks }) => {
      if (command === 'play' || command === 'pause') return { isPlaying: command === 'play' };
      const offset = command === 'next' ? 1 : tracks.length - 1;
      return { trackIndex: (trackIndex + offset) % tracks.length, positionMs: 0 };
    });
  }

  function listSessions(): MediaSession[] {
    const { player, volumeLevel } = store.getState();
    const track = getTrack(player);
    if (!player || !track || !permissions.isGranted('notificationAccess')) return [];
    const isLive = track.durationMs === null;
    return [
      {
        id: player.sessionId,
        appPackage: player.appPackage,
        appLabel: player.appLabel,
        title: track.title,
        artist: track.artist,
        artworkId: track.artwork?.id ?? null,
        isPlaying: player.isPlaying,
        positionMs: isLive ? null : getPosition(player),
        durationMs: track.durationMs,
        speed: player.isPlaying ? 1 : 0,
        canPlayPause: true,
        canSkipToPrevious: !isLive,
        canSkipToNext: !isLive,
        canSeek: !isLive,
        volume: { level: volumeLevel, maxLevel: MAX_VOLUME_LEVEL },
      },
    ];
  }

  function runIfActive(sessionId: string, command: () => void) {
    if (listSessions().some(({ id }) => id === sessionId)) command();
  }

  const seek = (positionMs: number) => updatePlayer(() => ({ positionMs }));
  const setVolumeLevel = (volumeLevel: number) => store.setState({ volumeLevel });

  const mediaSessions: MediaSessions = {
    listSessions: async () => listSessions(),
    onChange: (listener) => store.subscribe(() => listener()),
    sendCommand: async (sessionId, command) => runIfActive(sessionId, () => pressButton(command)),
    seekTo: async (sessionId, positionMs) => runIfActive(sessionId, () => seek(positionMs)),
    setVolume: async (sessionId, level) => runIfActive(sessionId, () => setVolumeLevel(level)),
    async readArtwork(artworkId) {
      const artwork = getTrack(store.getState().player)?.artwork;
      if (artwork?.id !== artworkId) return null;
      return { bytes: await environment.imageCodec.encodeJpeg(artwork.draw()), mime: 'image/jpeg' };
    },
  };

  return {
    ...mediaSessions,
    store,
    pressButton,
    seek,
    setVolumeLevel,
    startPlayer: (playlist: Playlist, positionMs = 0) =>
      setPlayer({
        ...playlist,
        sessionId: `session-${++sessionCount}`,
        trackIndex: 0,
        isPlaying: true,
        positionMs,
        positionTime: scheduler.getMonotonicTime(),
      }),
    closePlayer: () => setPlayer(null),
  };
}
