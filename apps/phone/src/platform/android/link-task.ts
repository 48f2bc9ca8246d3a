import { AppRegistry } from 'react-native';
import { LINK_TASK_KEY, NearsideLink } from '../../../modules/nearside-link';

/**
 * Registers the task through which the foreground service loads the bundle after a boot or an
 * update. The task ends once the runtime has started, and the service keeps the runtime alive: an
 * active task would make React Native run a callback on every display frame.
 */
export function registerLinkTask(runtimeStart: Promise<unknown>): void {
  AppRegistry.registerHeadlessTask(LINK_TASK_KEY, () => async () => {
    try {
      await runtimeStart;
    } catch {
      // The service would otherwise show its notification for a link that is not running.
      await NearsideLink.stop();
    }
  });
}
