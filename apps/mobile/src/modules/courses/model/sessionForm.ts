import { z } from "zod";

import type { ClassSession, Course } from "@/api/generated";
import { zClassSessionCreate } from "@/api/generated/zod.gen";
import { createApiRule, createTextRule } from "@/lib/fieldRules";
import {
  addDays,
  type ClockTime,
  DAYS_PER_WEEK,
  getWeekStart,
  type LocalDate,
  MINUTES_PER_DAY,
  toClockTime,
  toMinuteOfDay,
} from "@/lib/time";

import { DATE_ORDER_MESSAGE } from "./courseForm";

export type SessionDates = Pick<ClassSession, "startDate" | "endDate">;
type SessionTimes = Pick<ClassSession, "startTime" | "endTime">;

export type SessionInput = SessionDates &
  SessionTimes &
  Pick<ClassSession, "kind" | "weekdays" | "location" | "intervalWeeks">;

export interface SessionFormValues extends SessionInput {
  location: string;
}

const ISO_MONDAY = 1;
const DEFAULT_TERM_DAY_COUNT = 16 * DAYS_PER_WEEK;
const DEFAULT_TIMES: SessionTimes = { startTime: "09:00", endTime: "10:00" };

const apiFields = zClassSessionCreate.required().shape;

export const sessionSchema: z.ZodType<SessionInput> = z
  .object({
    kind: createApiRule(apiFields.kind),
    weekdays: createApiRule(apiFields.weekdays, "Choose at least one day."),
    startTime: createApiRule(apiFields.startTime),
    endTime: createApiRule(apiFields.endTime),
    location: createTextRule(apiFields.location),
    startDate: createApiRule(apiFields.startDate),
    endDate: createApiRule(apiFields.endDate),
    intervalWeeks: createApiRule(apiFields.intervalWeeks),
  })
  .refine(({ startTime, endTime }) => endTime > startTime, {
    path: ["endTime"],
    error: "The class must end after it starts.",
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ["endDate"],
    error: DATE_ORDER_MESSAGE,
  });

export function toSessionFormValues(
  session: SessionDates & Partial<SessionInput>,
): SessionFormValues {
  return {
    kind: session.kind ?? "lecture",
    weekdays: session.weekdays ?? [],
    startTime: session.startTime ?? DEFAULT_TIMES.startTime,
    endTime: session.endTime ?? DEFAULT_TIMES.endTime,
    location: session.location ?? "",
    startDate: session.startDate,
    endDate: session.endDate,
    intervalWeeks: session.intervalWeeks ?? 1,
  };
}

/** Returns the course's dates. Missing ones describe 16 weeks from this week's Monday. */
export function getDefaultSessionDates(
  course: Pick<Course, "startDate" | "endDate">,
  today: LocalDate,
): SessionDates {
  const startDate = course.startDate ?? getWeekStart(today, ISO_MONDAY);
  const endDate = course.endDate ?? addDays(startDate, DEFAULT_TERM_DAY_COUNT);
  // A course that has only an end date may have ended before this week.
  return startDate <= endDate
    ? { startDate, endDate }
    : { startDate: addDays(endDate, -DEFAULT_TERM_DAY_COUNT), endDate };
}

/** Moves a session to `startTime`. It keeps its duration, but ends by 23:59. */
export function shiftSessionTimes(times: SessionTimes, startTime: ClockTime): SessionTimes {
  const durationMinutes = toMinuteOfDay(times.endTime) - toMinuteOfDay(times.startTime);
  if (durationMinutes <= 0) {
    return { startTime, endTime: times.endTime };
  }
  const endMinute = Math.min(toMinuteOfDay(startTime) + durationMinutes, MINUTES_PER_DAY - 1);
  return { startTime, endTime: toClockTime(endMinute) };
}
