import { formatBytes } from '@nearside/design';
import { formatFileCount, getJobTitle, type TransferJob } from '@nearside/link/transfer';
import { useStore } from 'zustand';
import { useRuntime, useServices } from '../../hooks/use-runtime';
import { getPublicDirectory } from '../../platform/files';
import { Sheet, showToast, type IconName } from '../ui';
import { getFileIcon, ItemPreview } from './ItemPreview';

function getJobIcon({ fileCount, itemCount, mime }: TransferJob): IconName {
  if (fileCount === 1) return getFileIcon(mime);
  return itemCount === 1 ? 'folder-outline' : 'documents-outline';
}

function describeDestination({ fileCount, mime }: TransferJob): string {
  if (fileCount > 1) return 'Pictures go to your gallery, other files to Downloads.';
  return getPublicDirectory(mime) === 'Pictures'
    ? 'It will be saved to your gallery.'
    : 'It will be saved to Downloads.';
}

/** Asks about the oldest pending offer. Back declines it. */
export function IncomingFileSheet() {
  const { features } = useRuntime();
  const { haptics } = useServices();
  const offer = useStore(features.files.offers, ({ offers }) => offers[0]);
  if (!offer) return null;

  const { job, senderName, accept, decline } = offer;
  const size = formatBytes(job.bytes);

  function save() {
    haptics.play('confirmation');
    accept();
    showToast(`Saving ${formatFileCount(job.fileCount)}`, 'info');
  }

  return (
    <Sheet
      key={job.id}
      icon="laptop-outline"
      title={`Save ${formatFileCount(job.fileCount)} from ${senderName}?`}
      message={describeDestination(job)}
      onClose={decline}
      isAnswerRequired
      actions={[
        { label: 'Decline', variant: 'secondary', onPress: decline },
        { label: 'Save', onPress: save },
      ]}
    >
      <ItemPreview
        icon={getJobIcon(job)}
        title={getJobTitle(job)}
        detail={job.fileCount > 1 ? `${formatFileCount(job.fileCount)} · ${size}` : size}
      />
    </Sheet>
  );
}
