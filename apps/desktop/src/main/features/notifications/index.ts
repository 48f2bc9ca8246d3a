import { LinkError, SECOND_MS } from '@nearside/protocol';
import {
  dismissNotifications,
  dismissParamsSchema,
  muteApp,
  muteAppParamsSchema,
  notificationAppIcon,
  notificationImage,
  runActionParamsSchema,
  runNotificationAction,
} from '@nearside/protocol/features/notifications';
import { observeStore } from '../../api/observe';
import { phoneProcedure, router } from '../../api/trpc';
import type { DesktopContext } from '../../context';
import type { MessagesFeature } from '../messages';
import type { NotificationView } from './content';
import { createNotificationAlerts } from './notification-alerts';
import { syncNotifications } from './notification-sync';

const SNAPSHOT_TIMEOUT_MS = 10 * SECOND_MS;

export function createNotificationsFeature(context: DesktopContext, messages: MessagesFeature) {
  const phones = context.attach(({ peer }) => ({
    peer,
    store: syncNotifications(peer, createNotificationAlerts(context, peer, messages)),
  }));
  context.content.register(notificationAppIcon);
  context.content.register(notificationImage);

  /** Waits for the snapshot of a session that has just started. Never returns a stale list. */
  async function listNotifications(pairingId: string): Promise<NotificationView[]> {
    const { peer, store } = phones.get(pairingId);
    for await (const state of observeStore(store, AbortSignal.timeout(SNAPSHOT_TIMEOUT_MS))) {
      const refusal = peer.getRefusal({ feature: 'notifications' });
      if (refusal) throw new LinkError(refusal);
      if (state.status === 'listenerDisconnected') throw new LinkError('listener_disconnected');
      if (state.status === 'ready') return state.notifications;
    }
    throw new LinkError('timeout', `no snapshot arrived within ${SNAPSHOT_TIMEOUT_MS} ms`);
  }

  return router({
    observe: phoneProcedure.subscription(({ input, signal }) =>
      observeStore(phones.get(input.pairingId).store, signal),
    ),
    list: phoneProcedure.query(({ input }) => listNotifications(input.pairingId)),
    dismiss: phoneProcedure
      .input(dismissParamsSchema)
      .mutation(({ input: { pairingId, ...params } }) =>
        phones.get(pairingId).peer.request(dismissNotifications, params),
      ),
    runAction: phoneProcedure
      .input(runActionParamsSchema)
      .mutation(({ input: { pairingId, ...params } }) =>
        phones.get(pairingId).peer.request(runNotificationAction, params),
      ),
    muteApp: phoneProcedure
      .input(muteAppParamsSchema)
      .mutation(({ input: { pairingId, ...params } }) =>
        phones.get(pairingId).peer.request(muteApp, params),
      ),
  });
}
