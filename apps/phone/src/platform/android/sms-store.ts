import { LinkError } from '@nearside/protocol';
import { type Message, messageAttachment } from '@nearside/protocol/features/messages';
import { type NativeMessage, NearsideSms } from '../../../modules/nearside-sms';
import type { SmsStore } from '../sms';
import { rethrowAsLinkError } from './messaging-errors';
import { toUnsubscribe } from './subscription';

/** The inbox, sent and failed boxes. The outbox and the queue count as `sending`. */
const BOX_STATUSES: Record<number, Message['status']> = { 1: 'received', 2: 'sent', 5: 'failed' };

function toMessage({
  table,
  rowId,
  box,
  address,
  subscriptionId,
  ...fields
}: NativeMessage): Message {
  const status = BOX_STATUSES[box] ?? 'sending';
  return {
    ...fields,
    id: `${table}-${rowId}`,
    status,
    sender: status === 'received' ? address : null,
    simId: subscriptionId < 0 ? null : subscriptionId,
  };
}

export function createSmsStore(): SmsStore {
  return {
    listThreads: () => NearsideSms.listThreads().catch(rethrowAsLinkError),
    async listMessages({ threadIds, maxCreatedAt, limit }) {
      const rows = await NearsideSms.listMessages(threadIds, maxCreatedAt, limit).catch(
        rethrowAsLinkError,
      );
      return rows.map(toMessage);
    },
    async readAttachment(attachmentId) {
      const part = await NearsideSms.readPart(attachmentId, messageAttachment.maxBytes).catch(
        rethrowAsLinkError,
      );
      if (!part) throw new LinkError('not_found', `attachmentId ${attachmentId} has no part`);
      return part;
    },
    onChange: (listener) => toUnsubscribe(NearsideSms.addListener('onChange', listener)),
    getDefaultSmsPackage: () => NearsideSms.getDefaultSmsPackage(),
    isDoNotDisturbOn: () => NearsideSms.isDoNotDisturbOn(),
  };
}
