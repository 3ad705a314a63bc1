import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { listMessages, type MessagePage } from "@/api/generated";
import { useApiClient } from "@/session/hooks";

import { getMessagesKey } from "../data/queryCache";
import { type Exchange, pairMessages } from "../model/exchanges";

const PENDING_POLL_INTERVAL_MS = 3000;

/** Loads a conversation's history, newest page first. */
export function useStoredExchanges(
  conversationId: string | null,
): UseInfiniteQueryResult<Exchange[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: getMessagesKey(conversationId),
    queryFn: conversationId
      ? async ({ pageParam: cursor, signal }) =>
          (await listMessages({ client, signal, path: { id: conversationId }, query: { cursor } }))
            .data
      : skipToken,
    initialPageParam: null as MessagePage["nextCursor"],
    getNextPageParam: (page: MessagePage) => page.nextCursor,
    select: pairPages,
    refetchInterval: ({ state }) => hasPendingMessage(state.data) && PENDING_POLL_INTERVAL_MS,
  });
}

function pairPages({ pages }: InfiniteData<MessagePage>): Exchange[] {
  return pairMessages(pages.flatMap((page) => page.messages));
}

function hasPendingMessage(data: InfiniteData<MessagePage> | undefined): boolean {
  const pages = data?.pages ?? [];
  return pages.some((page) => page.messages.some((message) => message.status === "sending"));
}
