import { NearsideLink } from '../../../modules/nearside-link';
import type { LinkService } from '../link-service';
import { toUnsubscribe } from './subscription';

export function createLinkService(): LinkService {
  return {
    start: ({ statusText, needsWakeLock }) => NearsideLink.start(statusText, needsWakeLock),
    stop: () => NearsideLink.stop(),
    isPaused: () => NearsideLink.isPaused(),
    setPaused: (isPaused) => NearsideLink.setPaused(isPaused),
    onPausedChange: (listener) =>
      toUnsubscribe(
        NearsideLink.addListener('onPausedChange', ({ isPaused }) => listener(isPaused)),
      ),
    requestAddTile: () => NearsideLink.requestAddTile(),
  };
}
