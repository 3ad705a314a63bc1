import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";

import { type ApiError, toApiError } from "@/api/ApiError";
import type { PickedFile } from "@/services/FileService";
import { useServices } from "@/services/Services";
import { useApiClient } from "@/session/hooks";

import { cacheImport } from "../data/importQueries";
import { uploadSyllabus } from "../data/uploadSyllabus";

export interface SyllabusUpload {
  /** The files of the current or the failed upload. */
  files: readonly PickedFile[];
  isUploading: boolean;
  fraction: number;
  error: ApiError | undefined;
  startUpload: (files: readonly PickedFile[]) => void;
  /** Aborts the request, and clears the error of an earlier one. */
  cancelUpload: () => void;
}

/** Uploads a syllabus, then replaces the screen with its import. Unmounting aborts the upload. */
export function useSyllabusUpload(courseId: string | undefined): SyllabusUpload {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const fileAccess = useServices().files;
  const abortController = useRef<AbortController>(undefined);
  const [fraction, setFraction] = useState(0);

  const mutation = useMutation({
    mutationFn: (files: readonly PickedFile[]) => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      return uploadSyllabus(files, {
        client,
        fileAccess,
        courseId,
        signal,
        onProgress: setFraction,
      });
    },
    onMutate: () => setFraction(0),
    onSuccess: (syllabusImport) => {
      cacheImport(queryClient, syllabusImport);
      router.replace(`/import/${syllabusImport.id}`);
    },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    files: mutation.variables ?? [],
    isUploading: mutation.isPending || mutation.isSuccess,
    fraction,
    error: mutation.error ? toApiError(mutation.error) : undefined,
    startUpload: (files) => mutation.mutate(files),
    cancelUpload: () => {
      abortController.current?.abort();
      mutation.reset();
    },
  };
}
