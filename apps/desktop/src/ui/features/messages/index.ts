import { IoChatbubblesOutline, IoCreateOutline } from 'react-icons/io5';
import type { FeatureUi } from '../../app';
import { MessagesTab } from './MessagesTab';
import { openNewMessage } from './routes';
import { contactSource, conversationSource } from './search-sources';
import { UnreadBadge } from './UnreadBadge';

export const messagesUi: FeatureUi = {
  id: 'messages',
  tab: {
    id: 'messages',
    label: 'Messages',
    icon: IoChatbubblesOutline,
    order: 10,
    restoredParams: ['conversation'],
    Badge: UnreadBadge,
    // Not lazy: it is the first tab, and React holds back a lazy component's first paint.
    Component: MessagesTab,
  },
  searchSources: [conversationSource, contactSource],
  commands: [
    {
      label: 'New message',
      icon: IoCreateOutline,
      shortcut: '$mod+KeyE',
      run: () => openNewMessage(),
    },
  ],
  shortcuts: [
    { keys: '$mod+KeyF', label: 'Search conversations' },
    { keys: 'Enter', label: 'Send the message' },
    { keys: 'Shift+Enter', label: 'New line in the message' },
  ],
};
