import type { Assignment, CalendarEvent, ClassSession } from "@/api/generated";
import { groupBy } from "@/lib/groupBy";
import {
  addDays,
  DAY_MS,
  type DayRange,
  listDayRanges,
  type LocalDate,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toLocalDateTime,
  toMinuteOfDay,
} from "@/lib/time";
import { groupByDueDay } from "@/modules/assignments/model/dueDays";
import {
  expandSessionOccurrences,
  type SessionOccurrence,
} from "@/modules/courses/model/sessionOccurrences";

/** A class occurrence, or the part of an event that falls on one day. Minutes are wall-clock. */
export type TimedItem = {
  id: string;
  courseId: string | null;
  date: LocalDate;
  startMinute: number;
  endMinute: number;
} & ({ type: "session"; session: ClassSession } | { type: "event"; event: CalendarEvent });

export interface CalendarDay {
  date: LocalDate;
  /** Open exams first, then other open work, then finished work. */
  assignments: Assignment[];
  /** Ordered by start. */
  timedItems: TimedItem[];
}

interface CalendarRows {
  sessions: readonly ClassSession[];
  assignments: readonly Assignment[];
  events: readonly CalendarEvent[];
}

export function buildCalendarDays(
  { sessions, assignments, events }: CalendarRows,
  firstDate: LocalDate,
  dayCount: number,
  timeZone: string,
): CalendarDay[] {
  const days = listDayRanges(firstDate, dayCount, timeZone);
  const timedItems = [
    ...expandSessionOccurrences(sessions, firstDate, addDays(firstDate, dayCount - 1)).map(
      toSessionItem,
    ),
    ...events.flatMap((event) => splitEventByDay(event, days, timeZone)),
  ].sort((a, b) => a.startMinute - b.startMinute);
  const timedItemsByDate = groupBy(timedItems, (item) => item.date);

  return groupByDueDay(assignments, days).map((day) => ({
    date: day.date,
    assignments: day.assignments.sort((a, b) => getDisplayRank(a) - getDisplayRank(b)),
    timedItems: timedItemsByDate.get(day.date) ?? [],
  }));
}

export function isAllDay({ startMinute, endMinute }: TimedItem): boolean {
  return endMinute - startMinute === MINUTES_PER_DAY;
}

function toSessionItem({ session, date }: SessionOccurrence): TimedItem {
  return {
    type: "session",
    session,
    id: session.id,
    courseId: session.courseId,
    date,
    startMinute: toMinuteOfDay(session.startTime),
    endMinute: toMinuteOfDay(session.endTime),
  };
}

function splitEventByDay(event: CalendarEvent, days: DayRange[], timeZone: string): TimedItem[] {
  const startMs = Date.parse(event.startAt);
  const endMs = Date.parse(event.endAt);

  return days
    .filter((day) => startMs < day.endMs && endMs > day.startMs)
    .map((day) => ({
      type: "event",
      event,
      id: event.id,
      courseId: event.courseId,
      date: day.date,
      startMinute: clampToDayMinute(startMs, day, timeZone),
      endMinute: clampToDayMinute(endMs, day, timeZone),
    }));
}

function clampToDayMinute(epochMs: number, day: DayRange, timeZone: string): number {
  if (epochMs <= day.startMs) {
    return 0;
  }
  if (epochMs >= day.endMs) {
    return MINUTES_PER_DAY;
  }
  // Elapsed time differs from wall-clock time only on the day of a DST change.
  const hasDstChange = day.endMs - day.startMs !== DAY_MS;
  return hasDstChange
    ? toLocalMinute(epochMs, timeZone)
    : Math.floor((epochMs - day.startMs) / MINUTE_MS);
}

export function toLocalMinute(epochMs: number, timeZone: string): number {
  return toMinuteOfDay(toLocalDateTime(epochMs, timeZone).time);
}

function getDisplayRank({ kind, status }: Assignment): number {
  if (status === "done") {
    return 2;
  }
  return kind === "exam" ? 0 : 1;
}
