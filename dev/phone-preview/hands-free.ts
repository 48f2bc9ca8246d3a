import type { GatewayCommand } from '@nearside/desktop/src/main/os/hands-free/types';
import { HANDS_FREE_PATH } from '../preview-server/api';
import type { SimulatedPhone } from '../stand-ins/phone';

const POLL_INTERVAL_MS = 250;

/** Plays the Bluetooth link: reports the phone's calls to the computer and runs its commands. */
export function pollHandsFree({ modem, bluetooth }: SimulatedPhone): void {
  let reportedGateways = '[]';

  async function exchangeState() {
    const gateways = JSON.stringify(bluetooth.listGateways());
    if (gateways === reportedGateways && modem.store.getState().calls.length === 0) return;
    const response = await fetch(`${HANDS_FREE_PATH}?${new URLSearchParams({ gateways })}`, {
      method: 'POST',
    });
    reportedGateways = gateways;
    ((await response.json()) as GatewayCommand[]).forEach(modem.runGatewayCommand);
  }

  // A failure means that the preview server has stopped; the next poll tries again.
  setInterval(() => void exchangeState().catch(() => {}), POLL_INTERVAL_MS);
}
