import { navigate } from '../../app';

export function openConversation(conversationId: string, options?: { shouldReplace: boolean }) {
  navigate('messages', { conversation: conversationId }, options);
}

/** `address` becomes the only recipient. */
export function openNewMessage(address?: string) {
  navigate('messages', address ? { compose: '1', to: address } : { compose: '1' });
}
