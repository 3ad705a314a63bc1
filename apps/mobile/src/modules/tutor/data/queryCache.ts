import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { Conversation, ConversationPage, MessagePage } from "@/api/generated";

export const CONVERSATION_LIST_KEY = ["conversations"] as const;

type ConversationList = InfiniteData<ConversationPage>;

export function getConversationKey(conversationId: string | null): readonly unknown[] {
  return ["conversation", conversationId];
}

export function getMessagesKey(conversationId: string | null): readonly unknown[] {
  return ["messages", conversationId];
}

export function findListedConversation(
  queryClient: QueryClient,
  conversationId: string | null,
): Conversation | undefined {
  return queryClient
    .getQueryData<ConversationList>(CONVERSATION_LIST_KEY)
    ?.pages.flatMap((page) => page.conversations)
    .find((conversation) => conversation.id === conversationId);
}

/** Caches a conversation with its empty history, so that its chat shows no loading state. */
export function cacheNewConversation(queryClient: QueryClient, conversation: Conversation): void {
  queryClient.setQueryData(getConversationKey(conversation.id), conversation);
  queryClient.setQueryData<InfiniteData<MessagePage>>(getMessagesKey(conversation.id), {
    pages: [{ messages: [], nextCursor: null }],
    pageParams: [null],
  });
  refetchConversationList(queryClient);
}

export function cacheConversation(queryClient: QueryClient, conversation: Conversation): void {
  queryClient.setQueryData(getConversationKey(conversation.id), conversation);
  updateListPages(queryClient, (rows) =>
    rows.map((row) => (row.id === conversation.id ? conversation : row)),
  );
}

export function unlistConversation(queryClient: QueryClient, conversationId: string): void {
  updateListPages(queryClient, (rows) => rows.filter((row) => row.id !== conversationId));
}

export function refetchConversationList(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: CONVERSATION_LIST_KEY });
}

function updateListPages(
  queryClient: QueryClient,
  updateRows: (rows: Conversation[]) => Conversation[],
): void {
  queryClient.setQueryData<ConversationList>(
    CONVERSATION_LIST_KEY,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          conversations: updateRows(page.conversations),
        })),
      },
  );
}
