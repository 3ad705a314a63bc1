import type { Assignment, Course } from "@/api/generated";
import { useRow } from "@/sync/hooks";

import type { StudyContext } from "../model/chatSettings";

/** Reads the context from the local planner, so a deleted row disappears without a refetch. */
export function useContextRows(context: StudyContext): {
  course: Course | undefined;
  assignment: Assignment | undefined;
} {
  const assignment = useRow("assignments", context.assignmentId);
  const course = useRow("courses", assignment?.courseId ?? context.courseId);
  return { course, assignment };
}
