import type { ClassSession, ClassSessionKind, Course } from "@/api/generated";
import type { IconName } from "@/components/Icon";
import { joinDetails } from "@/lib/text";
import { formatShortDate, formatTimeRange, formatWeekdays, type TimeSettings } from "@/lib/time";

const INITIALS_LENGTH = 2;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]\p{M}*/gu;

export const SESSION_KIND_LABELS: Record<ClassSessionKind, string> = {
  lecture: "Lecture",
  lab: "Lab",
  discussion: "Discussion",
  office_hours: "Office hours",
};

export const SESSION_KIND_ICONS: Record<ClassSessionKind, IconName> = {
  lecture: "school",
  lab: "flask",
  discussion: "chatbubbles",
  office_hours: "people",
};

/** Returns the shortest text that identifies the course. */
export function getCourseLabel(course: Pick<Course, "code" | "name">): string {
  return course.code || course.name;
}

/** "Bi" for "Biology". Empty for a name without a letter or digit. */
export function getCourseInitials(name: string): string {
  return (name.match(LETTER_OR_DIGIT_PATTERN) ?? []).slice(0, INITIALS_LENGTH).join("");
}

/** "Tue, Thu · 11:30 AM – 12:45 PM". */
export function formatSessionTimes(
  session: Pick<ClassSession, "weekdays" | "startTime" | "endTime">,
  settings: TimeSettings,
): string {
  return joinDetails(
    formatWeekdays(session.weekdays),
    formatTimeRange(session.startTime, session.endTime, settings),
  );
}

export function formatInterval(intervalWeeks: number): string {
  return intervalWeeks === 1 ? "Every week" : "Every other week";
}

/** "Jan 11 – May 7", "From Jan 11" or "Until May 7". Empty when both dates are missing. */
export function formatDateRange(
  { startDate, endDate }: Pick<Course, "startDate" | "endDate">,
  settings: TimeSettings,
): string {
  const start = startDate && formatShortDate(startDate, settings);
  const end = endDate && formatShortDate(endDate, settings);
  if (start) {
    return end ? `${start} – ${end}` : `From ${start}`;
  }
  return end ? `Until ${end}` : "";
}
