import { z } from "zod";

import type { CalendarEvent } from "@/api/generated";
import { zCalendarEventCreate } from "@/api/generated/zod.gen";
import { createTextRule } from "@/lib/fieldRules";
import {
  addDays,
  type ClockTime,
  countDaysBetween,
  type LocalDate,
  type LocalDateTime,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toClockTime,
  toIsoInstant,
  toLocalDateTime,
  toMinuteOfDay,
} from "@/lib/time";
import { findRepeatError, listWeeklyDates } from "@/modules/assignments/model/weeklyRepeats";

const DEFAULT_START_TIME = "09:00";
const LAST_HOUR = 23;

export type EventInput = Pick<CalendarEvent, "title" | "courseId" | "startAt" | "endAt" | "note">;

interface EventTimes {
  startDate: LocalDate;
  startTime: ClockTime;
  endDate: LocalDate;
  endTime: ClockTime;
}

export interface EventFormValues extends EventTimes {
  title: string;
  courseId: string | null;
  note: string;
  repeatUntil: LocalDate | null;
}

const apiFields = zCalendarEventCreate.required().shape;

const valuesSchema = z.object({
  title: createTextRule(apiFields.title, "Enter a title."),
  courseId: z.string().nullable(),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
  note: createTextRule(apiFields.note),
  repeatUntil: z.string().nullable(),
});

/** The schema's output is one event, or one for each week of a repeat. */
export function createEventSchema(timeZone: string): z.ZodType<EventInput[]> {
  return valuesSchema
    .superRefine((values, context) => {
      const { startAt, endAt } = resolveEventTimes(values, timeZone);
      if (endAt <= startAt) {
        const path = [values.endDate < values.startDate ? "endDate" : "endTime"];
        context.addIssue({ code: "custom", path, message: "Must be after the start." });
      }
      const repeatError = findRepeatError(values.startDate, values.repeatUntil);
      if (repeatError) {
        context.addIssue({ code: "custom", path: ["repeatUntil"], message: repeatError });
      }
    })
    .transform(({ title, courseId, note, repeatUntil, ...times }) =>
      listWeeklyDates(times.startDate, repeatUntil).map((date) => {
        const weekTimes = moveEventStart(times, { date, time: times.startTime });
        return { title, courseId, note, ...resolveEventTimes(weekTimes, timeZone) };
      }),
    );
}

export function toEventFormValues(event: EventInput, timeZone: string): EventFormValues {
  const start = toLocalDateTime(event.startAt, timeZone);
  const end = toLocalDateTime(event.endAt, timeZone);
  return {
    title: event.title,
    courseId: event.courseId,
    startDate: start.date,
    startTime: start.time,
    endDate: end.date,
    endTime: end.time,
    note: event.note ?? "",
    repeatUntil: null,
  };
}

export function createEventFormValues(start: LocalDateTime): EventFormValues {
  return {
    ...buildTimes(start, MINUTES_PER_HOUR),
    title: "",
    courseId: null,
    note: "",
    repeatUntil: null,
  };
}

/** Returns the next full hour when `date` is today, and 09:00 on any other day. */
export function getDefaultStartTime(date: LocalDate, now: LocalDateTime): ClockTime {
  if (date !== now.date) {
    return DEFAULT_START_TIME;
  }
  const nextHour = Math.floor(toMinuteOfDay(now.time) / MINUTES_PER_HOUR) + 1;
  return toClockTime(Math.min(nextHour, LAST_HOUR) * MINUTES_PER_HOUR);
}

/** Returns the instants that the wall-clock `times` name in `timeZone`. */
export function resolveEventTimes(
  times: EventTimes,
  timeZone: string,
): Pick<CalendarEvent, "startAt" | "endAt"> {
  return {
    startAt: toIsoInstant(times.startDate, times.startTime, timeZone),
    endAt: toIsoInstant(times.endDate, times.endTime, timeZone),
  };
}

/** Moves the event to `start` and keeps its wall-clock duration. */
export function moveEventStart(times: EventTimes, start: LocalDateTime): EventTimes {
  const durationMinutes = getDurationMinutes(times);
  // An end before the start means that the student chose the end first, so it stays.
  return durationMinutes > 0
    ? buildTimes(start, durationMinutes)
    : { ...times, startDate: start.date, startTime: start.time };
}

function buildTimes(start: LocalDateTime, durationMinutes: number): EventTimes {
  const endMinute = toMinuteOfDay(start.time) + durationMinutes;
  return {
    startDate: start.date,
    startTime: start.time,
    endDate: addDays(start.date, Math.floor(endMinute / MINUTES_PER_DAY)),
    endTime: toClockTime(endMinute),
  };
}

function getDurationMinutes({ startDate, startTime, endDate, endTime }: EventTimes): number {
  const dayCount = countDaysBetween(startDate, endDate);
  return dayCount * MINUTES_PER_DAY + toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
}
