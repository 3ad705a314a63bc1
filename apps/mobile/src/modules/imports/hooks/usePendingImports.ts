import { useQuery } from "@tanstack/react-query";

import { listImports, type SyllabusImportSummary } from "@/api/generated";
import { useAccountStorage, useApiClient } from "@/session/hooks";
import { useServerFrames } from "@/sync/hooks";

import { PENDING_IMPORTS_QUERY_KEY, POLL_INTERVAL_MS } from "../data/importQueries";
import { readPendingImports, writePendingImports } from "../data/importStorage";
import { isImportRunning } from "../model/importStatus";

/** Returns the imports that are neither saved nor discarded; while offline, the last known. */
export function usePendingImports(): SyllabusImportSummary[] {
  const client = useApiClient();
  const storage = useAccountStorage();
  const { data, refetch } = useQuery({
    queryKey: PENDING_IMPORTS_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const { data: pendingImports } = await listImports({ client, signal });
      writePendingImports(storage, pendingImports);
      return pendingImports;
    },
    initialData: () => readPendingImports(storage),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => (state.data?.some(isImportRunning) ? POLL_INTERVAL_MS : false),
  });

  useServerFrames(({ type }) => {
    if (type === "ready" || type === "import_changed") {
      void refetch();
    }
  });

  return data;
}
