import { trpc, useSubscription } from '../../api';

/** Newest first; undefined until the first answer. */
export function useJobs(pairingId: string) {
  return useSubscription(trpc.files.observe.subscriptionOptions({ pairingId })).data;
}
