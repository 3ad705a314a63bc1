import type { Assignment } from "@/api/generated";
import { joinDetails } from "@/lib/text";
import { formatRelativeDate, formatTime, type TimeSettings, toLocalDateTime } from "@/lib/time";

import { ASSIGNMENT_KIND_LABELS, formatWeight } from "./labels";

interface RowLabels {
  /** "Quiz · 5%". */
  details: string;
  /** "Tomorrow", or "No date". */
  dueDay: string;
  /** The due time, or the award of a done assignment. */
  footnote: string | undefined;
}

export function getRowLabels(assignment: Assignment, settings: TimeSettings): RowLabels {
  const { kind, weightPct, dueAt, status, sunsetsAwarded } = assignment;
  const due = dueAt === null ? undefined : toLocalDateTime(dueAt, settings.timeZone);
  const hasAward = status === "done" && sunsetsAwarded > 0;

  return {
    details: joinDetails(
      ASSIGNMENT_KIND_LABELS[kind],
      weightPct !== null && formatWeight(weightPct),
    ),
    dueDay: due ? formatRelativeDate(due.date, settings) : "No date",
    footnote: hasAward ? `+${sunsetsAwarded} sunsets` : due && formatTime(due.time, settings),
  };
}
