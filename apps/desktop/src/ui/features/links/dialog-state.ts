import { create } from 'zustand';

export const useSendLinkDialog = create(() => ({ isOpen: false }));

export const openSendLinkDialog = () => useSendLinkDialog.setState({ isOpen: true });
export const closeSendLinkDialog = () => useSendLinkDialog.setState({ isOpen: false });
