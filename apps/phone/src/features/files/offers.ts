import { formatBytes } from '@nearside/design';
import { runInBackground, type ReadonlyStore } from '@nearside/link';
import { formatFileCount, getJobTitle, type TransferJob } from '@nearside/link/transfer';
import { createStore } from 'zustand/vanilla';
import type { Computer, FeatureContext } from '../../runtime/context';

export interface IncomingOffer {
  job: TransferJob;
  senderName: string;
  accept(): void;
  decline(): void;
}

const getNoticeId = (jobId: string) => `offer-${jobId}`;

/** Lists the offers that await the user, oldest first, and announces them in the background. */
export function watchOffers(context: FeatureContext): ReadonlyStore<{ offers: IncomingOffer[] }> {
  const { notifier, lifecycle } = context.services;
  const store = createStore(() => ({ offers: [] as IncomingOffer[] }));
  const announcedIds = new Set<string>();

  function updateNotices() {
    const offers = lifecycle.isInForeground() ? [] : store.getState().offers;
    for (const id of announcedIds) {
      if (offers.some(({ job }) => job.id === id)) continue;
      announcedIds.delete(id);
      runInBackground(context.logger, 'offer.dismiss', notifier.dismiss(getNoticeId(id)));
    }
    for (const { job, senderName } of offers.filter((offer) => !announcedIds.has(offer.job.id))) {
      announcedIds.add(job.id);
      const notice = {
        id: getNoticeId(job.id),
        title: `${senderName} wants to send ${formatFileCount(job.fileCount)}`,
        body: `${getJobTitle(job)} · ${formatBytes(job.bytes)}`,
      };
      runInBackground(context.logger, 'offer.announce', notifier.show(notice));
    }
  }

  function updateOffer({ peer, transfers: { jobs } }: Computer, job: TransferJob) {
    const { offers } = store.getState();
    const isPending = job.status === 'offered' && job.direction === 'toPhone';
    if (isPending === offers.some((offer) => offer.job.id === job.id)) return;
    const offer: IncomingOffer = {
      job,
      senderName: peer.store.getState().name,
      accept: () => jobs.accept(job.id),
      decline: () => jobs.decline(job.id),
    };
    store.setState({
      offers: isPending ? [...offers, offer] : offers.filter((other) => other.job.id !== job.id),
    });
    updateNotices();
  }

  context.onComputer((computer) =>
    computer.transfers.jobs.onChange((job) => updateOffer(computer, job)),
  );
  context.onStop(lifecycle.onForegroundChange(updateNotices));
  return store;
}
