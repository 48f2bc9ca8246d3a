import type { Contacts } from '@nearside/phone/src/platform/contacts';
import { LinkError } from '@nearside/protocol';
import { createStore } from 'zustand/vanilla';
import type { Raster } from '../images/raster';
import type { StandInContext } from './context';

export interface StoredContact {
  name: string;
  numbers: { number: string; label: string }[];
  drawAvatar?: () => Raster;
}

export function createContactsStandIn({ permissions, environment }: StandInContext) {
  const store = createStore(() => ({ contacts: [] as StoredContact[] }));

  function readContacts(): StoredContact[] {
    if (!permissions.isGranted('contacts')) throw new LinkError('permission_needed');
    return store.getState().contacts;
  }

  const contacts: Contacts = {
    listNumbers: async () =>
      readContacts()
        .flatMap(({ name, numbers, drawAvatar }, index) => {
          const contactId = String(index + 1);
          return numbers.map((number) => ({
            contactId,
            name,
            ...number,
            avatarId: drawAvatar ? contactId : null,
          }));
        })
        .sort((first, second) => first.name.localeCompare(second.name)),
    async readAvatar(avatarId) {
      const raster = readContacts()[Number(avatarId) - 1]?.drawAvatar?.();
      if (!raster) throw new LinkError('not_found');
      return { bytes: await environment.imageCodec.encodeJpeg(raster), mime: 'image/jpeg' };
    },
    onChange: (listener) => store.subscribe(() => listener()),
  };

  return {
    ...contacts,
    store,
    addContacts: (added: StoredContact[]) =>
      store.setState((state) => ({ contacts: [...state.contacts, ...added] })),
  };
}
