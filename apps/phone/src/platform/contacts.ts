import type { Unsubscribe } from '@nearside/link';

/** One number of one contact. */
export interface ContactNumberRow {
  contactId: string;
  name: string;
  number: string;
  label: string;
  avatarId: string | null;
}

/** Android's contacts provider. Every method needs the contacts permission. */
export interface Contacts {
  /** Sorted by name. A number appears once for each account that holds it. */
  listNumbers(): Promise<ContactNumberRow[]>;
  /** Rejects with `not_found` when the picture is gone. */
  readAvatar(avatarId: string): Promise<{ bytes: Uint8Array; mime: string }>;
  /** Also reports account synchronization that changes nothing. */
  onChange(listener: () => void): Unsubscribe;
}
