import { create } from 'zustand';

/** The open modal dialogs, topmost last. */
export const useOpenModals = create<HTMLDialogElement[]>(() => []);
