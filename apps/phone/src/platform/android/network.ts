import { NearsideNetwork } from '../../../modules/nearside-network';
import type { Network } from '../network';
import { toUnsubscribe } from './subscription';

export function createNetwork(): Network {
  return {
    getState: () => NearsideNetwork.getState(),
    onChange: (listener) => toUnsubscribe(NearsideNetwork.addListener('onChange', listener)),
  };
}
