import { useEffect } from 'react';
import { api } from '../../api';
import { showErrorToast } from '../../app';
import type { Conversation } from './types';

/** Marks the conversation as read once its messages are shown in a focused window. */
export function useMarkRead(
  pairingId: string,
  { id, unreadCount, revision }: Conversation,
  isShown: boolean,
) {
  useEffect(() => {
    if (!isShown || unreadCount === 0) return;
    function markRead() {
      if (document.hasFocus())
        api.messages.markRead.mutate({ pairingId, conversationId: id }).catch(showErrorToast);
    }
    markRead();
    addEventListener('focus', markRead);
    return () => removeEventListener('focus', markRead);
  }, [pairingId, id, unreadCount, revision, isShown]);
}
