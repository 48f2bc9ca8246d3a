import { create } from 'zustand';

/** `sheetIds` is in stacking order: the last sheet is on top. */
const useOpenSheetStore = create(() => ({ sheetIds: [] as string[] }));

export function useIsSheetOpen(): boolean {
  return useOpenSheetStore(({ sheetIds }) => sheetIds.length > 0);
}

/** Whether a sheet that opened later covers the sheet with `sheetId`. */
export function useIsSheetCovered(sheetId: string): boolean {
  return useOpenSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
}

/** Lists the sheet as open until the returned function is called. */
export function registerOpenSheet(sheetId: string): () => void {
  useOpenSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useOpenSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}
