import type { Peer, Unsubscribe } from '@nearside/link';
import { type DeviceStatus, statusChanged } from '@nearside/protocol/features/status';
import type { FeatureContext } from '../../runtime/context';
import { syncOnChange } from '../sync-on-change';

export function createStatusFeature(context: FeatureContext): void {
  const { statusMonitor, network } = context.services;

  async function readStatus(): Promise<DeviceStatus> {
    return { ...(await statusMonitor.readStatus()), networkType: network.getState().type };
  }

  function startReporting(peer: Peer): Unsubscribe {
    let sentJson: string | null = null;
    return syncOnChange(context, peer, {
      logEvent: 'status.sync',
      sources: [statusMonitor.onChange, network.onChange],
      readState: readStatus,
      sendState(status) {
        const json = JSON.stringify(status);
        if (json !== sentJson && peer.send(statusChanged, status)) sentJson = json;
      },
    });
  }

  context.onComputer(({ peer }) => {
    peer.runWhileAvailable(null, () => startReporting(peer));
  });
}
