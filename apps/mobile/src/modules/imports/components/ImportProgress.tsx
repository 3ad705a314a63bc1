import { router } from "expo-router";
import type { ReactElement } from "react";

import type { SyllabusImportSummary } from "@/api/generated";
import { Button } from "@/components/Button";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { formatCount, joinDetails } from "@/lib/text";

import type { SyllabusUpload } from "../hooks/useSyllabusUpload";
import { formatImportName, formatPageProgress } from "../model/importStatus";
import { formatFileSize, getTotalSizeBytes, PDF_MIME_TYPE } from "../model/uploadLimits";
import { type ProgressStep, ProgressSteps } from "./ProgressSteps";
import { SyllabusHero } from "./SyllabusHero";

const EXTRACTION_STEP: ProgressStep = {
  title: "Finding classes and deadlines",
  state: "not started",
};
const REVIEW_STEP: ProgressStep = { title: "Ready for you to check", state: "not started" };

export function UploadProgress({ upload }: { upload: SyllabusUpload }): ReactElement {
  const { files, fraction, cancelUpload } = upload;
  const name = formatImportName({
    fileName: files[0]?.name ?? "",
    mimeType: files[0]?.mimeType ?? PDF_MIME_TYPE,
    fileCount: files.length,
  });
  const detail = `${Math.round(fraction * 100)}% of ${formatFileSize(getTotalSizeBytes(files))}`;

  return (
    <>
      <ScreenScrollView>
        <SyllabusHero title="Uploading your syllabus" message={name} />
        <ProgressSteps
          steps={[
            { title: "Uploading", state: "in progress", detail },
            EXTRACTION_STEP,
            REVIEW_STEP,
          ]}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Cancel upload" variant="tonal" onPress={cancelUpload} />
      </ScreenFooter>
    </>
  );
}

export function ExtractionProgress({
  syllabusImport,
}: {
  syllabusImport: SyllabusImportSummary;
}): ReactElement {
  const { mimeType, pageCount, sizeBytes } = syllabusImport;
  const pageProgress = formatPageProgress(syllabusImport);
  const message = joinDetails(
    formatImportName(syllabusImport),
    mimeType === PDF_MIME_TYPE && pageCount !== null && formatCount(pageCount, "page"),
  );
  const detail = pageProgress ? `Page ${pageProgress}` : "Starting";

  return (
    <>
      <ScreenScrollView>
        <SyllabusHero title="Reading your syllabus" message={message} isScanning />
        <ProgressSteps
          steps={[
            { title: "Uploaded", state: "done", detail: formatFileSize(sizeBytes) },
            { ...EXTRACTION_STEP, state: "in progress", detail },
            REVIEW_STEP,
          ]}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Continue in the background"
          variant="tonal"
          onPress={() => router.dismissTo("/courses")}
        />
      </ScreenFooter>
    </>
  );
}
