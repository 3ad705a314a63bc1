import type { Assignment } from "@/api/generated";
import { addDays, DAYS_PER_WEEK, getDayStartMs, type TimeSettings } from "@/lib/time";

import { getDueMs, isOverdue, sortByDueTime } from "./deadlines";

export type AssignmentGroups = Record<
  "overdue" | "nextSevenDays" | "undated" | "later" | "done",
  Assignment[]
>;

/** Open groups are in due order. Done assignments have the latest deadline first. */
export function groupAssignments(
  assignments: readonly Assignment[],
  nowMs: number,
  { today, timeZone }: Pick<TimeSettings, "today" | "timeZone">,
): AssignmentGroups {
  const laterStartMs = getDayStartMs(addDays(today, DAYS_PER_WEEK), timeZone);
  const sorted = sortByDueTime(assignments);
  const open = sorted.filter(({ status }) => status === "open");
  const upcoming = open.filter((item) => item.dueAt !== null && !isOverdue(item, nowMs));

  return {
    overdue: open.filter((item) => isOverdue(item, nowMs)),
    nextSevenDays: upcoming.filter((item) => getDueMs(item) < laterStartMs),
    undated: open.filter((item) => item.dueAt === null),
    later: upcoming.filter((item) => getDueMs(item) >= laterStartMs),
    done: sorted.filter(({ status }) => status === "done").reverse(),
  };
}
