import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";

import { toApiError } from "@/api/ApiError";
import { getErrorMessage } from "@/api/errorMessages";
import { discardImport } from "@/api/generated";
import { showToast } from "@/components/overlays/toast";
import { useAccountStorage, useApiClient } from "@/session/hooks";

import { getImportKey, removePendingImport } from "../data/importQueries";
import { removeDraft } from "../data/importStorage";

/** The mutation's argument navigates away once the import is deleted. */
export function useDiscardImport(importId: string): UseMutationResult<unknown, Error, () => void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const storage = useAccountStorage();
  const navigation = useNavigation();

  return useMutation({
    mutationKey: getImportKey(importId),
    mutationFn: () => discardImport({ client, path: { id: importId } }).catch(ignoreNotFound),
    onSuccess: (_response, navigateAway) => {
      removePendingImport(queryClient, importId);
      removeDraft(storage, importId);
      if (navigation.isFocused()) {
        navigateAway();
      }
    },
    onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  });
}

function ignoreNotFound(error: unknown): void {
  if (toApiError(error).code !== "not_found") {
    throw error;
  }
}
