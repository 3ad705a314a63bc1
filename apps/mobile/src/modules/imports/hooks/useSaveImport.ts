import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";

import { type Course, saveImport } from "@/api/generated";
import { showToast } from "@/components/overlays/toast";
import { useAccountStorage, useApiClient } from "@/session/hooks";
import { useSyncEngine } from "@/sync/hooks";

import { getImportKey, removePendingImport } from "../data/importQueries";
import { removeDraft } from "../data/importStorage";
import { synchronizeOrThrow } from "../data/synchronizeOrThrow";
import type { Review } from "../model/review";
import { buildSaveRequest } from "../model/saveRequest";

/** Saves the checked items, then opens their course. */
export function useSaveImport(importId: string): UseMutationResult<Course, Error, Review> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const engine = useSyncEngine();
  const storage = useAccountStorage();
  const navigation = useNavigation();

  return useMutation({
    mutationKey: getImportKey(importId),
    mutationFn: async (review) => {
      // The target course or a moved assignment may exist only in the queue.
      await synchronizeOrThrow(engine);
      const body = buildSaveRequest(review);
      const { data: course } = await saveImport({ client, path: { id: importId }, body });
      // Course detail reads the local store. If this pull fails, saving again is harmless.
      await synchronizeOrThrow(engine);
      return course;
    },
    onSuccess: (course, { target }) => {
      removePendingImport(queryClient, importId);
      removeDraft(storage, importId);
      showToast({ message: `${course.name} is ${target ? "updated" : "in your planner"}` });
      if (navigation.isFocused()) {
        router.dismissTo(`/course/${course.id}?tab=assignments`);
      }
    },
  });
}
