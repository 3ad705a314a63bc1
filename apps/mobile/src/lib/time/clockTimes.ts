import { dayjs } from "./dayjs";
import type { ClockTime } from "./types";
import { MINUTE_MS, MINUTES_PER_HOUR } from "./units";

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Wraps at midnight: minute 1440 is "00:00". */
export function toClockTime(minuteOfDay: number): ClockTime {
  return dayjs.utc(minuteOfDay * MINUTE_MS).format("HH:mm");
}
