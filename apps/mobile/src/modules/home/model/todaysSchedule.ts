import { formatDate, getAdjacentDayName, MINUTES_PER_HOUR, type TimeSettings } from "@/lib/time";
import type { CalendarDay, TimedItem } from "@/modules/calendar/model/calendarDays";

/** Today, and the week in which the next item is sought once today's have ended. */
export const SCHEDULE_DAY_COUNT = 8;

interface TodaysSchedule {
  title: string;
  /** Today's remaining items or, if none remains, the next later one; then those that ended. */
  items: TimedItem[];
  /** The first of today's remaining items. */
  currentItem: TimedItem | undefined;
}

/** `days` starts with today, and `nowMinute` is the current minute of that day. */
export function buildTodaysSchedule(
  days: readonly CalendarDay[],
  nowMinute: number,
): TodaysSchedule {
  const [todaysItems = [], ...laterItems] = days.map((day) => day.timedItems);
  const remainingItems = todaysItems.filter((item) => item.endMinute > nowMinute);
  const endedItems = todaysItems.filter((item) => item.endMinute <= nowMinute);
  const nextItems = remainingItems.length > 0 ? remainingItems : laterItems.flat().slice(0, 1);

  return {
    title: getScheduleTitle(todaysItems),
    items: [...nextItems, ...endedItems],
    currentItem: remainingItems[0],
  };
}

export function formatItemStatus(
  { date, startMinute, endMinute }: TimedItem,
  nowMinute: number,
  settings: TimeSettings,
): string {
  if (date > settings.today) {
    return `Next: ${getAdjacentDayName(date, settings) ?? formatDate(date, settings)}`;
  }
  if (endMinute <= nowMinute) {
    return "Finished";
  }
  if (startMinute <= nowMinute) {
    return "Happening now";
  }
  return startMinute - nowMinute < MINUTES_PER_HOUR
    ? `Starts in ${startMinute - nowMinute} min`
    : "Later today";
}

function getScheduleTitle(todaysItems: readonly TimedItem[]): string {
  if (todaysItems.length === 0) {
    return "No classes today";
  }
  return todaysItems.some(({ type }) => type === "event") ? "Today's schedule" : "Today's classes";
}
