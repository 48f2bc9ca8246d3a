import type { Unsubscribe } from '@nearside/link';
import type { Content } from '@nearside/link/transfer';
import type { MediaCommand, MediaSession } from '@nearside/protocol/features/media';

/** A command for a session that has ended is ignored. `onChange` reports each command's effect. */
export interface MediaSessions {
  /** In Android's order of priority, with current positions. Empty without notification access. */
  listSessions(): Promise<MediaSession[]>;
  onChange(listener: () => void): Unsubscribe;
  sendCommand(sessionId: string, command: MediaCommand): Promise<void>;
  seekTo(sessionId: string, positionMs: number): Promise<void>;
  setVolume(sessionId: string, level: number): Promise<void>;
  /** Resolves to null when no session has `artworkId`. */
  readArtwork(artworkId: string): Promise<Content | null>;
}
