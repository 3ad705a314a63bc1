import { addDays, listDates } from "./dates";
import type { LocalDate } from "./types";
import { getDayStartMs } from "./zones";

/** One local day. `endMs` is exclusive, and a DST change makes the day 23 or 25 hours long. */
export interface DayRange {
  date: LocalDate;
  startMs: number;
  endMs: number;
}

export function listDayRanges(
  firstDate: LocalDate,
  dayCount: number,
  timeZone: string,
): DayRange[] {
  return listDates(firstDate, dayCount).map((date) => ({
    date,
    startMs: getDayStartMs(date, timeZone),
    endMs: getDayStartMs(addDays(date, 1), timeZone),
  }));
}
