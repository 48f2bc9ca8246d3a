import type { Peer } from '@nearside/link';
import { formatFileCount } from '@nearside/link/transfer';
import { LinkError } from '@nearside/protocol';
import { router } from 'expo-router';
import type { PhoneRuntime } from '../../runtime/create-runtime';
import type { ShareTarget } from './share-target';

/** Starts the job, shows it in Activity and returns the confirmation. Rejects when it is refused. */
export async function sendFiles(
  runtime: PhoneRuntime,
  peer: Peer,
  uris: string[],
): Promise<string> {
  const { files } = runtime.features;
  const id = await files.sendFiles(peer.pairingId, uris);
  const job = files
    .getJobs(peer.pairingId)
    .store.getState()
    .jobs.find((candidate) => candidate.id === id);
  if (job?.status === 'failed') throw new LinkError(job.error ?? 'internal');

  router.navigate('/activity');
  const { name, route } = peer.store.getState();
  return route
    ? `Sending ${formatFileCount(uris.length)} to ${name}`
    : `Waiting for ${name} to connect`;
}

export const filesShareTarget: ShareTarget = {
  feature: 'files',
  icon: 'download-outline',
  title: 'Save on the computer',
  subtitle: 'In its folder for received files',
  isUsableOffline: true,
  canHandle: (items) => items.some(({ type }) => type === 'file'),
  send: (items, { runtime, peer }) =>
    sendFiles(
      runtime,
      peer,
      items.flatMap((item) => (item.type === 'file' ? item.uri : [])),
    ),
};
