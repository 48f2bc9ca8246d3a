import { AppState } from 'react-native';
import { NearsideDevice } from '../../../modules/nearside-device';
import type { AppLifecycle } from '../app-lifecycle';
import { toUnsubscribe } from './subscription';

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState === 'active',
    onForegroundChange: (listener) =>
      toUnsubscribe(AppState.addEventListener('change', (state) => listener(state === 'active'))),
    onScreenOn: (listener) => toUnsubscribe(NearsideDevice.addListener('onScreenOn', listener)),
  };
}
