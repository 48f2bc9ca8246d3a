import type { ContentExchange } from '@nearside/link/transfer';
import { KB, LinkError } from '@nearside/protocol';
import { isMms, outgoingPicture, type OutgoingText } from '@nearside/protocol/features/messages';
import { isSameAddress, normalizeAddress } from '@nearside/protocol/features/phone-number';
import type { PhoneServices } from '../../platform/services';
import type { RadioResult } from '../../platform/sms';
import type { Inbox } from './inbox';
import { encodeSendRequest, isSendRefused } from './mms-pdu';

const PICTURE_EDGES = [1600, 1280, 1024, 800, 640, 480, 320];
/** Covers the headers, the SMIL part and the longest body. */
const PDU_OVERHEAD_BYTES = 12 * KB;

/** A text that is ready for the radio. Nothing has been sent until `transmit` is called. */
export interface PreparedText {
  simId: number;
  transmit(): Promise<RadioResult[]>;
}

/** Returns the function that chooses a text's SIM and encodes it. */
export function createTextPreparer(
  { smsStore, smsRadio, device }: PhoneServices,
  inbox: Inbox,
  content: ContentExchange,
) {
  async function findConversationSimId(to: string[]): Promise<number | null> {
    const region = device.getRegion();
    const thread = (await inbox.listThreads()).find(
      ({ addresses }) =>
        addresses.length === to.length &&
        addresses.every((address) => to.some((number) => isSameAddress(address, number, region))),
    );
    if (!thread) return null;
    const [newest] = await smsStore.listMessages({
      threadIds: [thread.id],
      maxCreatedAt: null,
      limit: 1,
    });
    return newest?.simId ?? null;
  }

  async function chooseSimId({ simId, to }: OutgoingText): Promise<number> {
    const sims = await smsRadio.listSims();
    // Some phones power their SIMs down in airplane mode.
    if (sims.length === 0) throw new LinkError('no_service', 'no SIM is active');
    const preferredId = simId ?? (sims.length > 1 ? await findConversationSimId(to) : null);
    const fallback =
      simId === null ? (sims.find(({ isDefault }) => isDefault) ?? sims[0]) : undefined;
    const sim = sims.find(({ id }) => id === preferredId) ?? fallback;
    if (!sim)
      throw new LinkError('sim_unavailable', `simId ${simId} is not among ${sims.length} SIMs`);
    return sim.id;
  }

  async function fitPicture(picture: Uint8Array, maxBytes: number): Promise<Uint8Array> {
    for (const edge of PICTURE_EDGES) {
      const jpeg = await smsRadio.resizePicture(picture, edge);
      if (jpeg.length <= maxBytes) return jpeg;
    }
    throw new LinkError('too_large', `no size of the picture fits maxBytes ${maxBytes}`);
  }

  async function fetchPictures({ id, pictureCount }: OutgoingText, simId: number) {
    const budgetBytes = (await smsRadio.getMaxMmsBytes(simId)) - PDU_OVERHEAD_BYTES;
    const jpegs: Uint8Array[] = [];
    for (let index = 0; index < pictureCount; index++) {
      const { bytes } = await content.fetch(outgoingPicture, { textId: id, index });
      jpegs.push(await fitPicture(bytes, budgetBytes / pictureCount));
    }
    return jpegs;
  }

  return async function prepareText(text: OutgoingText): Promise<PreparedText> {
    const simId = await chooseSimId(text);
    const to = text.to.map((address) => normalizeAddress(address, device.getRegion()));
    const [recipient] = to;
    if (recipient && !isMms(text)) {
      return { simId, transmit: () => smsRadio.sendSms(simId, recipient, text.body) };
    }

    const jpegs = await fetchPictures(text, simId);
    const pdu = encodeSendRequest({
      transactionId: text.id.replaceAll('-', ''),
      to,
      body: text.body,
      jpegs,
    });
    return {
      simId,
      async transmit() {
        const { result, response } = await smsRadio.sendMms(simId, pdu);
        return [response && isSendRefused(response) ? 'carrier_error' : result];
      },
    };
  };
}
