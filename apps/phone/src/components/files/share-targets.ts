import { filesShareTarget } from './send-files';
import type { ShareTarget } from './share-target';
import { clipboardShareTarget } from '../clipboard/share-target';
import { linkShareTarget } from '../links/share-target';

/** The rows of the share sheet, in the order shown. */
export const SHARE_TARGETS: ShareTarget[] = [
  filesShareTarget,
  linkShareTarget,
  clipboardShareTarget,
];
