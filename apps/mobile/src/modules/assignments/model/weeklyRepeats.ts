import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from "@/lib/time";

const MAX_REPEAT_DAY_COUNT = 366;
// Three or more digits are more likely a course number or a year than an index.
const TRAILING_INDEX_PATTERN = /(?<!\d)\d{1,2}$/;

/** Lists `firstDate` and the same weekday of each later week, up to `untilDate` inclusive. */
export function listWeeklyDates(firstDate: LocalDate, untilDate: LocalDate | null): LocalDate[] {
  const dayCount = countDaysBetween(firstDate, untilDate ?? firstDate);
  const length = Math.floor(dayCount / DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index * DAYS_PER_WEEK));
}

/** Returns the student's message when `untilDate` is invalid for a series from `firstDate`. */
export function findRepeatError(
  firstDate: LocalDate,
  untilDate: LocalDate | null,
): string | undefined {
  if (untilDate === null) {
    return undefined;
  }
  const dayCount = countDaysBetween(firstDate, untilDate);
  if (dayCount < DAYS_PER_WEEK) {
    return "Choose a day at least a week after the first one.";
  }
  return dayCount > MAX_REPEAT_DAY_COUNT ? "You can repeat for up to a year." : undefined;
}

/** Numbers a title for a zero-based `index`: "Quiz" starts at "Quiz 1", and "Quiz 4" at itself. */
export function numberTitle(title: string, index: number): string {
  return TRAILING_INDEX_PATTERN.test(title)
    ? title.replace(TRAILING_INDEX_PATTERN, (digits) =>
        String(Number(digits) + index).padStart(digits.length, "0"),
      )
    : `${title} ${index + 1}`;
}
