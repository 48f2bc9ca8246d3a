import { type ErrorCode, getErrorText } from '@nearside/protocol';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { IoCreateOutline, IoRefresh } from 'react-icons/io5';
import { api } from '../../api';
import { showErrorToast, usePhone, useRefusal, useShortcut } from '../../app';
import { Banner, EmptyState, IconButton, SearchField, SkeletonList } from '../../components';
import type { ConversationRow } from './conversation-rows';
import { ConversationList } from './ConversationList';
import styles from './ConversationsSidebar.module.css';
import { openConversation, openNewMessage } from './routes';

interface ConversationsSidebarProps {
  pairingId: string;
  rows: ConversationRow[];
  isComplete: boolean;
  error: ErrorCode | null;
  selectedId: string | undefined;
  onActivate(): void;
}

function useMatchingRows(
  pairingId: string,
  rows: ConversationRow[],
  query: string,
): ConversationRow[] {
  const { data: matches } = useQuery({
    queryKey: ['conversationSearch', pairingId, query, rows.length, rows[0]?.lastAt],
    queryFn: ({ signal }) => api.messages.listConversations.query({ pairingId, query }, { signal }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (query === '' || !matches) return rows;
  const matchingIds = new Set(matches.map(({ id }) => id));
  return rows.filter(({ id }) => matchingIds.has(id));
}

export function ConversationsSidebar({
  pairingId,
  rows,
  isComplete,
  error,
  ...listProps
}: ConversationsSidebarProps) {
  const [query, setQuery] = useState('');
  const searchRef = useRef<HTMLInputElement>(null);
  const matchingRows = useMatchingRows(pairingId, rows, query.trim());
  const isReachable = useRefusal(pairingId, 'messages') === null;
  const canReadContacts = usePhone(pairingId)?.profile?.grantedPermissions.includes('contacts');
  useShortcut('$mod+KeyF', () => searchRef.current?.focus());

  function renderList() {
    if (matchingRows.length > 0)
      return <ConversationList pairingId={pairingId} rows={matchingRows} {...listProps} />;
    if (rows.length > 0) {
      return (
        <EmptyState
          isCompact
          illustration="search"
          title="No matches"
          description="Try a name, a number or words from the latest text."
        />
      );
    }
    if (isComplete) {
      return (
        <EmptyState
          isCompact
          illustration="done"
          title="No conversations yet"
          description="Texts on your phone appear here."
        />
      );
    }
    if (!isReachable) {
      return (
        <EmptyState
          isCompact
          illustration="offline"
          title="Waiting for your phone"
          description="Conversations appear when it is back."
        />
      );
    }
    return error ? null : <SkeletonList label="Loading conversations" />;
  }

  return (
    <>
      <div className={styles.header}>
        <SearchField
          ref={searchRef}
          label="Search conversations"
          placeholder="Search"
          className={styles.search}
          value={query}
          onChange={setQuery}
          onKeyDown={({ key }) =>
            key === 'Enter' && matchingRows[0] && openConversation(matchingRows[0].id)
          }
        />
        <IconButton
          icon={IoCreateOutline}
          label="New message"
          variant="primary"
          onClick={() => openNewMessage()}
        />
      </div>
      {error && isReachable && (
        <Banner
          tone="error"
          title="Could not load conversations"
          className={styles.banner}
          action={
            <IconButton
              icon={IoRefresh}
              label="Try again"
              size="small"
              onClick={() => api.messages.reload.mutate({ pairingId }).catch(showErrorToast)}
            />
          }
        >
          {getErrorText(error)}
        </Banner>
      )}
      {canReadContacts === false && (
        <Banner className={styles.banner}>
          To see names, allow Contacts in Nearside on your phone.
        </Banner>
      )}
      {renderList()}
    </>
  );
}
