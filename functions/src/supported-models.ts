import { supportedModelsSchema, type CallableResult } from '@nearside/protocol/features/backend';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';

export function getSupportedModelsRef(): DocumentReference {
  return getFirestore().doc('config/supportedModels');
}

/** A malformed document fails the call, so that phones keep their cached list. */
export async function readSupportedModels(): Promise<CallableResult<'getSupportedModels'>> {
  const snapshot = await getSupportedModelsRef().get();
  return supportedModelsSchema.parse(snapshot.data() ?? { models: [] });
}
