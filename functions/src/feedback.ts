import type { CallableParams } from '@nearside/protocol/features/backend';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { deriveDocumentId } from './document-id';
import { consumeRateLimit } from './rate-limit';

/** Only this hash is stored, so reading feedback does not give the right to delete it. */
function deriveOwnerId(feedbackKey: string): string {
  return deriveDocumentId(['feedback-owner', feedbackKey]);
}

export async function storeFeedback(
  { id, body, includeLogs, logs, feedbackKey }: CallableParams<'submitFeedback'>,
  clientAddress: string,
): Promise<void> {
  const ownerId = deriveOwnerId(feedbackKey);
  await consumeRateLimit('feedbackPerKey', ownerId);
  await consumeRateLimit('feedbackPerAddress', clientAddress);
  await getFirestore()
    .doc(`feedback/${ownerId}-${id}`)
    .set({
      ownerId,
      body,
      includeLogs,
      logs: includeLogs ? logs : '',
      createdAt: FieldValue.serverTimestamp(),
    });
}

export async function deleteFeedback(feedbackKey: string): Promise<void> {
  const { docs } = await getFirestore()
    .collection('feedback')
    .where('ownerId', '==', deriveOwnerId(feedbackKey))
    .select()
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
