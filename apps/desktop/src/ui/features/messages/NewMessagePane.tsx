import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api, trpc } from '../../api';
import { showErrorToast } from '../../app';
import { EmptyState } from '../../components';
import { Composer } from './Composer';
import { createEmptyConversation } from './conversation-rows';
import type { PaneProps } from './ConversationPane';
import { NEW_MESSAGE_DRAFT_ID, updateDraft, useDraft } from './drafts';
import { MessageList } from './MessageList';
import styles from './Pane.module.css';
import { RecipientField } from './RecipientField';
import { openConversation } from './routes';
import type { Conversation } from './types';
import { useMessages } from './use-messages';

const NO_CONVERSATION = createEmptyConversation({
  id: NEW_MESSAGE_DRAFT_ID,
  title: '',
  participants: [],
});

interface NewMessagePaneProps extends PaneProps {
  conversations: Conversation[];
  /** Replaces the recipients of the draft. */
  initialAddress: string | undefined;
}

export function NewMessagePane({
  pairingId,
  conversations,
  initialAddress,
  outbox,
  composerRef,
}: NewMessagePaneProps) {
  const { recipients } = useDraft(pairingId, NEW_MESSAGE_DRAFT_ID);
  const [query, setQuery] = useState('');
  const to = recipients.map(({ address }) => address);
  const { data: identity } = useQuery(
    trpc.messages.identifyConversation.queryOptions(
      { pairingId, to },
      { enabled: to.length > 0, placeholderData: keepPreviousData },
    ),
  );
  const conversation =
    (to.length > 0 && conversations.find(({ id }) => id === identity?.id)) || NO_CONVERSATION;
  const history = useMessages(pairingId, conversation);

  useEffect(() => {
    if (!initialAddress) return;
    api.messages.identifyConversation
      .query({ pairingId, to: [initialAddress] })
      .then(({ participants }) => {
        updateDraft(pairingId, NEW_MESSAGE_DRAFT_ID, { recipients: participants });
        composerRef.current?.focus();
      }, showErrorToast);
  }, [pairingId, initialAddress, composerRef]);

  return (
    <>
      <div className={styles.header}>
        <h2 className="visually-hidden">New message</h2>
        <RecipientField
          pairingId={pairingId}
          recipients={recipients}
          query={query}
          onQueryChange={setQuery}
          onChange={(people) =>
            updateDraft(pairingId, NEW_MESSAGE_DRAFT_ID, { recipients: people })
          }
          onDone={() => composerRef.current?.focus()}
        />
      </div>
      {conversation === NO_CONVERSATION ? (
        <EmptyState
          illustration="messages"
          title={to.length > 1 ? 'New group' : 'New conversation'}
          description={
            to.length > 1
              ? 'Everyone sees who is in the group and gets every reply.'
              : 'Enter a name or a number. Add more people to start a group.'
          }
        />
      ) : (
        <MessageList
          pairingId={pairingId}
          conversation={conversation}
          history={history}
          outbox={outbox}
          draftId={NEW_MESSAGE_DRAFT_ID}
        />
      )}
      <Composer
        ref={composerRef}
        pairingId={pairingId}
        draftId={NEW_MESSAGE_DRAFT_ID}
        // Text left in the field may be meant as a recipient, so it holds the message back.
        recipients={query.trim() === '' ? recipients : []}
        conversationSimId={history.messages.at(-1)?.simId}
        onSent={(conversationId) => openConversation(conversationId, { shouldReplace: true })}
      />
    </>
  );
}
