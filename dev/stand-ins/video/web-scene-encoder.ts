import { paintScene } from './paint-scene';
import { FRAME_RATE, type SceneEncoderFactory } from './scene-encoder';

/** Constrained Baseline, level 5.1. */
const CODEC = 'avc1.42e033';

/** Paints the scene and encodes it with WebCodecs. */
export const createWebSceneEncoder: SceneEncoderFactory = ({
  width,
  height,
  bitrate,
  onFrame,
  onError,
}) => {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false })!;
  const encoder = new VideoEncoder({
    error: onError,
    output(chunk) {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      onFrame({ data, isKeyFrame: chunk.type === 'key', width, height });
    },
  });
  let frameCount = 0;

  function setBitrate(nextBitrate: number) {
    encoder.configure({
      codec: CODEC,
      width,
      height,
      bitrate: nextBitrate,
      framerate: FRAME_RATE,
      latencyMode: 'realtime',
      avc: { format: 'annexb' },
    });
  }
  setBitrate(bitrate);

  return {
    setBitrate,
    encode(getScene, isKeyFrame) {
      if (encoder.encodeQueueSize > 0) return false;
      paintScene(context, getScene());
      const frame = new VideoFrame(canvas, { timestamp: (frameCount++ * 1_000_000) / FRAME_RATE });
      encoder.encode(frame, { keyFrame: isKeyFrame });
      frame.close();
      return true;
    },
    close() {
      if (encoder.state !== 'closed') encoder.close();
    },
  };
};
