import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { EmptyState } from "@/components/states/EmptyState";
import { space } from "@/theme";

import type { Chat } from "../../hooks/useChat";
import { useContextRows } from "../../hooks/useContextRows";

interface Suggestion {
  text: string;
  icon: IconName;
}

const GENERAL_SUGGESTIONS: Suggestion[] = [
  { text: "Work through a problem with me", icon: "calculator" },
  { text: "Explain a concept I'm stuck on", icon: "bulb" },
  { text: "Help me plan for an exam", icon: "calendar" },
];

const ASSIGNMENT_SUGGESTIONS: Suggestion[] = [
  { text: "Help me get started", icon: "flag" },
  { text: "Explain the ideas behind it", icon: "bulb" },
  { text: "Help me plan my time", icon: "calendar" },
];

/** The content of a chat without messages. */
export function ChatIntro({ chat }: { chat: Chat }): ReactElement {
  const { assignment } = useContextRows(chat.settings);
  const suggestions = assignment ? ASSIGNMENT_SUGGESTIONS : GENERAL_SUGGESTIONS;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon="sparkles"
        title={assignment ? "Where are you stuck?" : "What are you working on?"}
        message="Ask in your own words, or add a photo of the problem."
      />
      <View style={!chat.canSend && styles.disabled}>
        <RowGroup>
          {suggestions.map(({ text, icon }) => (
            <ListRow
              key={text}
              title={text}
              icon={icon}
              trailing={null}
              onPress={
                chat.canSend ? () => void chat.sendMessage({ text, photoUri: null }) : undefined
              }
            />
          ))}
        </RowGroup>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.md },
  disabled: { opacity: 0.45 },
});
