import type { Unsubscribe } from '@nearside/link';
import type { Photo, PhotoVersion } from '@nearside/protocol/features/photos';

/** The pictures in the phone's shared storage that Android lets the app read. */
export interface PhotoLibrary {
  /** Returns the `limit` photos with the latest `takenAt`, newest first. */
  listNewest(limit: number): Promise<Photo[]>;
  /** Returns the URI from which `Files` reads the original. */
  getUri(id: string): Promise<string>;
  /**
   * Returns an upright JPEG whose longer edge is at most `maxEdge` pixels. Rejects with
   * `picture_unreadable`.
   */
  renderJpeg(photo: PhotoVersion, maxEdge: number): Promise<Uint8Array>;
  hasPartialAccess(): Promise<boolean>;
  /** Shows Android's selection dialog until the user closes it. The app must be in the foreground. */
  selectMore(): Promise<void>;
  /** Reports added and deleted photos. */
  onChange(listener: () => void): Unsubscribe;
}
