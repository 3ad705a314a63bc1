import { toMinuteOfDay } from "./clockTimes";
import { countDaysBetween } from "./dates";
import { dayjs } from "./dayjs";
import type { ClockTime, Instant, LocalDate, TimeSettings } from "./types";
import { DAYS_PER_WEEK, MINUTE_MS } from "./units";
import { toLocalDateTime } from "./zones";

type ClockSettings = Pick<TimeSettings, "uses24HourClock">;
type DateSettings = Pick<TimeSettings, "today">;

const NOON = "12:00";
const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Formats `date` with a dayjs `template`, such as "MMMM". */
export function formatDateAs(date: LocalDate, template: string): string {
  return dayjs.utc(date).format(template);
}

/** "Feb 11", with the year when it is not the current one. */
export function formatShortDate(date: LocalDate, { today }: DateSettings): string {
  return formatDateAs(date, isSameYear(date, today) ? "MMM D" : "MMM D, YYYY");
}

/** "Thu, Feb 11", with the year when it is not the current one. */
export function formatDate(date: LocalDate, settings: DateSettings): string {
  return `${formatDateAs(date, "ddd")}, ${formatShortDate(date, settings)}`;
}

/** "Thursday, February 11", with the year when it is not the current one. */
export function formatLongDate(date: LocalDate, { today }: DateSettings): string {
  return formatDateAs(date, isSameYear(date, today) ? "dddd, MMMM D" : "dddd, MMMM D, YYYY");
}

/** "Yesterday", "Today" or "Tomorrow"; undefined for any other date. */
export function getAdjacentDayName(date: LocalDate, { today }: DateSettings): string | undefined {
  return ADJACENT_DAY_NAMES[countDaysBetween(today, date)];
}

/** "Today" or an adjacent day's name, "Fri 12" within the coming week, otherwise "Feb 19". */
export function formatRelativeDate(date: LocalDate, settings: DateSettings): string {
  const daysAhead = countDaysBetween(settings.today, date);
  const isInComingWeek = daysAhead > 0 && daysAhead < DAYS_PER_WEEK;
  return (
    getAdjacentDayName(date, settings) ??
    (isInComingWeek ? formatDateAs(date, "ddd D") : formatShortDate(date, settings))
  );
}

/** "5:00 PM" or "17:00". */
export function formatTime(time: ClockTime, { uses24HourClock }: ClockSettings): string {
  return formatTimeAs(time, uses24HourClock ? "HH:mm" : "h:mm A");
}

/** "5:00" or "17:00", where the context makes the half of the day evident. */
export function formatShortTime(time: ClockTime, { uses24HourClock }: ClockSettings): string {
  return formatTimeAs(time, uses24HourClock ? "HH:mm" : "h:mm");
}

/** "5 PM" or "17:00". */
export function formatHour(time: ClockTime, { uses24HourClock }: ClockSettings): string {
  return formatTimeAs(time, uses24HourClock ? "HH:mm" : "h A");
}

/** "10:00 – 11:15 AM", or "11:30 AM – 12:45 PM" across noon or midnight. */
export function formatTimeRange(start: ClockTime, end: ClockTime, settings: ClockSettings): string {
  const isSameHalfDay = start <= end && isMorning(start) === isMorning(end);
  const formatStart = isSameHalfDay ? formatShortTime : formatTime;
  return `${formatStart(start, settings)} – ${formatTime(end, settings)}`;
}

/** "Thu, Feb 11 · 5:00 PM" or "Today · 5:00 PM", in the profile's time zone. */
export function formatInstant(instant: Instant, settings: TimeSettings): string {
  const { date, time } = toLocalDateTime(instant, settings.timeZone);
  const day = getAdjacentDayName(date, settings) ?? formatDate(date, settings);
  return `${day} · ${formatTime(time, settings)}`;
}

/** "Mon", or "Monday" with the template "dddd". */
export function formatWeekday(weekday: number, template: "ddd" | "dddd" = "ddd"): string {
  return dayjs.utc(0).day(weekday).format(template);
}

/** "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: readonly number[]): string {
  return [...weekdays]
    .sort((a, b) => a - b)
    .map((weekday) => formatWeekday(weekday))
    .join(", ");
}

/** "New York" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

function formatTimeAs(time: ClockTime, template: string): string {
  return dayjs.utc(toMinuteOfDay(time) * MINUTE_MS).format(template);
}

export function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

function isMorning(time: ClockTime): boolean {
  return time < NOON;
}
