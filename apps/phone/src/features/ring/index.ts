import { type Peer, type PeerState, runInBackground } from '@nearside/link';
import { getFeatureRefusal } from '@nearside/protocol';
import { ringChanged, startRing, stopRing } from '@nearside/protocol/features/ring';
import type { FeatureContext } from '../../runtime/context';
import { createRingController, type RingController } from './ring-controller';
import { loadVolumeOverride } from './volume-override';

/** A lost connection does not count: the user is still looking for the phone. */
function isRingForbidden({ isPaused, profile }: PeerState): boolean {
  return isPaused || (profile !== null && getFeatureRefusal(profile, 'ring') !== null);
}

export async function createRingFeature(context: FeatureContext): Promise<RingController> {
  const volumeOverride = await loadVolumeOverride(context);
  const controller = createRingController(context, volumeOverride);
  const getRequester = () => controller.store.getState().requester;
  const stopInBackground = () => runInBackground(context.logger, 'ring.stop', controller.stop());

  function startReporting(peer: Peer) {
    const sendState = () => peer.send(ringChanged, { isRinging: getRequester() !== null });
    sendState();
    return controller.store.subscribe(sendState);
  }

  // An active override means that the previous process ended during a ring.
  if (volumeOverride.isActive()) stopInBackground();
  context.onStop(context.services.ringer.onStopRequest(stopInBackground));
  // A status change includes the end of a Do Not Disturb mode that prevented the restoration.
  context.onStop(
    context.services.statusMonitor.onChange(() =>
      runInBackground(context.logger, 'ring.restoreVolume', controller.restoreVolumeIfIdle()),
    ),
  );

  context.onComputer(({ peer }) => {
    peer.runWhileAvailable('ring', () => startReporting(peer));
    peer.handle(startRing, async () => {
      await controller.start(peer);
      return {};
    });
    peer.handle(stopRing, async () => {
      await controller.stop();
      return {};
    });
    peer.store.subscribe((state) => {
      if (getRequester() === peer && isRingForbidden(state)) stopInBackground();
    });
    peer.onDispose(async () => {
      if (getRequester() === peer) await controller.stop();
    });
  });

  return controller;
}
