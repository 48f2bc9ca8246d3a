import { createSerialQueue, type Scheduler, type Unsubscribe } from '@nearside/link';
import type { CipherKey } from '@nearside/link/transfer';
import { SECOND_MS } from '@nearside/protocol';
import { createFrameWindow } from '@nearside/protocol/features/frame-window';
import {
  createControlPacket,
  openVideoPacket,
  sealVideoPacket,
  type VideoPacket,
} from '@nearside/protocol/features/video-packet';
import type { EncodedFrame, ScreenCapture } from '../../platform/screen-capture';
import { createBitrateController } from './bitrate';

/** The longest wait for the socket to open, or for a full window to drain. */
export const STALL_TIMEOUT_MS = 15 * SECOND_MS;

interface VideoSenderOptions {
  capture: ScreenCapture;
  scheduler: Scheduler;
  url: string;
  key: CipherKey;
  /** The socket closed, stalled or carried an invalid packet. */
  onLost(): void;
}

/** Sends the capture's frames to a desktop, until the result is called. */
export function startVideoSender({
  capture,
  scheduler,
  url,
  key,
  onLost,
}: VideoSenderOptions): Unsubscribe {
  const socket = capture.openSocket(url);
  const bitrate = createBitrateController(() => scheduler.getMonotonicTime(), capture.setBitrate);
  // Sealing is asynchronous, and packets must leave in order.
  const enqueue = createSerialQueue();
  let cancelStallTimer = scheduler.schedule(STALL_TIMEOUT_MS, onLost);
  let frameCount = 0;
  let isOpen = false;

  function requestKeyFrame() {
    cancelStallTimer();
    capture.requestKeyFrame();
  }

  const frameWindow = createFrameWindow({
    onOverflow() {
      bitrate.recordOverflow();
      cancelStallTimer = scheduler.schedule(STALL_TIMEOUT_MS, onLost);
    },
    onKeyFrameNeeded: requestKeyFrame,
  });

  function sendPacket(packet: VideoPacket) {
    enqueue(async () => {
      const bytes = await sealVideoPacket(packet, key);
      if (isOpen) socket.send(bytes);
    }).catch(onLost);
  }

  function sendFrame({ data, isKeyFrame, width, height }: EncodedFrame) {
    const type = isKeyFrame ? 'keyFrame' : 'deltaFrame';
    const packet: VideoPacket = { type, sequence: ++frameCount, width, height, payload: data };
    if (!isOpen || !frameWindow.admitFrame(packet)) return;
    sendPacket(packet);
    bitrate.recordSentFrame();
  }

  async function receivePacket(data: unknown) {
    const { type, sequence } = await openVideoPacket(new Uint8Array(data as ArrayBuffer), key);
    if (!isOpen) return;
    if (type === 'acknowledgement') frameWindow.acknowledgeFrames(sequence);
    if (type === 'keyFrameRequest') capture.requestKeyFrame();
  }

  const unsubscribeFromFrames = capture.onFrame(sendFrame);
  socket.addEventListener('open', () => {
    isOpen = true;
    sendPacket(createControlPacket('hello'));
    requestKeyFrame();
  });
  socket.addEventListener('message', ({ data }) => void receivePacket(data).catch(onLost));
  socket.addEventListener('close', onLost);

  return () => {
    isOpen = false;
    unsubscribeFromFrames();
    cancelStallTimer();
    socket.close();
  };
}
