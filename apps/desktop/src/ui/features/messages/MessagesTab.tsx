import { useSubscription } from '@trpc/tanstack-react-query';
import { useMemo, useRef } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { trpc } from '../../api';
import { FeatureGate, type PhoneProps, useRoute } from '../../app';
import { Button, EmptyState, LoadingState, SplitPane } from '../../components';
import { buildConversationRows } from './conversation-rows';
import { ConversationPane } from './ConversationPane';
import { ConversationsSidebar } from './ConversationsSidebar';
import { NewMessagePane } from './NewMessagePane';
import { openNewMessage } from './routes';

function StartPane({ hasConversations }: { hasConversations: boolean }) {
  const hint = hasConversations ? 'Choose a conversation, or start a new one. ' : '';
  return (
    <EmptyState
      illustration="messages"
      title="Text from your computer"
      description={`${hint}Texts go out from your phone, with your number.`}
    >
      <Button variant="primary" icon={IoCreateOutline} onClick={() => openNewMessage()}>
        Write a message
      </Button>
    </EmptyState>
  );
}

function Messages({ pairingId }: PhoneProps) {
  const { params } = useRoute();
  const composerRef = useRef<HTMLTextAreaElement>(null);
  const list = useSubscription(
    trpc.messages.observeConversations.subscriptionOptions({ pairingId }),
  ).data;
  const outbox = useSubscription(
    trpc.messages.observeOutbox.subscriptionOptions({ pairingId }),
  ).data;
  const rows = useMemo(
    () => buildConversationRows(list?.conversations ?? [], outbox?.items ?? []),
    [list, outbox],
  );
  const selectedRow = rows.find(({ id }) => id === params.conversation);

  const paneProps = { pairingId, outbox: outbox?.items ?? [] };

  let detail = <StartPane hasConversations={rows.length > 0} />;
  if (params.compose) {
    detail = (
      <NewMessagePane
        {...paneProps}
        composerRef={composerRef}
        conversations={rows}
        initialAddress={params.to}
      />
    );
  } else if (selectedRow) {
    detail = (
      <ConversationPane
        key={selectedRow.id}
        {...paneProps}
        composerRef={composerRef}
        conversation={selectedRow}
      />
    );
  } else if (!list) {
    detail = <LoadingState label="Loading your messages" />;
  }

  return (
    <SplitPane
      start={
        <ConversationsSidebar
          pairingId={pairingId}
          rows={rows}
          isComplete={list?.isComplete ?? false}
          error={list?.error ?? null}
          selectedId={selectedRow?.id}
          onActivate={() => composerRef.current?.focus()}
        />
      }
      end={detail}
    />
  );
}

export function MessagesTab({ pairingId }: PhoneProps) {
  return (
    <FeatureGate
      pairingId={pairingId}
      feature="messages"
      isUsableOffline
      offlineNote="Texts you send now wait up to 10 minutes for the phone."
    >
      <Messages pairingId={pairingId} />
    </FeatureGate>
  );
}
