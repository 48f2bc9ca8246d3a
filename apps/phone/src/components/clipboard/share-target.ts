import { LinkError } from '@nearside/protocol';
import { CLIP_IMAGE_MIME_TYPES } from '@nearside/protocol/features/clipboard';
import type { SharedItem } from '../../platform/share-intake';
import type { ShareTarget } from '../files/share-target';

/** A clipboard holds one item. An image wins over the caption that is shared with it. */
function findClipItem(items: SharedItem[]): SharedItem | undefined {
  const [file, ...otherFiles] = items.filter((item) => item.type === 'file');
  if (!file) return items[0];
  return otherFiles.length === 0 && CLIP_IMAGE_MIME_TYPES.includes(file.mime) ? file : undefined;
}

export const clipboardShareTarget: ShareTarget = {
  feature: 'clipboard',
  icon: 'clipboard-outline',
  title: 'Copy to the computer',
  subtitle: 'Ready to paste there',
  canHandle: (items) => findClipItem(items) !== undefined,
  async send(items, { runtime, peer }) {
    const { clipboard } = runtime.features;
    const item = findClipItem(items);
    if (!item) throw new LinkError('clipboard_empty', 'items holds no text or single image');
    if (item.type === 'text') await clipboard.sendClip(peer.pairingId, item);
    else await clipboard.sendImageFile(peer.pairingId, item.uri, item.mime);
    return `Copied to ${peer.store.getState().name}`;
  },
};
