import { groupByDayLabel } from '@nearside/design';
import { formatFileCount, isFinalStatus, type TransferJob } from '@nearside/link/transfer';
import { getErrorText } from '@nearside/protocol';
import {
  IoDocumentsOutline,
  IoFolderOpenOutline,
  IoFolderOutline,
  IoPaperPlaneOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { api } from '../../api';
import { FeatureGate, showErrorToast, useNow, useRefusal } from '../../app';
import type { PhoneProps } from '../../app/feature-ui';
import {
  Banner,
  Button,
  EmptyState,
  Menu,
  PaneHeader,
  ProgressBar,
  SectionLabel,
  SkeletonList,
} from '../../components';
import { FileTile } from './FileTile';
import { JobRow } from './JobRow';
import { chooseAndSendFiles, usePreparations, type Preparation } from './send-files';
import styles from './Transfers.module.css';
import { useJobs } from './use-jobs';

/** Jobs stay in their day's group when they finish, so that no row moves under the pointer. */
function PreparationRow({ fileCount, progress, cancel }: Preparation) {
  const title = `Preparing ${formatFileCount(fileCount)}`;
  return (
    <li className={styles.job}>
      <div className={styles.row}>
        <FileTile mime="" icon={IoDocumentsOutline} />
        <div className={styles.texts}>
          <span className={styles.name}>{title}</span>
          <ProgressBar label={title} value={progress} />
        </div>
        <Button size="small" variant="secondary" onClick={cancel}>
          Cancel
        </Button>
      </div>
    </li>
  );
}

function JobList({ pairingId, jobs }: PhoneProps & { jobs: TransferJob[] }) {
  const now = useNow();
  const preparations = Object.entries(usePreparations((state) => state.preparations)).filter(
    ([, preparation]) => preparation.pairingId === pairingId,
  );

  if (jobs.length === 0 && preparations.length === 0) {
    return (
      <FeatureGate pairingId={pairingId} feature="files">
        <div className={styles.dropHint}>
          <EmptyState
            illustration="files"
            title="Nothing transferred yet"
            description="Drop or paste files and folders anywhere in this window. To send from the phone, share with Nearside in any app."
          />
        </div>
      </FeatureGate>
    );
  }
  return (
    <div className={styles.scroller}>
      {preparations.length > 0 && (
        <ul className={styles.jobs}>
          {preparations.map(([id, preparation]) => (
            <PreparationRow key={id} {...preparation} />
          ))}
        </ul>
      )}
      {groupByDayLabel(jobs, (job) => job.createdAt, now).map(([label, dayJobs]) => (
        <section key={label}>
          <SectionLabel>{label}</SectionLabel>
          <ul className={styles.jobs}>
            {dayJobs.map((job) => (
              <JobRow key={job.id} job={job} />
            ))}
          </ul>
        </section>
      ))}
    </div>
  );
}

export function TransfersTab({ pairingId }: PhoneProps) {
  const jobs = useJobs(pairingId);
  const refusal = useRefusal(pairingId, 'files');
  const isRefused = refusal !== null && refusal !== 'offline';
  const hasJobs = jobs !== undefined && jobs.length > 0;

  return (
    <>
      <PaneHeader title="Transfers" subtitle="Drop files anywhere to send them">
        <Button
          variant="secondary"
          icon={IoFolderOutline}
          disabled={isRefused}
          onClick={() => chooseAndSendFiles(pairingId, 'directory')}
        >
          Send folder
        </Button>
        <Button
          variant="primary"
          icon={IoPaperPlaneOutline}
          disabled={isRefused}
          onClick={() => chooseAndSendFiles(pairingId, 'files')}
        >
          Send files
        </Button>
        <Menu
          label="More transfer actions"
          items={[
            {
              label: 'Open received files',
              icon: IoFolderOpenOutline,
              onSelect: () =>
                void api.settings.openDownloadDirectory.mutate().catch(showErrorToast),
            },
            {
              label: 'Clear finished transfers',
              description: 'Files are not deleted',
              icon: IoTrashOutline,
              disabled: !jobs?.some(({ status }) => isFinalStatus(status)),
              onSelect: () =>
                void api.files.clearFinished.mutate({ pairingId }).catch(showErrorToast),
            },
          ]}
        />
      </PaneHeader>
      {hasJobs && refusal !== null && (
        <div className={styles.banner}>
          <Banner tone="warning" title={getErrorText(refusal)}>
            {refusal === 'offline'
              ? 'Transfers continue if the phone connects within 10 minutes.'
              : 'You can still open the files that you received.'}
          </Banner>
        </div>
      )}
      {jobs ? (
        <JobList pairingId={pairingId} jobs={jobs} />
      ) : (
        <SkeletonList label="Loading transfers" />
      )}
    </>
  );
}
