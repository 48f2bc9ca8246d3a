import { formatBytes, formatClockTime } from '@nearside/design';
import {
  canRetryJob,
  formatFileCount,
  getJobTitle,
  isFinalStatus,
  type TransferJob,
} from '@nearside/link/transfer';
import { useState } from 'react';
import {
  IoArrowDown,
  IoArrowUp,
  IoChevronDown,
  IoChevronUp,
  IoClose,
  IoDocumentsOutline,
  IoFolderOutline,
  IoRefresh,
} from 'react-icons/io5';
import { api } from '../../api';
import { showErrorToast } from '../../app';
import { Button, IconButton, ProgressBar } from '../../components';
import { FileTile } from './FileTile';
import { describeStatus } from './job-status';
import { getDragProps, getSavedFileUrl, SavedFileActions, SavedFileList } from './SavedFiles';
import styles from './Transfers.module.css';

function describeJob({ direction, fileCount, bytes, route, createdAt }: TransferJob): string {
  const parts = [direction === 'toPhone' ? 'To phone' : 'From phone'];
  if (fileCount > 1) parts.push(formatFileCount(fileCount));
  parts.push(formatBytes(bytes));
  if (route === 'relay') parts.push('Relay');
  return [...parts, formatClockTime(createdAt)].join(' · ');
}

export function JobRow({ job }: { job: TransferJob }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { pairingId, id, fileCount, itemCount } = job;
  const isBatch = fileCount > 1;
  const isFinal = isFinalStatus(job.status);
  const savedFile = isBatch ? undefined : job.savedFiles[0];
  const locator = { pairingId, id, index: 0 };
  const title = savedFile?.name ?? getJobTitle(job);
  const { label, tone, explanation } = describeStatus(job);
  const batchIcon = itemCount === 1 ? IoFolderOutline : IoDocumentsOutline;
  const DirectionIcon = job.direction === 'toPhone' ? IoArrowUp : IoArrowDown;
  const run = (action: 'cancel' | 'retry' | 'remove') => () =>
    api.files[action].mutate({ pairingId, id }).catch(showErrorToast);

  return (
    <li className={styles.job} data-tone={tone}>
      <div className={styles.row} {...(savedFile && getDragProps(locator, savedFile))}>
        <FileTile
          mime={job.mime}
          icon={isBatch ? batchIcon : undefined}
          url={savedFile && getSavedFileUrl(locator)}
        />
        <div className={styles.texts}>
          <bdi className={styles.name}>{title}</bdi>
          <span className={styles.detail}>
            <span className={styles.status}>
              <DirectionIcon aria-hidden />
              {label}
            </span>
            {describeJob(job)}
          </span>
          {!isFinal && job.transferredBytes > 0 && (
            <ProgressBar label={title} value={job.progress} tone={tone} />
          )}
          {explanation && (
            <span className={isFinal ? styles.cause : styles.detail}>{explanation}</span>
          )}
        </div>
        <div className={styles.actions}>
          {savedFile && <SavedFileActions locator={locator} name={title} />}
          {isBatch && isFinal && job.savedFiles.length > 0 && (
            <Button
              size="small"
              variant="ghost"
              icon={isExpanded ? IoChevronUp : IoChevronDown}
              aria-label={`Files of ${title}`}
              aria-expanded={isExpanded}
              onClick={() => setIsExpanded(!isExpanded)}
            >
              Files
            </Button>
          )}
          {canRetryJob(job, 'desktop') && (
            <Button
              size="small"
              variant="secondary"
              icon={IoRefresh}
              aria-label={`Retry ${title}`}
              onClick={run('retry')}
            >
              Retry
            </Button>
          )}
          {isFinal ? (
            <IconButton
              size="small"
              variant="ghost"
              icon={IoClose}
              label={`Remove ${title} from the list`}
              onClick={run('remove')}
            />
          ) : (
            <Button
              size="small"
              variant="secondary"
              aria-label={`Cancel ${title}`}
              onClick={run('cancel')}
            >
              Cancel
            </Button>
          )}
        </div>
      </div>
      {isExpanded && isFinal && <SavedFileList job={job} />}
    </li>
  );
}
