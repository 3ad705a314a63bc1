import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  type LocalDate,
  type TimeSettings,
} from "@/lib/time";

/** How many weeks or months the calendar reaches in each direction. */
export const MAX_PERIOD_OFFSET = 260;

export type CalendarMode = "week" | "month";

type PeriodSettings = Pick<TimeSettings, "today" | "firstWeekday">;

export interface MonthGrid {
  firstDate: LocalDate;
  weekCount: number;
}

/** Returns how many weeks or months `date` is after the current one. */
export function getPeriodOffset(
  mode: CalendarMode,
  date: LocalDate,
  { today, firstWeekday }: PeriodSettings,
): number {
  return mode === "week"
    ? countDaysBetween(getWeekStart(today, firstWeekday), getWeekStart(date, firstWeekday)) /
        DAYS_PER_WEEK
    : countMonthsBetween(getMonthStart(today), getMonthStart(date));
}

/** Returns the first day of the week or month that is `offset` periods after the current one. */
export function getPeriodStart(
  mode: CalendarMode,
  offset: number,
  { today, firstWeekday }: PeriodSettings,
): LocalDate {
  return mode === "week"
    ? addDays(getWeekStart(today, firstWeekday), offset * DAYS_PER_WEEK)
    : addMonths(getMonthStart(today), offset);
}

/** Returns `date`, or the start of the first or last period when `date` lies beyond it. */
export function clampToPeriodRange(
  mode: CalendarMode,
  date: LocalDate,
  settings: PeriodSettings,
): LocalDate {
  const offset = getPeriodOffset(mode, date, settings);
  return Math.abs(offset) <= MAX_PERIOD_OFFSET
    ? date
    : getPeriodStart(mode, Math.sign(offset) * MAX_PERIOD_OFFSET, settings);
}

/** Returns the whole weeks that cover the month. */
export function getMonthGrid(monthStart: LocalDate, firstWeekday: number): MonthGrid {
  const firstDate = getWeekStart(monthStart, firstWeekday);
  const dayCount = countDaysBetween(firstDate, addMonths(monthStart, 1));
  return { firstDate, weekCount: Math.ceil(dayCount / DAYS_PER_WEEK) };
}
