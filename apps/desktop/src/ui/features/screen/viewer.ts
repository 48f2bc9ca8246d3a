import { getErrorText, type ErrorCode } from '@nearside/protocol';
import type { Input, Size } from '@nearside/protocol/features/control';
import { createStore } from 'zustand';
import { VIEWER_SOCKET_PATH, type StreamState } from '../../../shared/viewer-api';
import { getApiSocketUrl } from '../../api';
import { showToast } from '../../components';
import { END_TEXTS, type EndReason } from './end-texts';
import type { PageMessage, WorkerMessage } from './stream-worker';

export type ViewerState =
  | { status: 'idle' }
  | {
      status: 'active';
      stream: StreamState | null;
      frameSize: Size | null;
      isLaunchDeferred: boolean;
    }
  | { status: 'ended'; reason: EndReason }
  | { status: 'failed'; code: ErrorCode };
export type ActiveState = Extract<ViewerState, { status: 'active' }>;

export type Viewer = ReturnType<typeof createViewer>;

function createViewer(pairingId: string, packageName: string | null) {
  const store = createStore<ViewerState>(() => ({ status: 'idle' }));
  const frameListeners = new Set<() => void>();
  let worker: Worker | null = null;
  let latestFrame: VideoFrame | null = null;

  const send = (message: PageMessage) => worker?.postMessage(message);

  function updateActiveState(change: Partial<ActiveState>) {
    store.setState((state) => (state.status === 'active' ? { ...state, ...change } : state), true);
  }

  function disconnect(nextState: ViewerState) {
    // This also closes the worker's socket and decoder, and discards its pending messages.
    worker?.terminate();
    worker = null;
    latestFrame?.close();
    latestFrame = null;
    store.setState(nextState, true);
  }

  function end(reason: EndReason) {
    // Unpairing removes the viewer's page, and another tab may be covering it.
    const isOutOfSight =
      reason === 'unpaired' || (latestFrame !== null && frameListeners.size === 0);
    if (isOutOfSight) showToast(END_TEXTS[reason].title, { tone: 'info' });
    disconnect({ status: 'ended', reason });
  }

  function showFrame(frame: VideoFrame) {
    const { displayWidth: width, displayHeight: height } = frame;
    const isResized = latestFrame?.displayWidth !== width || latestFrame.displayHeight !== height;
    latestFrame?.close();
    latestFrame = frame;
    if (isResized) updateActiveState({ frameSize: { width, height } });
    frameListeners.forEach((listener) => listener());
    send({ type: 'frameTaken' });
  }

  function handleMessage(message: WorkerMessage) {
    switch (message.type) {
      case 'frame':
        return showFrame(message.frame);
      case 'state':
        return updateActiveState({ stream: message.state });
      case 'launchDeferred':
        return updateActiveState({ isLaunchDeferred: true });
      case 'inputRefused':
        return showToast(getErrorText(message.code), { tone: 'warning' });
      case 'ended':
        return end(message.reason);
      case 'failed':
        return disconnect({ status: 'failed', code: message.code });
    }
  }

  /** Does nothing while the viewer is active. */
  function start() {
    if (worker) return;
    if (!('VideoDecoder' in window)) return end('decoder_unsupported');
    worker = new Worker(new URL('./stream-worker.ts', import.meta.url), { type: 'module' });
    worker.onmessage = ({ data }: MessageEvent<WorkerMessage>) => handleMessage(data);
    worker.onerror = () => disconnect({ status: 'failed', code: 'internal' });
    const query = { pairingId, ...(packageName !== null && { packageName }) };
    send({ type: 'connect', url: getApiSocketUrl(VIEWER_SOCKET_PATH, query) });
    store.setState(
      { status: 'active', stream: null, frameSize: null, isLaunchDeferred: false },
      true,
    );
  }

  return {
    pairingId,
    packageName,
    store,
    start,
    /** Closes this viewer. Sharing continues while another one is open. */
    close: () => disconnect({ status: 'idle' }),
    stopSharing: () => send({ type: 'stop' }),
    launchApp: () => send({ type: 'launch' }),
    sendInput: (input: Input) => send({ type: 'input', input }),
    /** Valid until the next frame arrives. */
    getLatestFrame: () => latestFrame,
    onFrame(listener: () => void) {
      frameListeners.add(listener);
      return () => void frameListeners.delete(listener);
    },
  };
}

const viewers = new Map<string, Viewer>();

/** A viewer outlives its components, so that a visit to another tab does not end the sharing. */
export function getViewer(pairingId: string, packageName: string | null = null): Viewer {
  const key = `${pairingId} ${packageName}`;
  const viewer = viewers.get(key) ?? createViewer(pairingId, packageName);
  viewers.set(key, viewer);
  return viewer;
}
