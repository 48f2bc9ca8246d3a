import type { RefObject } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { CopyButton } from '../../components';
import { describeNumber } from '../contacts';
import { Composer } from './Composer';
import { ConversationAvatar } from './ConversationAvatar';
import { MessageList } from './MessageList';
import styles from './Pane.module.css';
import type { Conversation, OutboxItem } from './types';
import { useMarkRead } from './use-mark-read';
import { useMessages } from './use-messages';

export interface PaneProps {
  pairingId: string;
  outbox: OutboxItem[];
  composerRef: RefObject<HTMLTextAreaElement | null>;
}

function describeParticipants({ participants }: Conversation): string | null {
  const [person] = participants;
  if (participants.length > 1) return `Group of ${participants.length + 1}, with you`;
  return person?.isContact ? describeNumber(person) : null;
}

export function ConversationPane({
  pairingId,
  conversation,
  outbox,
  composerRef,
}: PaneProps & { conversation: Conversation }) {
  const { id, title, participants } = conversation;
  const history = useMessages(pairingId, conversation);
  useMarkRead(pairingId, conversation, history.messages.length > 0 && history.isReachable);
  const subtitle = describeParticipants(conversation);
  const canReply = participants.length > 0 && participants.every(({ isDialable }) => isDialable);

  return (
    <>
      <div className={styles.header}>
        <ConversationAvatar pairingId={pairingId} participants={participants} size={38} />
        <div className={styles.titles}>
          <h2 title={title}>
            <bdi className="truncate">{title}</bdi>
          </h2>
          {subtitle && <p className="truncate">{subtitle}</p>}
        </div>
        {canReply && participants.length === 1 && participants[0] && (
          <CopyButton isIconOnly label="Copy number" text={participants[0].address} />
        )}
      </div>
      <MessageList
        pairingId={pairingId}
        conversation={conversation}
        history={history}
        outbox={outbox}
        draftId={id}
      />
      {canReply ? (
        <Composer
          ref={composerRef}
          pairingId={pairingId}
          draftId={id}
          recipients={participants}
          conversationSimId={history.messages.at(-1)?.simId}
          // The arrow keys move through the list, which keeps the focus.
          autoFocus={!document.activeElement?.matches('[role=listbox]:focus-visible')}
        />
      ) : (
        <p className={styles.notice}>
          <IoLockClosedOutline aria-hidden />
          {participants.length > 1
            ? 'Reply to this group on your phone'
            : 'This sender does not accept replies'}
        </p>
      )}
    </>
  );
}
