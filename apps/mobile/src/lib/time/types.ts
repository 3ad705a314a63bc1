/** A calendar date without a zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A wall-clock time, as `HH:mm`. String order is chronological order. */
export type ClockTime = string;

/** A point in time: an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = string | number;

export interface LocalDateTime {
  date: LocalDate;
  time: ClockTime;
}

export interface TimeSettings {
  /** The profile's IANA time zone, which can differ from the device's. */
  timeZone: string;
  uses24HourClock: boolean;
  /** An ISO weekday: 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
  /** The current date in `timeZone`. */
  today: LocalDate;
}
