import { dayjs } from "./dayjs";
import type { ClockTime, Instant, LocalDate, LocalDateTime } from "./types";

// A zone conversion calls Intl and costs tens of microseconds. To place many rows on days,
// compare their epoch milliseconds with getDayStartMs instead of converting each row.

const dayStartCache = new Map<string, number>();

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const local = dayjs(instant).tz(timeZone);
  return { date: local.format("YYYY-MM-DD"), time: local.format("HH:mm") };
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).date;
}

export function toEpochMs(date: LocalDate, time: ClockTime, timeZone: string): number {
  return dayjs.tz(`${date} ${time}`, timeZone).valueOf();
}

export function toIsoInstant(date: LocalDate, time: ClockTime, timeZone: string): string {
  return new Date(toEpochMs(date, time, timeZone)).toISOString();
}

export function getDayStartMs(date: LocalDate, timeZone: string): number {
  const cacheKey = `${date} ${timeZone}`;
  const startMs = dayStartCache.get(cacheKey) ?? toEpochMs(date, "00:00", timeZone);
  dayStartCache.set(cacheKey, startMs);
  return startMs;
}

/** An older phone lacks recently added zones, and throws on each conversion to them. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    toLocalDate(0, timeZone);
    return true;
  } catch {
    return false;
  }
}
