import { NearsideRinger } from '../../../modules/nearside-ringer';
import type { Ringer } from '../ringer';
import { toUnsubscribe } from './subscription';

export function createRinger(): Ringer {
  return {
    getVolume: () => NearsideRinger.getVolume(),
    setVolume: (level) => NearsideRinger.setVolume(level),
    start: ({ title, body }) => NearsideRinger.start(title, body),
    stop: () => NearsideRinger.stop(),
    onStopRequest: (listener) =>
      toUnsubscribe(NearsideRinger.addListener('onStopRequest', listener)),
  };
}
