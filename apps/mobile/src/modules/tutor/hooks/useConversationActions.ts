import { useQueryClient } from "@tanstack/react-query";

import { toApiError } from "@/api/ApiError";
import * as api from "@/api/generated";
import { useAccountStorage, useApiClient } from "@/session/hooks";
import { useSyncEngine } from "@/sync/hooks";

import { flushContext } from "../data/flushContext";
import { cacheConversation, cacheNewConversation, unlistConversation } from "../data/queryCache";
import { getDraftKey } from "./useDraft";
import { useExchangeStore } from "./useExchangeStore";

/** Each action updates the cache once the server has answered, and rejects with an `ApiError`. */
interface ConversationActions {
  createConversation: (body: api.ConversationCreate) => Promise<void>;
  updateConversation: (id: string, body: api.ConversationUpdate) => Promise<void>;
  deleteConversation: (id: string) => Promise<void>;
}

export function useConversationActions(): ConversationActions {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const storage = useAccountStorage();
  const syncEngine = useSyncEngine();
  const exchangeStore = useExchangeStore();

  return {
    createConversation: async (body) => {
      await flushContext(syncEngine, body);
      const { data } = await api.createConversation({ client, body });
      cacheNewConversation(queryClient, data);
    },

    updateConversation: async (id, body) => {
      await flushContext(syncEngine, body);
      const { data } = await api.updateConversation({ client, path: { id }, body });
      cacheConversation(queryClient, data);
    },

    deleteConversation: async (id) => {
      await api.deleteConversation({ client, path: { id } }).catch(ignoreNotFound);
      unlistConversation(queryClient, id);
      exchangeStore.removeExchanges((exchange) => exchange.conversationId === id);
      storage.remove(getDraftKey(id));
    },
  };
}

function ignoreNotFound(error: unknown): void {
  if (toApiError(error).code !== "not_found") {
    throw error;
  }
}
