import type { StandInContext } from '../context';
import { createSmsRadioStandIn } from './sms-radio';
import { createSmsStoreStandIn } from './sms-store';

export function createSmsStandIns(context: StandInContext) {
  const smsStore = createSmsStoreStandIn(context);
  return { smsStore, smsRadio: createSmsRadioStandIn(context, smsStore) };
}
