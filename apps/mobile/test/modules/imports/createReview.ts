import { randomUUID } from "node:crypto";

import { buildPlanner, NOW } from "@test/support/builders";
import { buildSyllabus } from "@test/support/importBuilders";

import type { Course, ExtractedSyllabus } from "@/api/generated";
import { createDraft } from "@/modules/imports/model/createDraft";
import type { ReviewDraft } from "@/modules/imports/model/draft";
import type { CourseRows } from "@/modules/imports/model/matching";
import { buildReview } from "@/modules/imports/model/review";

interface ReviewOptions {
  courseId?: string;
  currentCourses?: Course[];
  pastCourses?: Course[];
  storedRows?: Partial<CourseRows>;
  editDraft?: (draft: ReviewDraft) => ReviewDraft;
}

export function createReview(extracted: Partial<ExtractedSyllabus>, options: ReviewOptions = {}) {
  const { courseId = null, currentCourses = [], pastCourses = [], storedRows, editDraft } = options;
  const context = { courseId, currentCourses, pastCourses, createId: randomUUID };
  const draft = createDraft(buildSyllabus(extracted), context);
  return buildReview(editDraft?.(draft) ?? draft, {
    target: currentCourses.find(({ id }) => id === draft.targetCourseId),
    targetRows: buildPlanner(storedRows),
    nowMs: Date.parse(NOW),
    timeZone: "America/New_York",
  });
}
