import { LinkError } from '@nearside/protocol';
import { hasErrorCode } from '../storage/files';

export function throwReadError(cause: unknown): never {
  if (cause instanceof LinkError) throw cause;
  const code = hasErrorCode(cause, 'ENOENT', 'ENOTDIR') ? 'source_missing' : 'source_unreadable';
  throw new LinkError(code, `cannot read the source: ${String(cause)}`, { cause });
}

export function throwWriteError(cause: unknown): never {
  if (cause instanceof LinkError) throw cause;
  const code = hasErrorCode(cause, 'ENOSPC', 'EDQUOT', 'EFBIG')
    ? 'storage_full'
    : 'storage_unwritable';
  throw new LinkError(code, `cannot write the file: ${String(cause)}`, { cause });
}
