import type { SyllabusImportSummary } from "@/api/generated";
import { formatCount } from "@/lib/text";

import { describeFailure } from "./importFailures";

export function isImportRunning({ status }: SyllabusImportSummary): boolean {
  return status === "queued" || status === "extracting";
}

/** The PDF's name, or "3 photos". */
export function formatImportName(
  upload: Pick<SyllabusImportSummary, "fileName" | "fileCount" | "mimeType">,
): string {
  const isPhotos = upload.mimeType.startsWith("image/");
  return isPhotos ? formatCount(upload.fileCount, "photo") : upload.fileName;
}

/** "3 of 7" for the page that is being read. Undefined until the page count is known. */
export function formatPageProgress(syllabusImport: SyllabusImportSummary): string | undefined {
  const { status, pageCount, completedPageCount } = syllabusImport;
  if (status !== "extracting" || pageCount === null) {
    return undefined;
  }
  return `${Math.min(completedPageCount + 1, pageCount)} of ${pageCount}`;
}

export function describeImportStatus(syllabusImport: SyllabusImportSummary): string {
  const pageProgress = formatPageProgress(syllabusImport);
  switch (syllabusImport.status) {
    case "queued":
      return "Waiting to be read";
    case "extracting":
      return pageProgress ? `Reading page ${pageProgress}` : "Reading your syllabus";
    case "ready":
      return "Ready for you to check";
    case "failed":
      return describeFailure(syllabusImport).title;
  }
}

export function getFlowTitle(courseId: string | null | undefined): string {
  return courseId ? "Import syllabus" : "Add course";
}
