import { NearsideBluetooth } from '../../../modules/nearside-bluetooth';
import type { Bluetooth } from '../bluetooth';
import { rethrowAsLinkError } from './messaging-errors';
import { toUnsubscribe } from './subscription';

export function createBluetooth(): Bluetooth {
  return {
    getState: () => NearsideBluetooth.getState().catch(rethrowAsLinkError),
    onChange: (listener) => toUnsubscribe(NearsideBluetooth.addListener('onChange', listener)),
  };
}
