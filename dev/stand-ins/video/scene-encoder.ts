import type { EncodedFrame } from '@nearside/phone/src/platform/screen-capture';
import type { Size } from '@nearside/protocol/features/control';
import type { Scene } from '../phone/display/types';

export const FRAME_RATE = 60;

export interface SceneEncoderOptions extends Size {
  bitrate: number;
  onFrame(frame: EncodedFrame): void;
  onError(): void;
}

/** Stands in for the phone's H.264 encoder. */
export interface SceneEncoder {
  /** Returns false when the encoder is busy and did not take the frame. */
  encode(getScene: () => Scene, isKeyFrame: boolean): boolean;
  setBitrate(bitrate: number): void;
  close(): void;
}

export type SceneEncoderFactory = (options: SceneEncoderOptions) => SceneEncoder;
