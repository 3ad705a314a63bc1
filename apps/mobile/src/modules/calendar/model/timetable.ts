import { type ClockTime, MINUTES_PER_DAY, MINUTES_PER_HOUR, toClockTime } from "@/lib/time";

import type { CalendarDay } from "./calendarDays";

export const HOUR_HEIGHT = 58;
export const HOUR_LABEL_WIDTH = 44;

const SLOT_MINUTES = 30;
const DEFAULT_FIRST_MINUTE = 9 * MINUTES_PER_HOUR;

export function toTimetableOffset(minute: number): number {
  return (minute / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}

/** Returns the start of the half hour at the vertical `offset` of a day's column. */
export function getSlotTime(offset: number): ClockTime {
  const minute = Math.min((offset / HOUR_HEIGHT) * MINUTES_PER_HOUR, MINUTES_PER_DAY - 1);
  return toClockTime(Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES);
}

/** Returns the scroll offset of the hour before the earliest class of `days`. */
export function getInitialScrollOffset(days: readonly CalendarDay[]): number {
  const startMinutes = days
    .flatMap((day) => day.timedItems)
    .filter((item) => item.type === "session")
    .map((item) => item.startMinute);
  const firstMinute = startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_FIRST_MINUTE;
  return Math.max(0, Math.ceil(firstMinute / MINUTES_PER_HOUR) - 1) * HOUR_HEIGHT;
}
