import { NearsideNotifications } from '../../../modules/nearside-notifications';
import type { NotificationListener } from '../notification-listener';
import { toUnsubscribe } from './subscription';

export function createNotificationListener(): NotificationListener {
  return {
    readShade: () => NearsideNotifications.readShade(),
    onChange: (listener) => toUnsubscribe(NearsideNotifications.addListener('onChange', listener)),
    dismiss: (keys) => NearsideNotifications.dismiss(keys),
    runAction: (key, actionIndex, replyText) =>
      NearsideNotifications.runAction(key, actionIndex, replyText),
    async readImage(imageId) {
      const bytes = await NearsideNotifications.readImage(imageId);
      return bytes && { bytes, mime: 'image/png' };
    },
  };
}
