import { create } from 'zustand';
import type { SharedItem } from '../platform/share-intake';

const usePendingShareStore = create(() => ({ items: null as SharedItem[] | null }));

/** What another app shared, until the user sends or dismisses it. */
export function usePendingShare(): SharedItem[] | null {
  return usePendingShareStore((state) => state.items);
}

export function setPendingShare(items: SharedItem[] | null): void {
  usePendingShareStore.setState({ items });
}
