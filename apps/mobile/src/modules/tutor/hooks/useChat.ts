import { useMutation } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { getErrorMessage } from "@/api/errorMessages";
import type { Conversation } from "@/api/generated";
import { showToast } from "@/components/overlays/toast";
import { createId } from "@/lib/createId";
import { useIsOnline } from "@/sync/hooks";

import type { ChatSettings } from "../model/chatSettings";
import { buildConversationTitle, type Draft } from "../model/draft";
import { type Exchange, mergeExchanges } from "../model/exchanges";
import { useChatSettings } from "./useChatSettings";
import { useConversation } from "./useConversation";
import { useConversationActions } from "./useConversationActions";
import {
  useExchangeState,
  useExchangeStore,
  useIsLimitReached,
  useStreamingMessageId,
} from "./useExchangeStore";
import { useStoredExchanges } from "./useStoredExchanges";

interface ChatOptions {
  /** Null for a new chat, whose conversation is created by its first message. */
  conversationId: string | null;
  initialSettings: ChatSettings;
  onCreated: (conversationId: string) => void;
}

export interface Chat {
  conversation: Conversation | undefined;
  exchanges: readonly Exchange[];
  isLoaded: boolean;
  loadError: Error | null;
  reloadChat: () => void;
  hasOlderPage: boolean;
  hasOlderPageFailed: boolean;
  loadOlderPage: () => void;
  settings: ChatSettings;
  changeSettings: (changes: Partial<ChatSettings>) => void;
  canSend: boolean;
  isCreating: boolean;
  /** Resolves to whether `draft` has become a message. */
  sendMessage: (draft: Draft) => Promise<boolean>;
  /** Defined while a reply is streaming. */
  stopReply: (() => void) | undefined;
}

export function useChat({ conversationId, initialSettings, onCreated }: ChatOptions): Chat {
  const store = useExchangeStore();
  const isOnline = useIsOnline();
  const isLimitReached = useIsLimitReached();
  const streamingMessageId = useStreamingMessageId(conversationId);
  const conversation = useConversation(conversationId);
  const history = useStoredExchanges(conversationId);
  const exchanges = useMergedExchanges(conversationId, history.data);
  const [settings, changeSettings] = useChatSettings(conversation.data, initialSettings);
  // A repeated request carries the same id, so a lost response creates no second conversation.
  const [newConversationId] = useState(createId);
  const creation = useMutation({ mutationFn: useConversationActions().createConversation });
  const isLoaded = conversationId === null || Boolean(conversation.data && history.data);

  async function sendMessage(draft: Draft): Promise<boolean> {
    const id = conversationId ?? newConversationId;
    if (conversationId === null) {
      try {
        await creation.mutateAsync({ id, title: buildConversationTitle(draft), ...settings });
      } catch (error) {
        showToast({ message: getErrorMessage(error), isError: true });
        return false;
      }
      onCreated(id);
    }
    // The server assigns the final position when it accepts the message.
    const position = (exchanges.at(-1)?.position ?? -1) + 1;
    store.sendMessage({ ...draft, conversationId: id, position }, settings);
    return true;
  }

  return {
    conversation: conversation.data,
    exchanges,
    isLoaded,
    loadError: history.error ?? conversation.error,
    reloadChat: () => void Promise.all([conversation.refetch(), history.refetch()]),
    hasOlderPage: history.hasNextPage,
    hasOlderPageFailed: history.isFetchNextPageError && !history.isFetching,
    loadOlderPage: () => void history.fetchNextPage(),
    settings,
    changeSettings,
    canSend: isLoaded && isOnline && !isLimitReached && !creation.isPending && !streamingMessageId,
    isCreating: creation.isPending,
    sendMessage,
    stopReply: streamingMessageId ? () => store.stopReply(streamingMessageId) : undefined,
  };
}

function useMergedExchanges(
  conversationId: string | null,
  storedExchanges: Exchange[] | undefined,
): Exchange[] {
  const localExchanges = useExchangeState(
    useShallow(({ exchanges }) => exchanges.filter((row) => row.conversationId === conversationId)),
  );
  return useMemo(
    () => mergeExchanges(storedExchanges ?? [], localExchanges),
    [storedExchanges, localExchanges],
  );
}
