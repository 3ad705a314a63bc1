import { useIsMutating, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getImport, type SyllabusImport } from "@/api/generated";
import { useApiClient } from "@/session/hooks";
import { useServerFrames } from "@/sync/hooks";

import { getImportKey, POLL_INTERVAL_MS } from "../data/importQueries";
import { isImportRunning } from "../model/importStatus";

/** Polls a running import. A WebSocket frame refetches it without waiting for the next poll. */
export function useImport(importId: string): UseQueryResult<SyllabusImport> {
  const client = useApiClient();
  // A save or discard on this device removes the import before its screen closes.
  const isClosing = useIsMutating({ mutationKey: getImportKey(importId) }) > 0;
  const query = useQuery({
    queryKey: getImportKey(importId),
    queryFn: async () => (await getImport({ client, path: { id: importId } })).data,
    enabled: !isClosing,
    refetchInterval: ({ state }) =>
      state.data && isImportRunning(state.data) ? POLL_INTERVAL_MS : false,
  });

  useServerFrames((frame) => {
    const hasChanged = frame.type === "import_changed" && frame.importId === importId;
    if (!isClosing && (hasChanged || frame.type === "ready")) {
      void query.refetch();
    }
  });

  return query;
}
