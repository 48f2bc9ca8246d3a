import type { CallableParams } from '@nearside/protocol/features/backend';
import { deleteFeedback } from './feedback';
import { consumeRateLimit } from './rate-limit';
import { applyRevocation } from './revocation';

/** Attempts every part before it reports a failure, so one refused room does not keep the rest. */
export async function deleteUserData(
  { revocations, feedbackKey }: CallableParams<'deleteMyData'>,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit('writesPerAddress', clientAddress);
  const deletions = revocations.map(applyRevocation);
  if (feedbackKey) deletions.push(deleteFeedback(feedbackKey));
  const failure = (await Promise.allSettled(deletions)).find(
    (result) => result.status === 'rejected',
  );
  if (failure) throw failure.reason;
}
