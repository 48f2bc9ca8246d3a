import { formatDayLabel } from '@nearside/design';
import { Fragment, useEffect, useMemo, useRef } from 'react';
import { ErrorState, useNow } from '../../app';
import { Button, EmptyState, LoadingState } from '../../components';
import styles from './MessageList.module.css';
import { OutboxMessage } from './OutboxMessage';
import { StoredMessage } from './StoredMessage';
import { buildTimeline } from './timeline';
import type { Conversation, OutboxItem } from './types';
import type { useMessages } from './use-messages';

type History = ReturnType<typeof useMessages>;

interface MessageListProps {
  pairingId: string;
  conversation: Conversation;
  history: History;
  outbox: OutboxItem[];
  /** Receives the body of a text that the user wants to edit. */
  draftId: string;
}

/** Loads the next page when it comes near the viewport. After a failure it waits for a click. */
function EarlierMessagesButton({ query }: Pick<History, 'query'>) {
  const { fetchNextPage, isFetching, isFetchingNextPage, isFetchNextPageError } = query;
  const buttonRef = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    const button = buttonRef.current;
    if (!button || isFetching || isFetchNextPageError) return;
    const observer = new IntersectionObserver(
      (entries) => entries.at(-1)?.isIntersecting && void fetchNextPage(),
      { root: button.closest('[role=log]'), rootMargin: '400px' },
    );
    observer.observe(button);
    return () => observer.disconnect();
  }, [fetchNextPage, isFetching, isFetchNextPageError]);

  return (
    <Button
      ref={buttonRef}
      size="small"
      className={styles.earlier}
      isLoading={isFetchingNextPage}
      onClick={() => fetchNextPage()}
    >
      {isFetchNextPageError
        ? 'Could not load earlier messages. Try again'
        : 'Show earlier messages'}
    </Button>
  );
}

export function MessageList({
  pairingId,
  conversation,
  history,
  outbox,
  draftId,
}: MessageListProps) {
  const { query, messages, isReachable } = history;
  const now = useNow();
  const scrollerRef = useRef<HTMLDivElement>(null);
  const items = useMemo(
    () => outbox.filter((item) => item.conversation.id === conversation.id),
    [outbox, conversation.id],
  );
  const timeline = useMemo(() => buildTimeline(messages, items), [messages, items]);

  const queuedId = items.findLast(
    ({ status }) => status !== 'failed' && status !== 'unconfirmed',
  )?.id;
  useEffect(() => {
    // The scroller is reversed, so 0 is its bottom.
    if (queuedId) scrollerRef.current?.scrollTo({ top: 0 });
  }, [queuedId]);

  if (timeline.length === 0) {
    if (!isReachable) {
      return (
        <EmptyState
          illustration="offline"
          title="These messages are on your phone"
          description="They appear when it is back. You can already write a reply."
        />
      );
    }
    if (query.isError)
      return (
        <ErrorState
          title="Could not load this conversation"
          error={query.error}
          onRetry={query.refetch}
        />
      );
    if (query.isLoading) return <LoadingState label="Loading messages" />;
    return (
      <EmptyState
        illustration="messages"
        title="No messages to show"
        description="Messages that the phone has not downloaded yet appear once it has."
      />
    );
  }

  return (
    <div
      ref={scrollerRef}
      role="log"
      tabIndex={0}
      aria-label="Messages"
      aria-busy={query.isFetchingNextPage}
      className={styles.scroller}
    >
      <div className={styles.timeline}>
        {query.hasNextPage && isReachable && <EarlierMessagesButton query={query} />}
        {timeline.map((entry) => (
          <Fragment key={entry.id}>
            {entry.startsDay && <h3 className={styles.day}>{formatDayLabel(entry.time, now)}</h3>}
            {entry.kind === 'stored' ? (
              <StoredMessage
                pairingId={pairingId}
                message={entry.message}
                isInGroup={conversation.participants.length > 1}
                startsRun={entry.startsRun}
                endsRun={entry.endsRun}
              />
            ) : (
              <OutboxMessage pairingId={pairingId} item={entry.item} draftId={draftId} />
            )}
          </Fragment>
        ))}
      </div>
    </div>
  );
}
