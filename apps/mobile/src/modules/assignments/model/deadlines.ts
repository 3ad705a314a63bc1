import type { Assignment } from "@/api/generated";
import { compareText } from "@/lib/text";

type Deadline = Pick<Assignment, "dueAt">;

/** Returns Infinity for an assignment without a date, which is never overdue and sorts last. */
export function getDueMs({ dueAt }: Deadline): number {
  return dueAt === null ? Infinity : Date.parse(dueAt);
}

export function isOverdue(
  assignment: Deadline & Pick<Assignment, "status">,
  nowMs: number,
): boolean {
  return assignment.status === "open" && getDueMs(assignment) <= nowMs;
}

/** Returns a sorted copy. Assignments that are due together are ordered by title. */
export function sortByDueTime<Item extends Deadline & Pick<Assignment, "title">>(
  assignments: readonly Item[],
): Item[] {
  return assignments
    .map((assignment) => ({ assignment, dueMs: getDueMs(assignment) }))
    .sort((a, b) =>
      a.dueMs === b.dueMs ? compareText(a.assignment.title, b.assignment.title) : a.dueMs - b.dueMs,
    )
    .map(({ assignment }) => assignment);
}
