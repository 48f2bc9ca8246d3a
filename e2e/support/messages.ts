import { expect } from 'vitest';
import { type DevicesOptions, startPairedDevices } from './devices';

export const MAYA = '+12025550143';
export const DANIEL = '+14155550117';
export const PRIYA = '+12065550129';

/** Paired devices, with shorthands for the companion's messages API. */
export async function startMessagingDevices(options?: DevicesOptions) {
  const devices = await startPairedDevices(options);
  const { desktop, phone, pairingId } = devices;
  const listConversations = () => desktop.api.messages.listConversations({ pairingId });
  const listOutbox = () => desktop.api.messages.listOutbox({ pairingId });
  const queueText = (text = {}) =>
    desktop.api.messages.send({ pairingId, to: [MAYA], body: 'Hello', ...text });

  return {
    ...devices,
    listConversations,
    listOutbox,
    queueText,
    listActivity: () => phone.runtime.activity.store.getState().entries,
    listTransmissions: phone.smsRadio.listTransmissions,
    listMessages: (conversation, cursor = null) =>
      desktop.api.messages.listMessages({ pairingId, conversationId: conversation.id, cursor }),
    /** Resolves with the text's outcome. */
    async sendText(text = {}) {
      const { id } = await queueText(text);
      return desktop.api.messages.waitForOutcome({ pairingId, id });
    },
    async waitForConversations(count: number) {
      await expect.poll(listConversations).toHaveLength(count);
      return listConversations();
    },
    /** Waits until the outbox holds one item, which matches `expected`. */
    waitForOutboxItem: (expected) => expect.poll(listOutbox).toMatchObject([expected]),
  };
}
