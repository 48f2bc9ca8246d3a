import { formatBytes } from '@nearside/design';
import type { Photo } from '@nearside/protocol/features/photos';
import { defineCommand, type CommandContext } from '../command';

const SIZE_COLUMN_WIDTH = 8;

/** The Swedish format is ISO 8601 in local time. */
const timeFormat = new Intl.DateTimeFormat('sv', { dateStyle: 'short', timeStyle: 'short' });

const formatPhotoLine = ({ takenAt, bytes, name }: Photo) =>
  `${timeFormat.format(takenAt)}  ${formatBytes(bytes).padStart(SIZE_COLUMN_WIDTH)}  ${name}`;

export const listPhotosCommand = defineCommand({
  name: 'list-photos',
  description: 'List the newest 2,000 photos on the phone',
  async run({ api, selectPhone, print }: CommandContext) {
    const { pairingId } = await selectPhone();
    const { photos, hasPartialAccess } = await api.photos.list.query({ pairingId });
    const lines = photos.length > 0 ? photos.map(formatPhotoLine) : ['No photos'];
    if (hasPartialAccess)
      lines.push('Nearside sees only the photos that you selected on the phone');
    print(photos, lines);
  },
});
