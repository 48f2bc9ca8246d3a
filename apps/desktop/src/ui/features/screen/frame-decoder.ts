import type { VideoPacket } from '@nearside/protocol/features/video-packet';
import { readCodecString } from './h264';

const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface DecoderListener {
  /** The listener closes `frame`. */
  onFrame(frame: VideoFrame): void;
  /** Every packet up to `sequence` has left the decoder's queue. */
  onConsumed(sequence: number): void;
  onKeyFrameNeeded(): void;
  /** This browser cannot decode the stream. */
  onUnsupported(): void;
}

/** Decodes H.264 with WebCodecs. It follows changes of size, and resumes at a key frame after an error. */
export function createFrameDecoder(listener: DecoderListener) {
  let decoder: VideoDecoder | null = null;
  let configJson = '';
  let queuedSequences: number[] = [];
  let failureCount = 0;

  function reportConsumed() {
    const consumedCount = queuedSequences.length - (decoder?.decodeQueueSize ?? 0);
    const sequence = queuedSequences[consumedCount - 1];
    queuedSequences = queuedSequences.slice(consumedCount);
    if (sequence !== undefined) listener.onConsumed(sequence);
  }

  function close() {
    if (decoder?.state !== 'closed') decoder?.close();
    decoder = null;
  }

  function handleError() {
    close();
    reportConsumed();
    if (++failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) listener.onKeyFrameNeeded();
    else listener.onUnsupported();
  }

  function handleOutput(frame: VideoFrame) {
    failureCount = 0;
    listener.onFrame(frame);
  }

  function configure({ payload, width, height }: VideoPacket) {
    const config = {
      codec: readCodecString(payload),
      codedWidth: width,
      codedHeight: height,
      optimizeForLatency: true,
    };
    if (decoder && JSON.stringify(config) === configJson) return;
    close();
    configJson = JSON.stringify(config);
    decoder = new VideoDecoder({ output: handleOutput, error: handleError });
    decoder.addEventListener('dequeue', reportConsumed);
    decoder.configure(config);
  }

  return {
    decode(packet: VideoPacket): void {
      const isKeyFrame = packet.type === 'keyFrame';
      queuedSequences.push(packet.sequence);
      try {
        if (isKeyFrame) configure(packet);
        if (!decoder) return reportConsumed();
        decoder.decode(
          new EncodedVideoChunk({
            type: isKeyFrame ? 'key' : 'delta',
            timestamp: packet.sequence,
            data: packet.payload,
          }),
        );
      } catch {
        handleError();
      }
    },
  };
}
