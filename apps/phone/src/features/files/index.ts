import type { SourceFile, TransferJob, TransferJobs } from '@nearside/link/transfer';
import { LinkError } from '@nearside/protocol';
import { fileTransfer } from '@nearside/protocol/features/files';
import { getPublicDirectory } from '../../platform/files';
import type { ActivityAction, ActivityEntry } from '../../runtime/activity';
import type { FeatureContext } from '../../runtime/context';
import { mirrorJobsToActivity } from './activity-entries';
import { watchOffers } from './offers';

/** Sends and receives files, and presents the jobs of every transfer kind to the user. */
export function createFilesFeature(context: FeatureContext) {
  const { activity } = context;
  const { files } = context.services;
  const jobsByPairingId = new Map<string, TransferJobs>();

  context.onComputer((computer) => {
    const { peer } = computer;
    const { jobs } = computer.transfers;
    jobsByPairingId.set(peer.pairingId, jobs);
    peer.onDispose(() => void jobsByPairingId.delete(peer.pairingId));
    mirrorJobsToActivity(context, computer);
    jobs.registerKind(fileTransfer, {
      reviewOffer: ({ isDrag }) =>
        isDrag && peer.store.getState().profile?.isModelSupported ? 'accept' : 'ask',
    });
  });

  function getJobs(pairingId: string): TransferJobs {
    const jobs = jobsByPairingId.get(pairingId);
    if (!jobs)
      throw new LinkError('pairing_revoked', `no computer has the pairing id ${pairingId}`);
    return jobs;
  }

  /** A batch opens Downloads, unless all of it went to the gallery. */
  function openSavedFiles({ savedFiles }: TransferJob): Promise<void> {
    const [firstFile] = savedFiles;
    const isInGallery = savedFiles.every(({ mime }) => getPublicDirectory(mime) === 'Pictures');
    return firstFile && (savedFiles.length === 1 || isInGallery)
      ? files.open(firstFile)
      : files.openDownloads();
  }

  async function runAction({ id, pairingId }: ActivityEntry, action: ActivityAction) {
    const jobs = getJobs(pairingId);
    const job = jobs.store.getState().jobs.find((candidate) => candidate.id === id);
    if (!job) throw new LinkError('not_found', `no job has the id ${id}`);
    if (action === 'open') await openSavedFiles(job);
    else jobs[action](id);
  }
  activity.setActionHandler('file', runAction);
  activity.setActionHandler('photo', runAction);

  return {
    offers: watchOffers(context),
    getJobs,

    /** Sends picked or shared files as one job, and returns its id. */
    async sendFiles(pairingId: string, uris: string[]): Promise<string> {
      const sources: SourceFile[] = [];
      try {
        for (const uri of uris) sources.push(await files.retainSource(uri));
        return getJobs(pairingId).send(fileTransfer, sources);
      } catch (error) {
        await Promise.allSettled(sources.map(({ uri }) => files.releaseSource(uri)));
        throw error;
      }
    },
  };
}
