import { formatFileCount } from '@nearside/link/transfer';
import { LinkError } from '@nearside/protocol';
import { create } from 'zustand';
import { UPLOAD_PATH } from '../../../shared/files-api';
import { api, fetchApi, type ApiInputs } from '../../api';
import { navigate, showErrorToast } from '../../app';
import { showToast } from '../../components';
import { chooseFiles, readDroppedFiles, type ChosenFile } from './dropped-files';

type Upload = ApiInputs['files']['sendUploads']['uploads'][number];

/** A batch that this window is still handing to the companion. */
export interface Preparation {
  pairingId: string;
  fileCount: number;
  /** From 0 to 1; null for a single file, whose upload reports no progress. */
  progress: number | null;
  cancel(): void;
}

export const usePreparations = create(() => ({ preparations: {} as Record<string, Preparation> }));

function setPreparation(id: string, preparation: Preparation | null) {
  usePreparations.setState(({ preparations: { [id]: _previous, ...others } }) => ({
    preparations: preparation ? { ...others, [id]: preparation } : others,
  }));
}

async function uploadFile({ file, path }: ChosenFile, signal: AbortSignal): Promise<Upload> {
  const response = await fetchApi(UPLOAD_PATH, {}, { method: 'POST', body: file, signal }).catch(
    (cause: unknown) => {
      if (cause instanceof LinkError) throw cause;
      throw new LinkError(signal.aborted ? 'cancelled' : 'source_unreadable', 'the upload failed', {
        cause,
      });
    },
  );
  const { uploadId } = (await response.json()) as { uploadId: string };
  return { uploadId, path, modifiedAt: file.lastModified };
}

async function startJob(pairingId: string, files: ChosenFile[], isDrag: boolean): Promise<string> {
  const largestFileBytes = files.reduce((largest, { file }) => Math.max(largest, file.size), 0);
  await api.files.checkSend.query({ pairingId, fileCount: files.length, largestFileBytes });

  const id = crypto.randomUUID();
  const controller = new AbortController();
  const uploads: Upload[] = [];
  try {
    for (const file of files) {
      const progress = files.length > 1 ? uploads.length / files.length : null;
      setPreparation(id, {
        pairingId,
        fileCount: files.length,
        progress,
        cancel: () => controller.abort(),
      });
      uploads.push(await uploadFile(file, controller.signal));
    }
    return await api.files.sendUploads.mutate({ pairingId, uploads, isDrag });
  } catch (error) {
    await api.files.discardUploads.mutate(uploads.map(({ uploadId }) => uploadId));
    throw error;
  } finally {
    setPreparation(id, null);
  }
}

async function sendFiles(pairingId: string, files: ChosenFile[], isDrag: boolean): Promise<void> {
  await startJob(pairingId, files, isDrag);
  if (location.pathname === '/transfers') return;
  const isMainWindow = !location.pathname.startsWith('/window/');
  showToast(`Sending ${formatFileCount(files.length)}`, {
    action: isMainWindow ? { label: 'Show', onSelect: () => navigate('transfers') } : undefined,
  });
}

function reportFailure(error: unknown) {
  if (!(error instanceof LinkError && error.code === 'cancelled')) showErrorToast(error);
}

/**
 * Sends the files and directories of a drop or paste event, and reports the outcome in a toast.
 * Call it during the event. Only a drag may skip the phone's prompt.
 */
export function sendDroppedFiles(
  pairingId: string,
  data: DataTransfer,
  { isDrag = true } = {},
): void {
  readDroppedFiles(data)
    .then((files) => sendFiles(pairingId, files, isDrag))
    .catch(reportFailure);
}

export function chooseAndSendFiles(pairingId: string, kind: 'files' | 'directory'): void {
  chooseFiles(kind)
    .then((files) => (files.length > 0 ? sendFiles(pairingId, files, false) : undefined))
    .catch(reportFailure);
}
