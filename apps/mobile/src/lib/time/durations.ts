import { formatCount } from "../text";

const HOURS_PER_DAY = 24;

/** "3 days" for a whole number of days, otherwise "6 hours". */
export function formatHourCount(hourCount: number): string {
  return hourCount > 0 && hourCount % HOURS_PER_DAY === 0
    ? formatCount(hourCount / HOURS_PER_DAY, "day")
    : formatCount(hourCount, "hour");
}
