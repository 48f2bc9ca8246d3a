import { runInBackground, type Peer, type Unsubscribe } from '@nearside/link';
import { decodeBase64, formatEndpoint, SECOND_MS, type Endpoint } from '@nearside/protocol';
import {
  CONSENT_TIMEOUT_MS,
  getStopReason,
  streamStopped,
  VIDEO_SOCKET_PATH,
  type StopReason,
  type StreamFeature,
  type StreamParams,
} from '@nearside/protocol/features/screen';
import type { CaptureEnd } from '../../platform/screen-capture';
import type { FeatureContext } from '../../runtime/context';
import { startControl } from '../control';
import { MAX_BITRATE } from './bitrate';
import { startVideoSender } from './video-sender';

const CONSENT_NOTICE_ID = 'screen-consent';
/** The desktop's reason travels on the link, and can arrive after the video socket has closed. */
const REASON_TIMEOUT_MS = SECOND_MS / 2;

const CAPTURE_STOP_REASONS: Record<CaptureEnd, StopReason> = {
  stopped: 'stopped_on_phone',
  locked: 'locked',
  failed: 'capture_failed',
};

/** `explaining` shows Nearside's sheet, and `confirming` Android's dialog. */
export type StreamStatus = 'explaining' | 'confirming' | 'sharing';

export interface Stream {
  peer: Peer;
  feature: StreamFeature;
  /** Continues from the explanation to Android's dialog. */
  accept(): Promise<void>;
  stop(reason: StopReason): void;
}

interface StreamOptions extends StreamParams {
  peer: Peer;
  endpoint: Endpoint;
  /** Reports null once, when the stream has stopped. */
  onStatusChange(status: StreamStatus | null): void;
}

/** One screen sharing session, from the request for consent until it stops. */
export function createStream(context: FeatureContext, options: StreamOptions): Stream {
  const { peer, feature, streamId, endpoint, onStatusChange } = options;
  const { screenCapture: capture, scheduler, notifier, lifecycle, cipher } = context.services;
  const computerName = peer.store.getState().name;
  let status: StreamStatus | null = 'explaining';

  const cancelConsentTimer = scheduler.schedule(CONSENT_TIMEOUT_MS, () => stop('consent_timeout'));
  const dismissNotice = () =>
    runInBackground(context.logger, 'screen.dismissNotice', notifier.dismiss(CONSENT_NOTICE_ID));
  const cleanups: Unsubscribe[] = [
    cancelConsentTimer,
    dismissNotice,
    capture.stop,
    capture.onEnd((end) => stop(CAPTURE_STOP_REASONS[end])),
    peer.runWhileAvailable(feature, () => () => stop(getStopReason(peer.getRefusal({ feature })))),
    peer.subscribe(streamStopped, (event) => {
      if (event.streamId === streamId) stop(event.reason);
    }),
  ];

  function setStatus(nextStatus: StreamStatus | null) {
    status = nextStatus;
    onStatusChange(nextStatus);
  }

  function stop(reason: StopReason) {
    if (status === null) return;
    setStatus(null);
    context.logger.log('screen.stopped', { reason });
    peer.send(streamStopped, { streamId, reason });
    cleanups.forEach((cleanUp) => cleanUp());
  }

  function stopAfterLoss() {
    if (status !== null)
      cleanups.push(scheduler.schedule(REASON_TIMEOUT_MS, () => stop('link_lost')));
  }

  async function startSharing() {
    const key = await cipher.importKey(decodeBase64(options.key));
    if (status === null) return;
    const hasConsent = await capture.start({
      bitrate: MAX_BITRATE,
      notificationTitle: `Sharing your screen with ${computerName}`,
      // An app launch follows at once, which Android permits from the foreground.
      shouldLeaveApp: feature === 'screen',
    });
    if (!hasConsent || status === null) return stop('declined');
    cancelConsentTimer();
    const url = `ws://${formatEndpoint(endpoint)}${VIDEO_SOCKET_PATH}/${streamId}`;
    cleanups.push(
      startVideoSender({ capture, scheduler, url, key, onLost: stopAfterLoss }),
      startControl(context, peer, streamId),
    );
    setStatus('sharing');
  }

  if (!lifecycle.isInForeground()) {
    const notice = {
      id: CONSENT_NOTICE_ID,
      title: `${computerName} wants to show your screen`,
      body: 'Tap to allow or decline',
    };
    runInBackground(context.logger, 'screen.showNotice', notifier.show(notice));
  }

  return {
    peer,
    feature,
    stop,
    async accept() {
      if (status !== 'explaining') return;
      setStatus('confirming');
      dismissNotice();
      try {
        await startSharing();
      } catch (error) {
        stop('capture_failed');
        throw error;
      }
    },
  };
}
