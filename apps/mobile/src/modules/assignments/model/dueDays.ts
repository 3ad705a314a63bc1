import type { Assignment } from "@/api/generated";
import type { DayRange } from "@/lib/time";

import { getDueMs, sortByDueTime } from "./deadlines";

export interface DueDay extends DayRange {
  assignments: Assignment[];
}

/** Adds to each of `days` the assignments that are due on it, ordered by due time. */
export function groupByDueDay(
  assignments: readonly Assignment[],
  days: readonly DayRange[],
): DueDay[] {
  const dueDays = days.map((day): DueDay => ({ ...day, assignments: [] }));
  for (const assignment of assignments) {
    const dueMs = getDueMs(assignment);
    dueDays.find((day) => day.startMs <= dueMs && dueMs < day.endMs)?.assignments.push(assignment);
  }
  return dueDays.map((day) => ({ ...day, assignments: sortByDueTime(day.assignments) }));
}
