import { useLocalSearchParams, useNavigation } from "expo-router";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { ApiError } from "@/api/ApiError";
import { IconButton } from "@/components/IconButton";
import { useBottomMargin } from "@/components/layout/bottomInsets";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { MissingItemScreen } from "@/components/states/MissingItemScreen";
import { goBack } from "@/lib/goBack";
import { useIsOnline } from "@/sync/hooks";
import { space, useTheme } from "@/theme";

import { ChatIntro } from "../components/chat/ChatIntro";
import { ChatSkeleton } from "../components/chat/ChatSkeleton";
import { ContextChip } from "../components/chat/ContextChip";
import { ExchangeList } from "../components/chat/ExchangeList";
import { Composer } from "../components/composer/Composer";
import { ConversationMenu } from "../components/ConversationMenu";
import { LoadFailure } from "../components/LoadFailure";
import { type Chat, useChat } from "../hooks/useChat";
import { getInitialSettings } from "../model/chatSettings";

/** The `id` of a chat that has no conversation yet. Its first message replaces the parameter. */
const NEW_CHAT_ID = "new";

type RouteParams = { id: string; courseId?: string; assignmentId?: string };

interface ScreenNavigation {
  setParams: (params: RouteParams) => void;
}

export function ConversationScreen(): ReactElement {
  const { id, courseId, assignmentId } = useLocalSearchParams<RouteParams>();
  const navigation = useNavigation<ScreenNavigation>();
  const { colors } = useTheme();
  const bottomMargin = useBottomMargin();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isNew = id === NEW_CHAT_ID;
  const chat = useChat({
    conversationId: isNew ? null : id,
    initialSettings: getInitialSettings({ courseId, assignmentId }),
    onCreated: (createdId) => navigation.setParams({ id: createdId }),
  });
  const { conversation, loadError } = chat;

  if (loadError instanceof ApiError && loadError.code === "not_found") {
    return <MissingItemScreen itemName="conversation" />;
  }

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label="Conversation options"
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <Screen tint={colors.background}>
      <ScreenHeader
        title={isNew ? "New conversation" : conversation?.title}
        action={conversation && menuButton}
      />
      {(isNew || conversation) && (
        <ContextChip context={chat.settings} onChange={chat.changeSettings} />
      )}
      {/* The keyboard covers the home bar, so the composer's margin for it is subtracted. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={space.sm - bottomMargin}
        style={styles.body}
      >
        <ChatContent chat={chat} />
        <Composer chat={chat} draftId={isNew ? (assignmentId ?? courseId ?? id) : id} />
      </KeyboardAvoidingView>
      {isMenuOpen && conversation && (
        <ConversationMenu
          conversation={conversation}
          onClose={() => setIsMenuOpen(false)}
          onDeletionConfirmed={goBack}
        />
      )}
    </Screen>
  );
}

function ChatContent({ chat }: { chat: Chat }): ReactElement {
  const isOnline = useIsOnline();
  if (chat.isLoaded) {
    return chat.exchanges.length > 0 ? <ExchangeList chat={chat} /> : <ChatIntro chat={chat} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {isOnline && !chat.loadError ? (
        <ChatSkeleton />
      ) : (
        <LoadFailure
          title="Couldn't load this conversation"
          error={chat.loadError}
          onRetry={chat.reloadChat}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  placeholder: { flexGrow: 1 },
});
