import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { type Conversation, type ConversationPage, listConversations } from "@/api/generated";
import { useApiClient } from "@/session/hooks";

import { CONVERSATION_LIST_KEY } from "../data/queryCache";

export function useConversationList(): UseInfiniteQueryResult<Conversation[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: CONVERSATION_LIST_KEY,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listConversations({ client, signal, query: { cursor } })).data,
    initialPageParam: null as ConversationPage["nextCursor"],
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

function flattenPages({ pages }: InfiniteData<ConversationPage>): Conversation[] {
  return pages.flatMap((page) => page.conversations);
}
