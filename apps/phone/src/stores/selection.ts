import { create } from 'zustand';

const useSelectionStore = create<{ pairingId: string | null }>(() => ({ pairingId: null }));

export function useSelectedPairingId(): string | null {
  return useSelectionStore((state) => state.pairingId);
}

/** Chooses the computer that Home shows. */
export function selectComputer(pairingId: string): void {
  useSelectionStore.setState({ pairingId });
}
