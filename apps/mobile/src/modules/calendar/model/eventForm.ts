import { z } from "zod";

import type { CalendarEvent } from "@/api/generated";
import { zCalendarEventCreate } from "@/api/generated/zod.gen";
import { createTextRule } from "@/lib/fieldRules";
import {
  addDays,
  type ClockTime,
  countDaysBetween,
  HOUR_MS,
  type LocalDate,
  type LocalDateTime,
  toEpochMs,
  toIsoInstant,
  toLocalDateTime,
} from "@/lib/time";
import { findRepeatError, listWeeklyDates } from "@/modules/assignments/model/weeklyRepeats";

export const DEFAULT_EVENT_TIME = "09:00";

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
      if (getDurationMs(values, timeZone) <= 0) {
        const path = [values.endDate < values.startDate ? "endDate" : "endTime"];
        context.addIssue({ code: "custom", path, message: "Must be after the start." });
      }
      const repeatError = findRepeatError(values.startDate, values.repeatUntil);
      if (repeatError) {
        context.addIssue({ code: "custom", path: ["repeatUntil"], message: repeatError });
      }
    })
    .transform(({ startDate, startTime, endDate, endTime, repeatUntil, ...fields }) =>
      listWeeklyDates(startDate, repeatUntil).map((date) => ({
        ...fields,
        startAt: toIsoInstant(date, startTime, timeZone),
        endAt: toIsoInstant(addDays(date, countDaysBetween(startDate, endDate)), endTime, timeZone),
      })),
    );
}

export function toEventFormValues(event: EventInput, timeZone: string): EventFormValues {
  const durationMs = Date.parse(event.endAt) - Date.parse(event.startAt);
  return {
    ...buildTimes(toLocalDateTime(event.startAt, timeZone), durationMs, timeZone),
    title: event.title,
    courseId: event.courseId,
    note: event.note ?? "",
    repeatUntil: null,
  };
}

export function createEventFormValues(start: LocalDateTime, timeZone: string): EventFormValues {
  return {
    ...buildTimes(start, HOUR_MS, timeZone),
    title: "",
    courseId: null,
    note: "",
    repeatUntil: null,
  };
}

/** Moves the event to `start` and keeps its duration. */
export function moveEventStart(
  times: EventTimes,
  start: LocalDateTime,
  timeZone: string,
): EventTimes {
  const durationMs = getDurationMs(times, timeZone);
  // An end before the start means that the student chose the end first, so it stays.
  return durationMs > 0
    ? buildTimes(start, durationMs, timeZone)
    : { ...times, startDate: start.date, startTime: start.time };
}

function buildTimes(start: LocalDateTime, durationMs: number, timeZone: string): EventTimes {
  const end = toLocalDateTime(toEpochMs(start.date, start.time, timeZone) + durationMs, timeZone);
  return { startDate: start.date, startTime: start.time, endDate: end.date, endTime: end.time };
}

function getDurationMs(
  { startDate, startTime, endDate, endTime }: EventTimes,
  timeZone: string,
): number {
  return toEpochMs(endDate, endTime, timeZone) - toEpochMs(startDate, startTime, timeZone);
}
