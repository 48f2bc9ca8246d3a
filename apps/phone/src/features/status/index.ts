import { type DeviceStatus, statusChanged } from '@nearside/protocol/features/status';
import type { FeatureContext } from '../../runtime/context';
import { skipRepeats, syncOnChange } from '../sync-on-change';

export function createStatusFeature(context: FeatureContext): void {
  const { statusMonitor, network } = context.services;

  async function readStatus(): Promise<DeviceStatus> {
    return { ...(await statusMonitor.readStatus()), networkType: network.getState().type };
  }

  context.onComputer(({ peer }) => {
    peer.runWhileAvailable(null, () =>
      syncOnChange(context, peer, {
        logEvent: 'status.sync',
        sources: [statusMonitor.onChange, network.onChange],
        readState: readStatus,
        sendState: skipRepeats((status) => peer.send(statusChanged, status)),
      }),
    );
  });
}
