import { MB } from '../limits';
import type { VideoPacket } from './video-packet';

/** 200 ms at 60 frames per second. */
export const MAX_PENDING_FRAME_COUNT = 12;
export const MAX_PENDING_BYTES = MB;

export interface FrameWindowListener {
  /** The window is full. Frames are skipped until the receiver has caught up. */
  onOverflow?(): void;
  /** The receiver has caught up, and can continue only from a key frame. */
  onKeyFrameNeeded(): void;
}

export type FrameWindow = ReturnType<typeof createFrameWindow>;

/** Bounds the frames that a receiver has not acknowledged. It skips frames and never queues one. */
export function createFrameWindow({ onOverflow, onKeyFrameNeeded }: FrameWindowListener) {
  let pendingFrames: { sequence: number; byteCount: number }[] = [];
  let status: 'awaitingKeyFrame' | 'open' | 'draining' = 'awaitingKeyFrame';

  const isFull = () =>
    pendingFrames.length >= MAX_PENDING_FRAME_COUNT ||
    pendingFrames.reduce((sum, { byteCount }) => sum + byteCount, 0) >= MAX_PENDING_BYTES;

  return {
    /** Returns true when the frame must be sent, and false when it must be skipped. */
    admitFrame({ type, sequence, payload }: VideoPacket): boolean {
      if (status === 'awaitingKeyFrame' && type === 'keyFrame') status = 'open';
      if (status !== 'open') return false;
      if (isFull()) {
        status = 'draining';
        onOverflow?.();
        return false;
      }
      pendingFrames.push({ sequence, byteCount: payload.length });
      return true;
    },

    /** Acknowledges every frame up to and including `sequence`. */
    acknowledgeFrames(sequence: number): void {
      pendingFrames = pendingFrames.filter((frame) => frame.sequence > sequence);
      if (status !== 'draining' || pendingFrames.length > 0) return;
      status = 'awaitingKeyFrame';
      onKeyFrameNeeded();
    },

    getOldestPendingSequence: (): number | undefined => pendingFrames[0]?.sequence,
  };
}
