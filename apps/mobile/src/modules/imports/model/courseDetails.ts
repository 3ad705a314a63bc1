import type { Course } from "@/api/generated";
import { formatDate, type TimeSettings } from "@/lib/time";
import type { CourseInput } from "@/modules/courses/model/courseForm";

import { type CourseDetailName, type ReviewDraft, selectDetails } from "./draft";

export interface CourseDetail {
  name: CourseDetailName;
  label: string;
  value: string;
  /** The target course's current value. */
  storedValue: string | null;
  isChecked: boolean;
}

const DETAIL_FIELDS: Pick<CourseDetail, "name" | "label">[] = [
  { name: "code", label: "Code" },
  { name: "term", label: "Term" },
  { name: "instructor", label: "Instructor" },
  { name: "startDate", label: "First day" },
  { name: "endDate", label: "Last day" },
  { name: "gradingNotes", label: "Grading" },
];

/** Lists the details that have a value. One that would overwrite a stored value is unchecked. */
export function listCourseDetails(draft: ReviewDraft, target: Course | undefined): CourseDetail[] {
  return DETAIL_FIELDS.flatMap(({ name, label }) => {
    const value = draft.course[name];
    const storedValue = target?.[name] ?? null;
    const isChecked = draft.detailSelections[name] ?? storedValue === null;
    return value === null ? [] : [{ name, label, value, storedValue, isChecked }];
  });
}

/** Checks each edited detail, which would otherwise not replace the target's stored value. */
export function applyCourseEdit(draft: ReviewDraft, course: CourseInput): ReviewDraft {
  const names = DETAIL_FIELDS.map(({ name }) => name);
  const editedNames = names.filter((name) => course[name] !== draft.course[name]);
  return { ...selectDetails(draft, editedNames, true), course, isCourseConfirmed: true };
}

export function formatDetailValue(
  name: CourseDetailName,
  value: string,
  settings: TimeSettings,
): string {
  return name === "startDate" || name === "endDate"
    ? formatDate(value, settings)
    : value.replaceAll("\n", " · ");
}
