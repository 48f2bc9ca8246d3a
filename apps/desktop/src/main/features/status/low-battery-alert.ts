import { type DeviceStatus, isBatteryLow } from '@nearside/protocol/features/status';
import { z } from 'zod';
import type { Alerts } from '../../alerts';
import type { Phone } from '../../context';

/** Above the low level, so that a loose cable or a fluctuating reading causes no second alert. */
const RECHARGED_PERCENT = 20;

/** Returns the status listener that shows one alert for each discharge, across restarts too. */
export function createLowBatteryAlert({ peer, openDocument }: Phone, alerts: Alerts) {
  const hasAlerted = openDocument('low-battery-alert', z.boolean(), false);
  const key = `battery:${peer.pairingId}`;
  let isShown = false;

  function closeAlert() {
    if (isShown) alerts.close(key);
    isShown = false;
  }

  peer.onDispose(closeAlert);

  return async ({ battery, isDoNotDisturbOn }: DeviceStatus): Promise<void> => {
    if (!battery) return;
    const isRecharged = battery.percent >= RECHARGED_PERCENT;
    if (battery.isCharging || isRecharged) closeAlert();

    if (hasAlerted.get()) {
      if (isRecharged) await hasAlerted.set(false);
    } else if (isBatteryLow(battery)) {
      alerts.show({
        category: 'device',
        key,
        title: `${peer.store.getState().name} is low on battery`,
        body: `${battery.percent}% left. Plug it in to stay connected.`,
        isSilent: isDoNotDisturbOn,
        path: `/?phone=${peer.pairingId}`,
      });
      isShown = true;
      await hasAlerted.set(true);
    }
  };
}
