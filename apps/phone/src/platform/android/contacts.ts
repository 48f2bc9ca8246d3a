import { LinkError } from '@nearside/protocol';
import { NearsideContacts } from '../../../modules/nearside-contacts';
import type { Contacts } from '../contacts';
import { rethrowAsLinkError } from './messaging-errors';
import { toUnsubscribe } from './subscription';

export function createContacts(): Contacts {
  return {
    async listNumbers() {
      const rows = await NearsideContacts.listNumbers().catch(rethrowAsLinkError);
      return rows.map(({ photoId, photoFileId, ...row }) => ({
        ...row,
        avatarId: photoId && `${photoId}:${photoFileId ?? ''}`,
      }));
    },
    async readAvatar(avatarId) {
      const [photoId = ''] = avatarId.split(':');
      const bytes = await NearsideContacts.readPhoto(photoId).catch(rethrowAsLinkError);
      if (!bytes) throw new LinkError('not_found', `photoId ${photoId} has no picture`);
      return { bytes, mime: 'image/jpeg' };
    },
    onChange: (listener) => toUnsubscribe(NearsideContacts.addListener('onChange', listener)),
  };
}
