export type {
  Conversation,
  ConversationIdentity,
} from '../../../main/features/messages/conversations';
export type { MessageView, OutboxItem } from '../../../main/features/messages/views';
