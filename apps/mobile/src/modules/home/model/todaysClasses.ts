import type { ClassSession } from "@/api/generated";
import {
  addDays,
  DAYS_PER_WEEK,
  formatDate,
  getAdjacentDayName,
  type LocalDate,
  formatTime,
  type LocalDateTime,
  MINUTES_PER_HOUR,
  type TimeSettings,
  toMinuteOfDay,
} from "@/lib/time";
import {
  expandSessionOccurrences,
  type SessionOccurrence,
} from "@/modules/courses/model/sessionOccurrences";

export interface TodaysClass extends SessionOccurrence {
  /** Zero or negative once the class has started. */
  minutesUntilStart: number;
  hasEnded: boolean;
}

/** Lists the classes in progress or ahead in time order, followed by those that have ended. */
export function listTodaysClasses(
  sessions: readonly ClassSession[],
  now: LocalDateTime,
): TodaysClass[] {
  const classes = expandSessionOccurrences(sessions, now.date, now.date).map(
    ({ session, date }) => ({
      session,
      date,
      minutesUntilStart: toMinuteOfDay(session.startTime) - toMinuteOfDay(now.time),
      hasEnded: session.endTime <= now.time,
    }),
  );
  return [
    ...classes.filter(({ hasEnded }) => !hasEnded),
    ...classes.filter(({ hasEnded }) => hasEnded),
  ];
}

/** Finds the first class in the week that follows `date`. */
export function findNextClassAfter(
  sessions: readonly ClassSession[],
  date: LocalDate,
): SessionOccurrence | undefined {
  return expandSessionOccurrences(sessions, addDays(date, 1), addDays(date, DAYS_PER_WEEK))[0];
}

export function formatNextClassStatus({ date }: SessionOccurrence, settings: TimeSettings): string {
  return `Next: ${getAdjacentDayName(date, settings) ?? formatDate(date, settings)}`;
}

export function formatClassStatus(
  { session, minutesUntilStart, hasEnded }: TodaysClass,
  settings: TimeSettings,
): string {
  if (hasEnded) {
    return "Finished";
  }
  if (minutesUntilStart <= 0) {
    return "Happening now";
  }
  return minutesUntilStart < MINUTES_PER_HOUR
    ? `Starts in ${minutesUntilStart} min`
    : formatTime(session.startTime, settings);
}
