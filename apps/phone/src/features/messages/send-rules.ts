import { countCodePoints, type ErrorCode } from '@nearside/protocol';
import {
  MAX_BODY_LENGTH,
  type OutgoingText,
  type SendStatus,
} from '@nearside/protocol/features/messages';
import { parsePhoneNumber } from '@nearside/protocol/features/phone-number';
import type { RadioResult } from '../../platform/sms';

export interface SendOutcome {
  status: SendStatus;
  error: ErrorCode | null;
}

/** Returns why `text` can never be sent, or null when it can. */
export function validateText(text: OutgoingText, region: string | null): ErrorCode | null {
  if (countCodePoints(text.body) > MAX_BODY_LENGTH) return 'text_too_long';
  if (text.body.trim() === '' && text.pictureCount === 0) return 'text_empty';
  return text.to.every((address) => parsePhoneNumber(address, region)) ? null : 'number_invalid';
}

/** A text is sent only when every segment is, and failed only when none can have gone out. */
export function getSendOutcome(results: RadioResult[]): SendOutcome {
  const failures = results.filter((result) => result !== 'sent');
  const [firstFailure] = failures;
  if (!firstFailure) return { status: 'sent', error: null };
  if (failures.length < results.length) return { status: 'unconfirmed', error: 'text_partly_sent' };
  if (failures.includes('carrier_error')) return { status: 'unconfirmed', error: 'carrier_error' };
  return { status: 'failed', error: firstFailure };
}
