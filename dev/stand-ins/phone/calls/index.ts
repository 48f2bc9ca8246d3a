import type { StandInContext } from '../context';
import { createBluetoothStandIn } from './bluetooth';
import { createModem } from './modem';
import { createTelephonyStandIn } from './telephony';

export function createCallStandIns(context: StandInContext) {
  const modem = createModem(context.scheduler);
  return {
    modem,
    telephony: createTelephonyStandIn(context, modem),
    bluetooth: createBluetoothStandIn(context, modem),
  };
}
