import type { ClassSession } from "@/api/generated";
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  type LocalDate,
  type LocalDateTime,
  toMinuteOfDay,
} from "@/lib/time";

export type SessionRecurrence = Pick<
  ClassSession,
  "weekdays" | "startTime" | "startDate" | "endDate" | "intervalWeeks" | "skippedDates"
>;

export interface SessionOccurrence<Session = ClassSession> {
  session: Session;
  date: LocalDate;
}

const LOOKAHEAD_DAY_COUNT = 4 * DAYS_PER_WEEK;

/** Lists the occurrences from `firstDate` to `lastDate` inclusive, by date and start time. */
export function expandSessionOccurrences<Session extends SessionRecurrence>(
  sessions: readonly Session[],
  firstDate: LocalDate,
  lastDate: LocalDate,
): SessionOccurrence<Session>[] {
  const sessionsInRange = sessions
    .filter((session) => session.startDate <= lastDate && session.endDate >= firstDate)
    .sort((a, b) => toMinuteOfDay(a.startTime) - toMinuteOfDay(b.startTime));

  return listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1).flatMap((date) => {
    const weekday = getWeekday(date);
    return sessionsInRange
      .filter(
        (session) =>
          matchesRecurrence(session, date, weekday) && !session.skippedDates.includes(date),
      )
      .map((session) => ({ session, date }));
  });
}

/** Returns the occurrence that is in progress at `now`, or the next within four weeks. */
export function findNextOccurrence(
  sessions: readonly ClassSession[],
  now: LocalDateTime,
): SessionOccurrence | undefined {
  return expandSessionOccurrences(sessions, now.date, addDays(now.date, LOOKAHEAD_DAY_COUNT)).find(
    ({ session, date }) => date > now.date || session.endTime > now.time,
  );
}

/** Ordered by date. Omits skipped dates that an edit has moved outside the recurrence. */
export function listSkippedOccurrences(sessions: readonly ClassSession[]): SessionOccurrence[] {
  return sessions
    .flatMap((session) => session.skippedDates.map((date) => ({ session, date })))
    .filter(({ session, date }) => matchesRecurrence(session, date, getWeekday(date)))
    .sort((a, b) => countDaysBetween(b.date, a.date));
}

function matchesRecurrence(session: SessionRecurrence, date: LocalDate, weekday: number): boolean {
  return (
    session.weekdays.includes(weekday) &&
    date >= session.startDate &&
    date <= session.endDate &&
    (session.intervalWeeks === 1 || getWeekIndex(session, date) % session.intervalWeeks === 0)
  );
}

/** Counts Monday-to-Sunday weeks. Week 0 holds the session's first occurrence. */
function getWeekIndex({ startDate, weekdays }: SessionRecurrence, date: LocalDate): number {
  const startWeekday = getWeekday(startDate);
  const daysSinceMonday = countDaysBetween(startDate, date) + startWeekday - 1;
  const weeksSinceStart = Math.floor(daysSinceMonday / DAYS_PER_WEEK);
  const occursInStartWeek = weekdays.some((weekday) => weekday >= startWeekday);
  return occursInStartWeek ? weeksSinceStart : weeksSinceStart - 1;
}
