import type {
  Assignment,
  AssignmentKind,
  CalendarEvent,
  ClassSession,
  Course,
} from "@/api/generated";
import {
  addDays,
  DAYS_PER_WEEK,
  formatDateAs,
  formatInstant,
  formatLongDate,
  formatShortDate,
  formatTimeRange,
  type LocalDate,
  type TimeSettings,
  toClockTime,
  toLocalDateTime,
} from "@/lib/time";
import { getCourseLabel, SESSION_KIND_LABELS } from "@/modules/courses/model/labels";

import { isAllDay, type TimedItem } from "./calendarDays";
import type { CalendarMode } from "./periods";

const MAX_MARKER_LENGTH = 7;
const NUMBER_PATTERN = /^#?\d{1,2}$/;
const ROOM_PREFIX_PATTERN = /^room\s+/i;
const SUBTITLE_PATTERN = /\s*(?:[:(]|\s[-–—]\s).*/;

const SHORT_KIND_LABELS: Record<AssignmentKind, string> = {
  homework: "HW",
  quiz: "Quiz",
  exam: "Exam",
  project: "Proj",
  other: "Task",
};

/** The text of a block in the week's grid. */
export interface BlockLabel {
  title: string;
  location?: string;
}

export function getBlockLabel(item: TimedItem, course: Course | undefined): BlockLabel {
  if (item.type === "event") {
    return { title: item.event.title };
  }
  const location = item.session.location?.replace(ROOM_PREFIX_PATTERN, "");
  return { title: course ? getCourseLabel(course) : "", location };
}

/** "Biology lecture". */
export function formatSessionTitle(session: ClassSession, course: Course | undefined): string {
  const kindLabel = SESSION_KIND_LABELS[session.kind];
  return course ? `${course.name} ${kindLabel.toLowerCase()}` : kindLabel;
}

export function formatItemTitle(item: TimedItem, course: Course | undefined): string {
  return item.type === "session" ? formatSessionTitle(item.session, course) : item.event.title;
}

/** "10:00 – 11:15 AM" or "All day". */
export function formatItemTimes(item: TimedItem, settings: TimeSettings): string {
  return isAllDay(item)
    ? "All day"
    : formatTimeRange(toClockTime(item.startMinute), toClockTime(item.endMinute), settings);
}

/** Returns a class's location or an event's note. */
export function getItemDetail(item: TimedItem): string | null {
  return item.type === "session" ? item.session.location : item.event.note;
}

/** "Biology lecture, Monday, 10:00 – 11:15 AM", for screen readers. */
export function describeTimedItem(
  item: TimedItem,
  course: Course | undefined,
  settings: TimeSettings,
): string {
  const times = formatItemTimes(item, settings);
  return `${formatItemTitle(item, course)}, ${formatDateAs(item.date, "dddd")}, ${times}`;
}

/** "Monday, February 8, 2 due", for screen readers. */
export function describeDueDay(date: LocalDate, dueCount: number, settings: TimeSettings): string {
  return `${formatLongDate(date, settings)}, ${dueCount === 0 ? "nothing" : dueCount} due`;
}

/** Fits a title into a day's column: "Problem set 4" is "Set 4", and "Homework 3" is "HW 3". */
export function abbreviateTitle({ title, kind }: Pick<Assignment, "title" | "kind">): string {
  const words = title.replace(SUBTITLE_PATTERN, "").split(" ");
  const suffix = NUMBER_PATTERN.test(words.at(-1) ?? "") ? ` ${words.pop()}` : "";
  const lastWord = words.at(-1) ?? "";
  const label = `${lastWord.charAt(0).toUpperCase()}${lastWord.slice(1)}${suffix}`;
  return lastWord.length > 1 && label.length <= MAX_MARKER_LENGTH
    ? label
    : `${SHORT_KIND_LABELS[kind]}${suffix}`;
}

export function formatWeekdayInitial(date: LocalDate): string {
  return formatDateAs(date, "dd").charAt(0);
}

/** "Feb 8 – Feb 14" or "February 2027". */
export function formatPeriod(mode: CalendarMode, start: LocalDate, settings: TimeSettings): string {
  return mode === "week"
    ? `${formatDateAs(start, "MMM D")} – ${formatShortDate(addDays(start, DAYS_PER_WEEK - 1), settings)}`
    : formatDateAs(start, "MMMM YYYY");
}

/** Returns the day and the times, or the start and the end when the event spans days. */
export function formatEventTimes(
  event: CalendarEvent,
  settings: TimeSettings,
): { title: string; subtitle: string } {
  const start = toLocalDateTime(event.startAt, settings.timeZone);
  const end = toLocalDateTime(event.endAt, settings.timeZone);
  return start.date === end.date
    ? {
        title: formatLongDate(start.date, settings),
        subtitle: formatTimeRange(start.time, end.time, settings),
      }
    : {
        title: formatInstant(event.startAt, settings),
        subtitle: `Until ${formatInstant(event.endAt, settings)}`,
      };
}
