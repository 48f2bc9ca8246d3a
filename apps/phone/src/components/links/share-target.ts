import { findWebUrl } from '@nearside/protocol/features/links';
import type { SharedItem } from '../../platform/share-intake';
import type { ShareTarget } from '../files/share-target';

function findSharedUrl(items: SharedItem[]): string | null {
  return findWebUrl(items.flatMap((item) => (item.type === 'text' ? item.text : [])).join('\n'));
}

export const linkShareTarget: ShareTarget = {
  feature: 'links',
  icon: 'open-outline',
  title: 'Open on the computer',
  subtitle: 'One click there opens the link',
  canHandle: (items) => findSharedUrl(items) !== null,
  async send(items, { runtime, peer }) {
    await runtime.features.links.sendLink(peer, findSharedUrl(items) ?? '');
    return `Link sent to ${peer.store.getState().name}`;
  },
};
