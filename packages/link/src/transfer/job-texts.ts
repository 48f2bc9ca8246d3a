import type { TransferJob } from './job-types';

/** "Report.pdf", or "Report.pdf and 2 more" for several top-level files and directories. */
export function getJobTitle({ name, itemCount }: Pick<TransferJob, 'name' | 'itemCount'>): string {
  return itemCount > 1 ? `${name} and ${(itemCount - 1).toLocaleString('en')} more` : name;
}

export function formatFileCount(fileCount: number): string {
  return fileCount === 1 ? '1 file' : `${fileCount.toLocaleString('en')} files`;
}
