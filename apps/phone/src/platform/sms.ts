import type { Unsubscribe } from '@nearside/link';
import type { Message, Sim, Thread } from '@nearside/protocol/features/messages';

export interface MessageQuery {
  /** Null selects every thread. */
  threadIds: string[] | null;
  /** Inclusive upper bound of `createdAt`; null for none. */
  maxCreatedAt: number | null;
  limit: number;
}

/** Android's SMS and MMS provider, which only the default SMS app can write. */
export interface SmsStore {
  /** In any order. Addresses can include the phone's own and `insert-address-token`. */
  listThreads(): Promise<Thread[]>;
  /** Newest first, with a stable order among equal times. An MMS appears before its parts. */
  listMessages(query: MessageQuery): Promise<Message[]>;
  /** Rejects with `not_found` when the attachment is gone. */
  readAttachment(attachmentId: string): Promise<{ bytes: Uint8Array; mime: string }>;
  /** Fires several times for one message. Needs the SMS permission. */
  onChange(listener: () => void): Unsubscribe;
  getDefaultSmsPackage(): Promise<string | null>;
  isDoNotDisturbOn(): Promise<boolean>;
}

export interface SimCard extends Sim {
  /** Null when the SIM does not store it or the phone permission is missing. */
  number: string | null;
}

/** After `carrier_error` the message may have gone out; after any other failure it did not. */
export type RadioResult =
  'sent' | 'no_service' | 'text_blocked' | 'mobile_data_needed' | 'carrier_error';

export interface MmsResult {
  result: RadioResult;
  /** The carrier's M-Send.conf PDU, when there is one. */
  response: Uint8Array | null;
}

/**
 * Sends through the mobile network. A send rejects only when Android refused it before the radio,
 * and stays pending for as long as Android reports no result.
 */
export interface SmsRadio {
  listSims(): Promise<SimCard[]>;
  hasService(simId: number): Promise<boolean>;
  /** Resolves with one result for each segment of `body`. */
  sendSms(simId: number, to: string, body: string): Promise<RadioResult[]>;
  /** `pdu` is an encoded M-Send.req. */
  sendMms(simId: number, pdu: Uint8Array): Promise<MmsResult>;
  /** The carrier's size limit for one PDU. */
  getMaxMmsBytes(simId: number): Promise<number>;
  /**
   * Returns an upright JPEG whose longer edge is at most `maxEdge` pixels. Rejects with
   * `picture_unreadable`.
   */
  resizePicture(picture: Uint8Array, maxEdge: number): Promise<Uint8Array>;
}
