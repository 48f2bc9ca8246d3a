export { createChunkServer, STREAM_CLOSED_STATUS, type ChunkServer } from './chunk-server';
export * from './cipher';
export type * from './content-types';
export { getNumberedName, sanitizeFileName } from './file-names';
export type * from './file-storage';
export { canRetryJob, isFinalStatus } from './job-record';
export type * from './job-types';
export { createTransfers } from './transfers';
export type * from './types';
