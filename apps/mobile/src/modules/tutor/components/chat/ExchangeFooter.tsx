import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getCodeMessage } from "@/api/errorMessages";
import { Banner } from "@/components/Banner";
import { Text } from "@/components/Text";
import { TextButton, type TextButtonProps } from "@/components/TextButton";
import { size, space } from "@/theme";

import { useExchangeStore } from "../../hooks/useExchangeStore";
import type { ChatSettings } from "../../model/chatSettings";
import type { Exchange } from "../../model/exchanges";
import { CopyButton } from "../CopyButton";
import { TypingIndicator } from "./TypingIndicator";

export interface ExchangeFooterProps {
  exchange: Exchange;
  settings: ChatSettings;
  canRetry: boolean;
  isLast: boolean;
}

/** The state of a reply, and what the student can do about it. */
export function ExchangeFooter({
  exchange,
  settings,
  canRetry,
  isLast,
}: ExchangeFooterProps): ReactElement | null {
  const store = useExchangeStore();
  const retryAction: TextButtonProps = {
    label: "Retry",
    icon: "refresh",
    isDisabled: !canRetry,
    onPress: () => void store.requestReply(exchange, settings),
  };
  const discardAction: TextButtonProps = {
    label: "Discard",
    onPress: () => store.removeExchanges(({ messageId }) => messageId === exchange.messageId),
  };

  switch (exchange.status) {
    case "streaming":
    case "pending":
      return (
        <View style={styles.row}>
          <TypingIndicator />
        </View>
      );
    case "answered":
      return isLast ? (
        <View style={styles.row}>
          <CopyButton text={exchange.replyText} itemName="reply" />
        </View>
      ) : null;
    case "stopped":
      return (
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary">
            Reply stopped
          </Text>
          <TextButton {...retryAction} />
        </View>
      );
    case "failed":
      return (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={exchange.isStored ? "The tutor couldn't answer" : "Not sent"}
          message={describeFailure(exchange)}
          actions={exchange.isStored ? [retryAction] : [retryAction, discardAction]}
          style={styles.banner}
        />
      );
  }
}

function describeFailure({ errorCode }: Exchange): string {
  return errorCode ? getCodeMessage(errorCode) : "Your message is saved, so you can try again.";
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.xs,
  },
  banner: { marginTop: space.xs },
});
