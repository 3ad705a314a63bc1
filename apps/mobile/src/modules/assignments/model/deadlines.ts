import type { Assignment } from "@/api/generated";
import { compareText } from "@/lib/text";

type Deadline = Pick<Assignment, "dueAt">;

// Lists read every deadline after each change. Rows are immutable, so each is parsed only once.
const dueMsCache = new WeakMap<Deadline, number>();

/** Returns Infinity for an assignment without a date, which is never overdue and sorts last. */
export function getDueMs(assignment: Deadline): number {
  let dueMs = dueMsCache.get(assignment);
  if (dueMs === undefined) {
    dueMs = assignment.dueAt === null ? Infinity : Date.parse(assignment.dueAt);
    dueMsCache.set(assignment, dueMs);
  }
  return dueMs;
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
