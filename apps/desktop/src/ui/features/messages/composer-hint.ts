import { countCodePoints } from '@nearside/protocol';
import { MAX_BODY_LENGTH } from '@nearside/protocol/features/messages';
import { countSegments } from '@nearside/protocol/features/sms-segments';

/** Says how the text will travel, or by how much it is too long. */
export function describeLength(body: string, isMms: boolean): { text: string; isError: boolean } {
  const excessCount = countCodePoints(body) - MAX_BODY_LENGTH;
  if (excessCount > 0) {
    return {
      text: `${excessCount.toLocaleString()} over the limit of 1,600 characters`,
      isError: true,
    };
  }
  if (isMms) return { text: 'MMS', isError: false };
  const { segmentCount, remainingCount } = countSegments(body);
  return {
    text: body === '' ? 'SMS' : `${segmentCount} SMS · ${remainingCount} left`,
    isError: false,
  };
}
