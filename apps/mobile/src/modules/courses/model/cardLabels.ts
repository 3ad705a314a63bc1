import { joinDetails } from "@/lib/text";
import {
  formatRelativeDate,
  formatShortTime,
  formatWeekdays,
  type TimeSettings,
  toLocalDate,
} from "@/lib/time";

import type { CourseProgress, CourseSummary } from "./courseSummary";

interface CardLabels {
  /** "BIO 101 · Mon, Wed 10:00". */
  details: string;
  open: string;
  overdue: string | undefined;
  /** "Next:" before the next assignment's title, or the reason why there is none. */
  status: string;
  nextDueDay: string | undefined;
  /** The whole card, for screen readers. */
  spoken: string;
}

export function getCardLabels(summary: CourseSummary, settings: TimeSettings): CardLabels {
  const { course, mainSession, nextAssignment, openCount, overdueCount } = summary;
  const schedule =
    mainSession &&
    `${formatWeekdays(mainSession.weekdays)} ${formatShortTime(mainSession.startTime, settings)}`;
  const details = joinDetails(course.code, schedule);
  const open = `${openCount} open`;
  const overdue = overdueCount > 0 ? `${overdueCount} overdue` : undefined;
  const status = describeProgress(summary);
  const nextDueDay = nextAssignment?.dueAt
    ? formatRelativeDate(toLocalDate(nextAssignment.dueAt, settings.timeZone), settings)
    : undefined;
  const footer = nextAssignment ? `${status} ${nextAssignment.title}, ${nextDueDay}` : status;
  const spoken = [course.name, details, open, overdue, footer].filter(Boolean).join(", ");

  return { details, open, overdue, status, nextDueDay, spoken };
}

function describeProgress({ nextAssignment, totalCount, openCount }: CourseProgress): string {
  if (nextAssignment) {
    return "Next:";
  }
  if (totalCount === 0) {
    return "No assignments yet";
  }
  return openCount === 0 ? "Everything is done" : "No deadline ahead";
}
