import { create } from 'zustand';

export type ShellDialog = 'search' | 'shortcuts' | 'connectionHelp';

export const useOpenDialog = create<ShellDialog | null>(() => null);

export function openDialog(dialog: ShellDialog) {
  useOpenDialog.setState(dialog, true);
}

export function closeDialog() {
  useOpenDialog.setState(null, true);
}
