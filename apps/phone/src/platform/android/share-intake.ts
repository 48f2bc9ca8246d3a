import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { NearsideFiles } from '../../../modules/nearside-files';
import type { SharedItem, ShareIntake } from '../share-intake';

/** expo-sharing gives a file of any `text/` type the share type `text`, with its URI as the value. */
function toItem({
  shareType,
  value,
  mimeType = 'application/octet-stream',
}: SharePayload): SharedItem {
  const isText = (shareType === 'text' || shareType === 'url') && !value.startsWith('content://');
  return isText ? { type: 'text', text: value } : { type: 'file', uri: value, mime: mimeType };
}

export function createShareIntake(): ShareIntake {
  return {
    takeItems() {
      const items = getSharedPayloads().map(toItem);
      clearSharedPayloads();
      const uri = NearsideFiles.takeSharedTextFile();
      return uri ? [{ type: 'file', uri, mime: 'text/plain' }] : items;
    },
  };
}
