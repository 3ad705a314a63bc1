import { FlashList } from "@shopify/flash-list";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { ListCell } from "@/components/layout/ListCell";
import { applyOpacity, makeStyles, radius, space, useTheme } from "@/theme";

import type { Chat } from "../../hooks/useChat";
import { useReplyAnnouncement } from "../../hooks/useReplyAnnouncement";
import { useScrollToEnd } from "../../hooks/useScrollToEnd";
import type { Exchange } from "../../model/exchanges";
import { PageLoader } from "../PageLoader";
import { ExchangeView } from "./ExchangeView";

// FlashList aligns short content with the bottom edge when it starts rendering from there, so
// that option is used only with enough exchanges to fill the screen.
const SCREEN_FILLING_EXCHANGE_COUNT = 6;

export function ExchangeList({ chat }: { chat: Chat }): ReactElement {
  const styles = useStyles();
  const { exchanges, settings, canSend, hasOlderPage, hasOlderPageFailed, loadOlderPage } = chat;
  const [startRenderingFromBottom] = useState(exchanges.length >= SCREEN_FILLING_EXCHANGE_COUNT);
  const lastMessageId = exchanges.at(-1)?.messageId;
  const { listProps, isAtEnd, scrollToEnd } = useScrollToEnd<Exchange>(lastMessageId);
  useReplyAnnouncement(exchanges.at(-1)?.status);

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        data={exchanges}
        keyExtractor={(exchange) => exchange.messageId}
        renderItem={({ item }) => (
          <ExchangeView
            exchange={item}
            settings={settings}
            canRetry={canSend}
            isLast={item.messageId === lastMessageId}
          />
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          hasOlderPage ? (
            <PageLoader hasFailed={hasOlderPageFailed} onRetry={loadOlderPage} />
          ) : null
        }
        onStartReached={hasOlderPage ? loadOlderPage : undefined}
        onStartReachedThreshold={1}
        maintainVisibleContentPosition={{ startRenderingFromBottom }}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <EdgeFades />
      {!isAtEnd && (
        <View style={styles.endButton}>
          <IconButton icon="arrow-down" label="Scroll to latest" onPress={scrollToEnd} />
        </View>
      )}
    </View>
  );
}

function EdgeFades(): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const transparent = applyOpacity(background, 0);
  return (
    <>
      <LinearGradient colors={[background, transparent]} style={[styles.fade, { top: 0 }]} />
      <LinearGradient colors={[transparent, background]} style={[styles.fade, { bottom: 0 }]} />
    </>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  container: { flex: 1 },
  content: { paddingVertical: space.xs },
  fade: { position: "absolute", left: 0, right: 0, height: space.md, pointerEvents: "none" },
  endButton: {
    position: "absolute",
    right: space.lg,
    bottom: space.sm,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
}));
