import type { Assignment, AssignmentKind } from "@/api/generated";
import { zAssignmentKind } from "@/api/generated/zod.gen";
import type { Option } from "@/components/Option";
import { joinDetails } from "@/lib/text";
import {
  countDaysBetween,
  formatDate,
  formatShortDate,
  formatTime,
  getAdjacentDayName,
  type TimeSettings,
  toLocalDateTime,
} from "@/lib/time";

import { isOverdue } from "./deadlines";

export const ASSIGNMENT_KIND_LABELS: Record<AssignmentKind, string> = {
  homework: "Homework",
  quiz: "Quiz",
  exam: "Exam",
  project: "Project",
  other: "Other",
};

export const ASSIGNMENT_KIND_OPTIONS: Option<AssignmentKind>[] = zAssignmentKind.options.map(
  (kind) => ({ value: kind, label: ASSIGNMENT_KIND_LABELS[kind] }),
);

/** "12.5%", rounded to two decimals. */
export function formatWeight(weightPct: number): string {
  return `${Number(weightPct.toFixed(2))}%`;
}

/** "Thu, Feb 11 · 5:00 PM". */
export function formatDueAt(dueAt: string, settings: TimeSettings): string {
  const { date, time } = toLocalDateTime(dueAt, settings.timeZone);
  return joinDetails(formatDate(date, settings), formatTime(time, settings));
}

/** "Due tomorrow at 5:00 PM", "Overdue: was due 3 days ago" or "Done today at 9:41 AM". */
export function describeStatus(
  assignment: Assignment,
  nowMs: number,
  settings: TimeSettings,
): string {
  if (assignment.completedAt !== null) {
    const { date, time } = toLocalDateTime(assignment.completedAt, settings.timeZone);
    const day =
      getAdjacentDayName(date, settings)?.toLowerCase() ?? `on ${formatShortDate(date, settings)}`;
    return `Done ${day} at ${formatTime(time, settings)}`;
  }
  if (assignment.dueAt === null) {
    return "Needs a date";
  }
  const dueTime = describeDueTime(assignment.dueAt, settings);
  return isOverdue(assignment, nowMs) ? `Overdue: was due ${dueTime}` : `Due ${dueTime}`;
}

function describeDueTime(dueAt: string, settings: TimeSettings): string {
  const { date, time } = toLocalDateTime(dueAt, settings.timeZone);
  const dayName = getAdjacentDayName(date, settings);
  if (dayName) {
    return `${dayName.toLowerCase()} at ${formatTime(time, settings)}`;
  }
  const daysAhead = countDaysBetween(settings.today, date);
  return daysAhead > 0 ? `in ${daysAhead} days` : `${-daysAhead} days ago`;
}
