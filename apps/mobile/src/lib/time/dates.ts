import { dayjs } from "./dayjs";
import type { LocalDate } from "./types";
import { DAY_MS, DAYS_PER_WEEK } from "./units";

const DATE_FORMAT = "YYYY-MM-DD";

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, "month").format(DATE_FORMAT);
}

/** Returns a negative number when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Counts whole months. Returns a negative number when `end` is before `start`. */
export function countMonthsBetween(start: LocalDate, end: LocalDate): number {
  return dayjs.utc(end).diff(dayjs.utc(start), "month");
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const daysIntoWeek = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -daysIntoWeek);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return dayjs.utc(date).startOf("month").format(DATE_FORMAT);
}

export function listDates(start: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

/** Returns the seven ISO weekdays in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );
}
