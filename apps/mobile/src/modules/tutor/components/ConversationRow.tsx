import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Conversation } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatTime, toLocalDateTime } from "@/lib/time";
import { getCourseLabel } from "@/modules/courses/model/labels";
import { space, useTheme } from "@/theme";

import { useContextRows } from "../hooks/useContextRows";
import { useStreamingMessageId } from "../hooks/useExchangeStore";

interface ConversationRowProps {
  conversation: Conversation;
  onOpenMenu: (conversation: Conversation) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  onOpenMenu,
}: ConversationRowProps): ReactElement {
  const { getCourseTone } = useTheme();
  const settings = useTimeSettings();
  const { course, assignment } = useContextRows(conversation);
  const isStreaming = useStreamingMessageId(conversation.id) !== undefined;
  const { time } = toLocalDateTime(conversation.lastMessageAt, settings.timeZone);

  return (
    <View style={styles.row}>
      <Touchable
        style={styles.button}
        onPress={() => router.navigate(`/conversation/${conversation.id}`)}
        onLongPress={() => onOpenMenu(conversation)}
      >
        <IconTile
          icon={conversation.stepMode ? "footsteps" : "chatbubble"}
          tone={course && getCourseTone(course.color)}
        />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {conversation.title}
          </Text>
          <View style={styles.details}>
            {course && (
              <View style={styles.tag}>
                <Tag label={getCourseLabel(course)} tone={getCourseTone(course.color)} />
              </View>
            )}
            <Text
              variant="caption"
              color={isStreaming ? "primary" : "textSecondary"}
              numberOfLines={1}
              style={styles.caption}
            >
              {isStreaming ? "Replying…" : (assignment?.title ?? formatTime(time, settings))}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`Options for ${conversation.title}`}
        onPress={() => onOpenMenu(conversation)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: 14,
    paddingVertical: space.md,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: "row", alignItems: "center", gap: 6 },
  tag: { maxWidth: "55%" },
  caption: { flex: 1 },
});
