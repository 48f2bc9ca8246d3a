import { LinkError } from '@nearside/protocol';
import { MAX_JOB_FILE_COUNT } from '@nearside/protocol/features/transfer';

export interface ChosenFile {
  file: File;
  /** The name, after those of the chosen directory and its subdirectories. */
  path: string;
}

export function toChosenFiles(files: Iterable<File>): ChosenFile[] {
  return Array.from(files, (file) => ({ file, path: file.webkitRelativePath || file.name }));
}

async function addEntry(entry: FileSystemEntry, files: ChosenFile[]): Promise<void> {
  if (entry.isFile) {
    const file = await new Promise<File>((resolve, reject) =>
      (entry as FileSystemFileEntry).file(resolve, reject),
    );
    if (files.push({ file, path: entry.fullPath.slice(1) }) > MAX_JOB_FILE_COUNT) {
      throw new LinkError('too_many_files', `the drop holds more than ${MAX_JOB_FILE_COUNT} files`);
    }
    return;
  }
  // `readEntries` returns a directory in batches, and an empty one at its end.
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (batch.length === 0) return;
    for (const child of batch) await addEntry(child, files);
  }
}

/** Lists the files of a drop or paste. Call it during the event: its data is emptied afterwards. */
export async function readDroppedFiles({ items }: DataTransfer): Promise<ChosenFile[]> {
  const sources = Array.from(items)
    .filter(({ kind }) => kind === 'file')
    .map((item) => ({ entry: item.webkitGetAsEntry(), file: item.getAsFile() }));
  const files: ChosenFile[] = [];
  for (const { entry, file } of sources) {
    if (entry?.isDirectory) await addEntry(entry, files);
    else if (file) files.push({ file, path: file.name });
  }
  return files;
}

/** Shows the browser's picker. Resolves to no files when the user cancels it. */
export function chooseFiles(kind: 'files' | 'directory'): Promise<ChosenFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    webkitdirectory: kind === 'directory',
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(toChosenFiles(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
