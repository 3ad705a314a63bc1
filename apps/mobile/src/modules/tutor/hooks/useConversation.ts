import { skipToken, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { type Conversation, getConversation } from "@/api/generated";
import { useApiClient } from "@/session/hooks";

import { findListedConversation, getConversationKey } from "../data/queryCache";

export function useConversation(id: string | null): UseQueryResult<Conversation> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getConversationKey(id),
    queryFn: id
      ? async ({ signal }) => (await getConversation({ client, signal, path: { id } })).data
      : skipToken,
    initialData: () => findListedConversation(queryClient, id),
  });
}
