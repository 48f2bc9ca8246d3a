import { randomUUID } from 'node:crypto';
import type { Content } from '@nearside/link/transfer';
import { decodeBase64, LinkError } from '@nearside/protocol';
import {
  MAX_WIRE_BODY_LENGTH,
  outgoingPicture,
  SEND_TIMEOUT_MS,
} from '@nearside/protocol/features/messages';
import { parsePhoneNumber } from '@nearside/protocol/features/phone-number';
import type { DesktopContext, Phone } from '../../context';
import { startOutboxDelivery } from './outbox-delivery';
import { openOutboxEntries } from './outbox-entries';
import type { NewText, OutboxEntry } from './outbox-entry';

export type Outbox = ReturnType<typeof createOutbox>;

/** The texts that this computer has asked one phone to send. */
export function createOutbox(phone: Phone, { scheduler, logger }: DesktopContext) {
  const { peer } = phone;
  const entries = openOutboxEntries(phone, scheduler, logger);
  const deliverQueued = startOutboxDelivery(peer, entries, { scheduler, logger });

  function parseRecipient(text: string): string {
    const number = parsePhoneNumber(text, peer.store.getState().profile?.region ?? null);
    if (!number) throw new LinkError('number_invalid');
    return number;
  }

  async function addText(
    { to, body, simId, pictures }: NewText,
    replacedId?: string,
  ): Promise<OutboxEntry> {
    if (body.length > MAX_WIRE_BODY_LENGTH) throw new LinkError('text_too_long');
    if (body.trim() === '' && pictures.length === 0) throw new LinkError('text_empty');
    const createdAt = scheduler.getWallTime();
    const entry: OutboxEntry = {
      id: randomUUID(),
      to: [...new Set(to.map(parseRecipient))],
      body,
      simId,
      pictures,
      createdAt,
      expiresAt: createdAt + SEND_TIMEOUT_MS,
      status: 'queued',
      error: null,
      isTransmitted: false,
      revision: null,
      startedAt: null,
    };
    await entries.add(entry, replacedId);
    deliverQueued();
    return entry;
  }

  function getPicture(id: string, index: number): Content {
    const picture = entries.get(id).pictures[index];
    if (picture === undefined)
      throw new LinkError('not_found', `entry ${id} has no picture ${index}`);
    return { bytes: decodeBase64(picture), mime: 'image/jpeg' };
  }
  phone.transfers.content.provide(outgoingPicture, async ({ textId, index }) =>
    getPicture(textId, index),
  );

  return {
    store: entries.store,
    addText,
    getPicture,

    /** Replaces a failed or unconfirmed text with a new one, which has its own id and deadline. */
    async resend(id: string): Promise<void> {
      await addText(entries.get(id), id);
    },

    discard: entries.discard,
  };
}
