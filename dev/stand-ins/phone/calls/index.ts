import type { StandInContext } from '../context';
import { createBluetoothStandIn } from './bluetooth';
import { createModem } from './modem';
import { createTelephonyStandIn } from './telephony';

export function createCallStandIns(
  context: StandInContext,
  isDoNotDisturbOn: () => Promise<boolean>,
) {
  const modem = createModem(context.scheduler);
  return {
    modem,
    telephony: createTelephonyStandIn(context, modem, isDoNotDisturbOn),
    bluetooth: createBluetoothStandIn(context, modem),
  };
}
