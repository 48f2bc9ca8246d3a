import type { FrameOf } from '@nearside/protocol';
import type { Session } from '../session/session';
import type { DataPath } from './types';

/** A session whose handshake has finished. */
export interface OpenSession {
  session: Session;
  dataPath: DataPath;
  /** The peer's first frame. */
  ready: FrameOf<'ready'>;
}
