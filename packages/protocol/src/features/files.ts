import { defineTransferKind } from './transfer';

/** Files that a user sends from either device. */
export const fileTransfer = defineTransferKind('file', { feature: 'files' });
