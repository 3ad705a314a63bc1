import type { Assignment } from "@/api/generated";
import { type DayRange, findDayContaining } from "@/lib/time";

import { getDueMs, sortByDueTime } from "./deadlines";

export interface DueDay extends DayRange {
  assignments: Assignment[];
}

/** Adds to each of the consecutive `days` the assignments that are due on it, by due time. */
export function groupByDueDay(
  assignments: readonly Assignment[],
  days: readonly DayRange[],
): DueDay[] {
  const dueDays = days.map(({ date, startMs, endMs }): DueDay => ({
    date,
    startMs,
    endMs,
    assignments: [],
  }));
  for (const assignment of assignments) {
    findDayContaining(dueDays, getDueMs(assignment))?.assignments.push(assignment);
  }
  return dueDays.map((day) => ({ ...day, assignments: sortByDueTime(day.assignments) }));
}
