import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { SyllabusImport, SyllabusImportSummary } from "@/api/generated";

export const POLL_INTERVAL_MS = 3000;
export const PENDING_IMPORTS_QUERY_KEY: QueryKey = ["imports", "pending"];

export function getImportKey(importId: string): QueryKey {
  return ["imports", importId];
}

export function cacheImport(queryClient: QueryClient, syllabusImport: SyllabusImport): void {
  const queryKey = getImportKey(syllabusImport.id);
  queryClient.setQueryData(queryKey, syllabusImport);
  // The job can finish before the response that queued it arrives.
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: PENDING_IMPORTS_QUERY_KEY });
}

export function removePendingImport(queryClient: QueryClient, importId: string): void {
  queryClient.setQueryData<SyllabusImportSummary[]>(PENDING_IMPORTS_QUERY_KEY, (pendingImports) =>
    pendingImports?.filter(({ id }) => id !== importId),
  );
  void queryClient.invalidateQueries({ queryKey: PENDING_IMPORTS_QUERY_KEY });
}
