import type { SavedFile, TransferJob } from '@nearside/link/transfer';
import type { DragEvent } from 'react';
import { IoCopyOutline, IoFolderOpenOutline, IoOpenOutline } from 'react-icons/io5';
import { SAVED_FILE_PATH } from '../../../shared/files-api';
import { api, getApiUrl, trpc, useQuery } from '../../api';
import { showErrorToast } from '../../app';
import { IconButton, showToast } from '../../components';
import { FileTile } from './FileTile';
import styles from './Transfers.module.css';

export interface SavedFileLocator {
  pairingId: string;
  id: string;
  index: number;
}

export function getSavedFileUrl({ pairingId, id, index }: SavedFileLocator): string {
  return getApiUrl(`${SAVED_FILE_PATH}/${pairingId}/${id}/${index}`);
}

/** Makes an element draggable to a file manager, through Chromium's `DownloadURL` format. */
export function getDragProps(locator: SavedFileLocator, { name }: SavedFile) {
  return {
    draggable: true,
    onDragStart({ dataTransfer }: DragEvent) {
      dataTransfer.effectAllowed = 'copy';
      dataTransfer.setData(
        'DownloadURL',
        `application/octet-stream:${name}:${getSavedFileUrl(locator)}`,
      );
    },
  };
}

export function SavedFileActions({ locator, name }: { locator: SavedFileLocator; name: string }) {
  const copyFile = () =>
    api.files.copy.mutate(locator).then(() => showToast('Copied', { tone: 'success' }));
  const actions = [
    { icon: IoOpenOutline, label: `Open ${name}`, run: () => api.files.open.mutate(locator) },
    { icon: IoCopyOutline, label: `Copy ${name}`, run: copyFile },
    {
      icon: IoFolderOpenOutline,
      label: `Show ${name} in folder`,
      run: () => api.files.showInFileManager.mutate(locator),
    },
  ];
  return actions.map(({ icon, label, run }) => (
    <IconButton
      key={label}
      icon={icon}
      label={label}
      variant="ghost"
      size="small"
      onClick={() => run().catch(showErrorToast)}
    />
  ));
}

/** The received files of a batch. */
export function SavedFileList({ job: { pairingId, id, status, fileCount } }: { job: TransferJob }) {
  const { data } = useQuery({ ...trpc.files.getJob.queryOptions({ pairingId, id }), staleTime: 0 });
  const savedFiles = data?.savedFiles ?? [];
  const unlistedCount = data && status === 'done' ? fileCount - savedFiles.length : 0;
  return (
    <ul className={styles.savedFiles}>
      {savedFiles.map((file, index) => {
        const locator = { pairingId, id, index };
        return (
          <li key={file.uri} {...getDragProps(locator, file)}>
            <FileTile mime={file.mime} url={getSavedFileUrl(locator)} />
            <bdi className={styles.name}>{file.name}</bdi>
            <SavedFileActions locator={locator} name={file.name} />
          </li>
        );
      })}
      {unlistedCount > 0 && (
        <li className={styles.detail}>{unlistedCount.toLocaleString('en')} more in the folder</li>
      )}
    </ul>
  );
}
