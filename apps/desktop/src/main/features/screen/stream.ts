import { randomUUID } from 'node:crypto';
import type { Peer, Scheduler, Unsubscribe } from '@nearside/link';
import {
  createRandomBytes,
  encodeBase64,
  getErrorCode,
  parseErrorCode,
  SECOND_MS,
} from '@nearside/protocol';
import type { Input } from '@nearside/protocol/features/control';
import { createFrameWindow, type FrameWindow } from '@nearside/protocol/features/frame-window';
import {
  controlStateChanged,
  getStopReason,
  inputRefused,
  inputSent,
  startStream,
  STREAM_KEY_BYTES,
  streamStopped,
  type ControlState,
  type StopReason,
  type StreamFeature,
} from '@nearside/protocol/features/screen';
import { encodeVideoPacket, type VideoPacket } from '@nearside/protocol/features/video-packet';
import type { ViewerMessage } from '../../../shared/viewer-api';
import { nodeCipher } from '../../transfers/node-cipher';
import { createVideoReceiver } from './video-receiver';
import type { FinalMessage, Viewer } from './viewer';

/** The phone's reason, or its unpairing, can arrive after a socket has closed. */
const REASON_TIMEOUT_MS = SECOND_MS;

interface StreamOptions {
  peer: Peer;
  feature: StreamFeature;
  scheduler: Scheduler;
  /** Runs for each viewer once the stream has consent, and when the viewer asks for it. */
  launchApp(viewer: Viewer): void;
  onEnd(): void;
}

export type Stream = ReturnType<typeof createStream>;

/** Asks the phone for its screen, and distributes the frames to any number of viewers. */
export function createStream({ peer, feature, scheduler, launchApp, onEnd }: StreamOptions) {
  const streamId = randomUUID();
  const key = createRandomBytes(STREAM_KEY_BYTES);
  const viewers = new Map<Viewer, FrameWindow>();
  let lastInputViewer: Viewer | null = null;
  let control: ControlState | null = null;
  let hasConsent = false;
  let hasEnded = false;

  const receiver = createVideoReceiver(nodeCipher.importKey(key), {
    onConnect() {
      hasConsent = true;
      broadcastState();
      for (const viewer of viewers.keys()) launchApp(viewer);
    },
    onFrame: forwardFrame,
    onClose: stopAfterLoss,
  });

  const cleanups: Unsubscribe[] = [
    receiver.close,
    peer.runWhileAvailable(feature, () => stopAfterLoss),
    peer.subscribe(streamStopped, (event) => {
      if (event.streamId === streamId) end({ type: 'ended', reason: event.reason });
    }),
    peer.subscribe(controlStateChanged, (event) => {
      if (event.streamId !== streamId) return;
      control = event.state;
      broadcastState();
    }),
    peer.subscribe(inputRefused, (event) => {
      if (event.streamId === streamId)
        lastInputViewer?.send({ type: 'inputRefused', code: parseErrorCode(event.code) });
    }),
  ];

  function end(message: FinalMessage) {
    if (hasEnded) return;
    hasEnded = true;
    cleanups.forEach((cleanUp) => cleanUp());
    for (const viewer of viewers.keys()) viewer.close(message);
    onEnd();
  }

  function stop(reason: StopReason, message: FinalMessage = { type: 'ended', reason }) {
    if (!hasEnded) peer.send(streamStopped, { streamId, reason });
    end(message);
  }

  function stopAfterLoss() {
    if (hasEnded) return;
    const reason = getStopReason(peer.getRefusal({ feature }));
    if (reason === 'link_lost')
      cleanups.push(scheduler.schedule(REASON_TIMEOUT_MS, () => stop(reason)));
    else stop(reason);
  }

  function broadcastState() {
    const state = { hasConsent, control, viewerCount: viewers.size };
    for (const viewer of viewers.keys()) viewer.send({ type: 'state', state });
  }

  /** The fastest viewer sets the phone's pace. A slower one skips frames in its own window. */
  function acknowledgeFrames() {
    const pendingSequences = [...viewers.values()].map(
      (window) => window.getOldestPendingSequence() ?? Infinity,
    );
    receiver.acknowledgeFramesBefore(Math.max(...pendingSequences));
  }

  function forwardFrame(frame: VideoPacket) {
    const bytes = encodeVideoPacket(frame);
    for (const [viewer, window] of viewers) {
      if (window.admitFrame(frame)) viewer.sendPacket(bytes);
    }
    acknowledgeFrames();
  }

  function sendInput(viewer: Viewer, input: Input) {
    lastInputViewer = viewer;
    peer.send(inputSent, { streamId, input, packageName: viewer.packageName });
  }

  function handleMessage(viewer: Viewer, message: ViewerMessage) {
    if (message.type === 'stop') return stop('stopped_on_computer');
    if (!hasConsent || hasEnded) return;
    switch (message.type) {
      case 'input':
        return sendInput(viewer, message.input);
      case 'acknowledge':
        viewers.get(viewer)?.acknowledgeFrames(message.sequence);
        return acknowledgeFrames();
      case 'requestKeyFrame':
        return receiver.requestKeyFrame();
      case 'launch':
        return launchApp(viewer);
    }
  }

  function removeViewer(viewer: Viewer) {
    viewers.delete(viewer);
    if (viewers.size === 0 || hasEnded) return stop('viewer_closed');
    if (viewer === lastInputViewer) sendInput(viewer, { type: 'release' });
    acknowledgeFrames();
    broadcastState();
  }

  // After a timeout the phone may be showing the request, which `stop` withdraws.
  peer
    .request(startStream, { streamId, key: encodeBase64(key), feature })
    .catch((error: unknown) =>
      stop('stopped_on_computer', { type: 'failed', code: getErrorCode(error) }),
    );

  return {
    streamId,
    stop,
    acceptSocket: receiver.acceptSocket,
    addViewer(viewer: Viewer): void {
      viewers.set(viewer, createFrameWindow({ onKeyFrameNeeded: receiver.requestKeyFrame }));
      viewer.onMessage((message) => handleMessage(viewer, message));
      viewer.onClose(() => removeViewer(viewer));
      broadcastState();
      if (!hasConsent) return;
      receiver.requestKeyFrame();
      acknowledgeFrames();
      launchApp(viewer);
    },
  };
}
