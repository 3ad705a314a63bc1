import type { ImportSave, Source } from "@/api/generated";
import { getDueMs } from "@/modules/assignments/model/deadlines";
import { getNextPosition } from "@/modules/courses/model/moduleOrder";

import type { DraftItemOf } from "./draft";
import type { Review, ReviewEntry } from "./review";

type CourseRequest = Pick<ImportSave, "courseId" | "newCourse" | "courseDetails">;
type AssignmentRequest = Required<Pick<ImportSave, "assignments" | "movedAssignments">>;

export function buildSaveRequest(review: Review): ImportSave {
  const checkedEntries = review.entries.filter((entry) => entry.isChecked);
  const items = checkedEntries.map((entry) => entry.item);
  const firstPosition = getNextPosition(review.targetRows.modules);
  return {
    ...buildCourseRequest(review),
    ...buildAssignmentRequest(checkedEntries),
    sessions: items
      .filter((item) => item.type === "sessions")
      .map(({ id, fields }) => ({ id, ...fields })),
    modules: items
      .filter((item) => item.type === "modules")
      .map(({ id, fields }, index) => ({ id, ...fields, position: firstPosition + index })),
    resources: items
      .filter((item) => item.type === "resources")
      .map(({ id, fields }) => ({ id, ...fields })),
  };
}

function buildCourseRequest({ draft, target, details }: Review): CourseRequest {
  const checkedDetails = details.filter((detail) => detail.isChecked);
  const values = Object.fromEntries(checkedDetails.map(({ name, value }) => [name, value]));
  if (!target) {
    const { name, color } = draft.course;
    return { courseId: draft.newCourseId, newCourse: { name, color, ...values } };
  }
  return { courseId: target.id, courseDetails: values };
}

function buildAssignmentRequest(entries: readonly ReviewEntry[]): AssignmentRequest {
  const request: AssignmentRequest = { assignments: [], movedAssignments: [] };
  for (const { item, movedAssignment, isDone } of entries) {
    if (item.type !== "assignments") {
      continue;
    }
    const { id, fields, extracted } = item;
    const dueAtSource = getDueAtSource(item);
    if (movedAssignment && fields.dueAt !== null) {
      request.movedAssignments.push({ id: movedAssignment.id, dueAt: fields.dueAt, dueAtSource });
    } else {
      const confidence = extracted?.confidence ?? null;
      request.assignments.push({ id, ...fields, confidence, dueAtSource, isDone });
    }
  }
  return request;
}

/** A date that the student corrected is manual, so that a later import does not move it back. */
function getDueAtSource({ fields, extracted }: DraftItemOf<"assignments">): Source {
  return extracted && getDueMs(extracted) === getDueMs(fields) ? "import" : "manual";
}
