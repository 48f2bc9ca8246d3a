import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import { HOUR_MS } from '@nearside/protocol';
import type { MessageCursor } from '@nearside/protocol/features/messages';
import { useEffect, useMemo, useRef } from 'react';
import { api, queryClient } from '../../api';
import { useRefusal } from '../../app';
import type { Conversation } from './types';

const getQueryKey = (pairingId: string, conversationId: string) => [
  'messagePages',
  pairingId,
  conversationId,
];

/** Loads a conversation from its newest page back, and reloads it when the phone reports a change. */
export function useMessages(
  pairingId: string,
  { id: conversationId, threadIds, revision }: Conversation,
) {
  const isReachable = useRefusal(pairingId, 'messages') === null;
  const isEnabled = isReachable && threadIds.length > 0;
  const query = useInfiniteQuery({
    queryKey: getQueryKey(pairingId, conversationId),
    queryFn: ({ pageParam, signal }) =>
      api.messages.listMessages.query({ pairingId, conversationId, cursor: pageParam }, { signal }),
    initialPageParam: null as MessageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    // A conversation that was open stays readable while the phone is away.
    gcTime: HOUR_MS,
  });

  const { data, isFetching, refetch } = query;
  const loadedRevision = useRef(revision);
  useEffect(() => {
    if (!isEnabled || isFetching || loadedRevision.current === revision) return;
    loadedRevision.current = revision;
    void refetch();
  }, [isEnabled, isFetching, refetch, revision]);

  // A reload fetches every cached page, so only the newest is kept for the next visit.
  useEffect(
    () => () => {
      queryClient.setQueryData<InfiniteData<unknown>>(
        getQueryKey(pairingId, conversationId),
        (cached) =>
          cached && { pages: cached.pages.slice(0, 1), pageParams: cached.pageParams.slice(0, 1) },
      );
    },
    [pairingId, conversationId],
  );

  const messages = useMemo(
    () => data?.pages.flatMap((page) => page.messages).reverse() ?? [],
    [data],
  );
  return { query, messages, isReachable };
}
