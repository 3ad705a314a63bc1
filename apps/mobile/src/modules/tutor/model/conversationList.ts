import type { Conversation } from "@/api/generated";
import { groupBy } from "@/lib/groupBy";
import { formatLongDate, getAdjacentDayName, type TimeSettings, toLocalDate } from "@/lib/time";

/** Returns a section for each day of `conversations`, which are sorted newest first. */
export function groupConversationsByDay(
  conversations: readonly Conversation[],
  settings: Pick<TimeSettings, "timeZone" | "today">,
): { title: string; rows: Conversation[] }[] {
  const days = groupBy(conversations, (row) => toLocalDate(row.lastMessageAt, settings.timeZone));
  return [...days].map(([date, rows]) => ({
    title: getAdjacentDayName(date, settings) ?? formatLongDate(date, settings),
    rows,
  }));
}
