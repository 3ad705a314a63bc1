import { useEffect, useMemo, useState } from "react";

import type { ExtractedSyllabus, SyllabusImportSummary } from "@/api/generated";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { createId } from "@/lib/createId";
import { useCoursesByStatus } from "@/modules/courses/hooks/useCoursesByStatus";
import { useAccountStorage } from "@/session/hooks";
import { useCourseRows, useRow } from "@/sync/hooks";

import { readDraft, writeDraft } from "../data/importStorage";
import { createDraft } from "../model/createDraft";
import type { UpdateDraft } from "../model/draft";
import { buildReview, type Review } from "../model/review";

/** Keeps the import's draft in storage, and applies the review rules to it. */
export function useReview(
  { id: importId, courseId }: SyllabusImportSummary,
  syllabus: ExtractedSyllabus,
): { review: Review; updateDraft: UpdateDraft } {
  const storage = useAccountStorage();
  const coursesByStatus = useCoursesByStatus();
  const [draft, updateDraft] = useState(
    () =>
      readDraft(storage, importId) ??
      createDraft(syllabus, { courseId, ...coursesByStatus, createId }),
  );
  useEffect(() => writeDraft(storage, importId, draft), [storage, importId, draft]);

  const nowMs = useNowMs();
  const { timeZone } = useTimeSettings();
  const target = useRow("courses", draft.targetCourseId);
  const sessions = useCourseRows("sessions", target?.id);
  const assignments = useCourseRows("assignments", target?.id);
  const modules = useCourseRows("modules", target?.id);
  const resources = useCourseRows("resources", target?.id);

  const review = useMemo(() => {
    const targetRows = { sessions, assignments, modules, resources };
    return buildReview(draft, { target, targetRows, nowMs, timeZone });
  }, [draft, target, sessions, assignments, modules, resources, nowMs, timeZone]);

  return { review, updateDraft };
}
