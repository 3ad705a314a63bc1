import { type ApiClient, REQUEST_TIMEOUT_MS } from "@/api/createApiClient";
import { createImport, type SyllabusImport } from "@/api/generated";
import type { FileAccess, PickedFile } from "@/services/FileService";

import { getTotalSizeBytes } from "../model/uploadLimits";

// The timeout grows with the upload, as 15 MB does not cross a weak connection in 30 seconds.
const MIN_UPLOAD_BYTES_PER_MS = 100;

interface UploadOptions {
  client: ApiClient;
  fileAccess: FileAccess;
  courseId: string | undefined;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export async function uploadSyllabus(
  files: readonly PickedFile[],
  { client, fileAccess, courseId, signal, onProgress }: UploadOptions,
): Promise<SyllabusImport> {
  const form = new FormData();
  if (courseId) {
    form.append("courseId", courseId);
  }
  for (const file of files) {
    await fileAccess.appendFilePart(form, "files", file);
  }
  const { data } = await createImport({
    client,
    // The generated serializer would turn React Native's file parts into JSON text.
    body: { files: [] },
    bodySerializer: () => form,
    signal,
    timeout: REQUEST_TIMEOUT_MS + Math.round(getTotalSizeBytes(files) / MIN_UPLOAD_BYTES_PER_MS),
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return data;
}
