import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MB } from '@nearside/protocol';
import { FRAME_RATE, type SceneEncoderFactory, type SceneEncoderOptions } from './scene-encoder';

/** A start code and the header of an access unit delimiter. */
const FRAME_DELIMITER = Buffer.from([0, 0, 0, 1, 9]);
const CLIP_FRAME_COUNT = FRAME_RATE;
/** The clip is smaller than this by far. */
const MAX_CLIP_BYTES = 64 * MB;

/** Encoding is slow, so every capture with the same options shares one clip. */
const clips = new Map<string, Promise<Buffer[]>>();

function splitFrames(stream: Buffer): Buffer[] {
  const frames: Buffer[] = [];
  for (let start = 0; start >= 0;) {
    const end = stream.indexOf(FRAME_DELIMITER, start + 1);
    frames.push(stream.subarray(start, end < 0 ? undefined : end));
    start = end;
  }
  return frames;
}

/** Returns a key frame and the delta frames that follow it. */
function loadClip({ width, height, bitrate }: SceneEncoderOptions): Promise<Buffer[]> {
  const args = [
    `-loglevel error -f lavfi -i testsrc2=size=${width}x${height}:rate=${FRAME_RATE} -frames:v ${CLIP_FRAME_COUNT}`,
    `-c:v libx264 -preset ultrafast -tune zerolatency -profile:v baseline -pix_fmt yuv420p -threads 1`,
    `-b:v ${bitrate} -maxrate ${bitrate} -bufsize ${bitrate / 4} -x264-params aud=1:keyint=infinite -f h264 -`,
  ].join(' ');
  const clip =
    clips.get(args) ??
    promisify(execFile)('ffmpeg', args.split(' '), {
      encoding: 'buffer',
      maxBuffer: MAX_CLIP_BYTES,
    }).then(({ stdout }) => splitFrames(stdout));
  clips.set(args, clip);
  return clip;
}

/** Replays a test pattern that ffmpeg encoded. Node cannot paint, so it ignores the scene. */
export const createFfmpegSceneEncoder: SceneEncoderFactory = (options) => {
  const { width, height, onFrame, onError } = options;
  let frames: Buffer[] = [];
  let frameIndex = 0;
  let isClosed = false;
  loadClip(options).then(
    (clip) => (frames = clip),
    () => isClosed || onError(),
  );

  return {
    encode(_getScene, isKeyFrame) {
      if (isKeyFrame) frameIndex = 0;
      const data = frames[frameIndex];
      if (!data) return false;
      onFrame({ data, isKeyFrame: frameIndex === 0, width, height });
      frameIndex = (frameIndex + 1) % frames.length;
      return true;
    },
    // The clip keeps the bitrate with which it was encoded.
    setBitrate: () => {},
    close() {
      isClosed = true;
    },
  };
};
