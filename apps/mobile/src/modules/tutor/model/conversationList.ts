import type { Conversation } from "@/api/generated";
import { groupBy } from "@/lib/groupBy";
import { formatLongDate, getAdjacentDayName, type TimeSettings, toLocalDate } from "@/lib/time";

export type ConversationListItem =
  | { type: "day"; key: string; title: string }
  | {
      type: "conversation";
      key: string;
      conversation: Conversation;
      isFirst: boolean;
      isLast: boolean;
    };

/** Inserts a header before each day of `conversations`, which are sorted newest first. */
export function groupConversationsByDay(
  conversations: readonly Conversation[],
  settings: Pick<TimeSettings, "timeZone" | "today">,
): ConversationListItem[] {
  const days = groupBy(conversations, (row) => toLocalDate(row.lastMessageAt, settings.timeZone));

  return [...days].flatMap(([date, rows]): ConversationListItem[] => [
    {
      type: "day",
      key: date,
      title: getAdjacentDayName(date, settings) ?? formatLongDate(date, settings),
    },
    ...rows.map((conversation, index) => ({
      type: "conversation" as const,
      key: conversation.id,
      conversation,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}
