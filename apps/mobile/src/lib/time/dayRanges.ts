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

/** Returns undefined when `epochMs` is outside the consecutive `days`. */
export function findDayContaining<Day extends DayRange>(
  days: readonly Day[],
  epochMs: number,
): Day | undefined {
  const isBeforeLastEnd = epochMs < (days.at(-1)?.endMs ?? -Infinity);
  const day = isBeforeLastEnd ? days.find(({ endMs }) => epochMs < endMs) : undefined;
  return day && day.startMs <= epochMs ? day : undefined;
}
