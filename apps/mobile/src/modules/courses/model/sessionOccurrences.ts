import type { ClassSession } from "@/api/generated";
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  type LocalDate,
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

/** Lists the occurrences from `firstDate` to `lastDate` inclusive, by date and start time. */
export function expandSessionOccurrences<Session extends SessionRecurrence>(
  sessions: readonly Session[],
  firstDate: LocalDate,
  lastDate: LocalDate,
): SessionOccurrence<Session>[] {
  const sessionsInRange = sessions
    .filter((session) => session.startDate <= lastDate && session.endDate >= firstDate)
    .sort((a, b) => toMinuteOfDay(a.startTime) - toMinuteOfDay(b.startTime));

  return listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1).flatMap((date) =>
    sessionsInRange
      .filter((session) => hasOccurrenceOn(session, date))
      .map((session) => ({ session, date })),
  );
}

function hasOccurrenceOn(session: SessionRecurrence, date: LocalDate): boolean {
  return matchesRecurrence(session, date) && !session.skippedDates.includes(date);
}

/** Omits the skipped dates that an edit of the weekdays or the date range has made irrelevant. */
export function listSkippedOccurrenceDates(session: SessionRecurrence): LocalDate[] {
  return session.skippedDates.filter((date) => matchesRecurrence(session, date)).sort();
}

function matchesRecurrence(session: SessionRecurrence, date: LocalDate): boolean {
  return (
    date >= session.startDate &&
    date <= session.endDate &&
    session.weekdays.includes(getWeekday(date)) &&
    getWeekIndex(session, date) % session.intervalWeeks === 0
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
