import { createDeferred, type Deferred } from '@nearside/link';
import type {
  CaptureEnd,
  CaptureOptions,
  EncodedFrame,
  ScreenCapture,
} from '@nearside/phone/src/platform/screen-capture';
import type { Size } from '@nearside/protocol/features/control';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../signal';
import { FRAME_RATE, type SceneEncoder } from '../video/scene-encoder';
import type { StandInContext } from './context';
import type { DisplayStandIn } from './display';
import { createLanStandIn } from './lan';

/** Two thirds of the display, with the width rounded up as an encoder's alignment requires. */
const DEFAULT_VIDEO_SIZE: Size = { width: 736, height: 1600 };

export function createScreenCaptureStandIn(context: StandInContext, display: DisplayStandIn) {
  const { environment, lifecycle, network } = context;
  const store = createStore(() => ({
    isConsentDialogOpen: false,
    /** Null unless the screen is being captured. */
    notificationTitle: null as string | null,
    bitrate: 0,
    /** In portrait. */
    videoSize: DEFAULT_VIDEO_SIZE,
    /** Encodes every frame, as while a video plays. A still screen produces none. */
    isAnimated: false,
  }));
  const frameEncoded = createSignal<[EncodedFrame]>();
  const displayChanged = createSignal();
  const ended = createSignal<[CaptureEnd]>();
  let consent: Deferred<boolean> | null = null;
  let encoder: SceneEncoder | null = null;
  let frameTimer: ReturnType<typeof setInterval> | undefined;
  let pendingFrame: 'key' | 'delta' | null = null;

  function startEncoder() {
    const { videoSize, bitrate } = store.getState();
    const size = display.store.getState().isLandscape
      ? { width: videoSize.height, height: videoSize.width }
      : videoSize;
    encoder?.close();
    encoder = environment.createSceneEncoder({
      ...size,
      bitrate,
      onFrame: frameEncoded.emit,
      onError: () => endCapture('failed'),
    });
    pendingFrame = 'key';
  }

  function encodePendingFrame() {
    if (store.getState().isAnimated) pendingFrame ??= 'delta';
    if (pendingFrame && encoder?.encode(display.getScene, pendingFrame === 'key'))
      pendingFrame = null;
  }

  function answerConsent(isAllowed: boolean) {
    store.setState({ isConsentDialogOpen: false });
    consent?.resolve(isAllowed);
  }

  function stop() {
    answerConsent(false);
    clearInterval(frameTimer);
    encoder?.close();
    encoder = null;
    store.setState({ notificationTitle: null });
  }

  function endCapture(end: CaptureEnd) {
    if (!encoder) return;
    stop();
    ended.emit(end);
  }

  async function start({ bitrate, notificationTitle, shouldLeaveApp }: CaptureOptions) {
    if (!lifecycle.isInForeground()) throw new Error('the consent dialog needs an activity');
    consent = createDeferred();
    store.setState({ isConsentDialogOpen: true });
    if (!(await consent.promise)) return false;
    store.setState({ bitrate, notificationTitle });
    startEncoder();
    // The display's refresh is hardware, so it follows real time and not the test clock.
    frameTimer = setInterval(encodePendingFrame, 1000 / FRAME_RATE);
    if (shouldLeaveApp) lifecycle.setAppOpen(false);
    return true;
  }

  display.onChange(() => (pendingFrame ??= 'delta'));
  display.store.subscribe(({ isLandscape }, previous) => {
    if (!encoder || isLandscape === previous.isLandscape) return;
    displayChanged.emit();
    startEncoder();
  });
  lifecycle.store.subscribe(({ isScreenOn }) => isScreenOn || endCapture('locked'));

  const capture: ScreenCapture = {
    start,
    stop,
    setBitrate(bitrate) {
      store.setState({ bitrate });
      encoder?.setBitrate(bitrate);
    },
    requestKeyFrame() {
      pendingFrame = 'key';
    },
    onFrame: frameEncoded.subscribe,
    onDisplayChange: displayChanged.subscribe,
    onEnd: ended.subscribe,
    openSocket: createLanStandIn(environment.lan, network).openSocket,
  };

  return {
    ...capture,
    store,
    /** Answers Android's dialog. */
    answerConsent,
    /** Taps Stop in the persistent notification. */
    tapStop: () => endCapture('stopped'),
    failEncoder: () => endCapture('failed'),
    /** Applies from the next capture. */
    setVideoSize: (videoSize: Size) => store.setState({ videoSize }),
    setAnimated: (isAnimated: boolean) => store.setState({ isAnimated }),
  };
}
