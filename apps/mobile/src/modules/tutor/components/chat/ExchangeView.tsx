import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { fontFamily, makeStyles, radius, space } from "@/theme";

import { useRevealedText } from "../../hooks/useRevealedText";
import type { ExchangeStatus } from "../../model/exchanges";
import { Markdown } from "../markdown/Markdown";
import { ExchangeFooter, type ExchangeFooterProps } from "./ExchangeFooter";
import { MessagePhoto } from "./MessagePhoto";

export const ExchangeView = memo(function ExchangeView(props: ExchangeFooterProps): ReactElement {
  const styles = useStyles();
  const { messageId, text, hasPhoto, photoUri, replyText, status } = props.exchange;

  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        {hasPhoto && <MessagePhoto messageId={messageId} photoUri={photoUri} />}
        {text !== "" && (
          <View accessible aria-label={`You: ${text}`} style={styles.bubble}>
            <Text selectable variant="chat" color="onPrimary" style={styles.questionText}>
              {text}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.answer}>
        {replyText !== "" && <Reply text={replyText} status={status} />}
        <ExchangeFooter {...props} />
      </View>
    </View>
  );
});

function Reply({ text, status }: { text: string; status: ExchangeStatus }): ReactElement {
  const styles = useStyles();
  const revealedText = useRevealedText(text, status === "streaming");
  return (
    <View role="article" aria-label="Tutor's reply" style={styles.reply}>
      <Markdown text={revealedText} isPartial={status !== "answered"} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  exchange: { gap: 14, paddingHorizontal: space.lg, paddingVertical: space.sm },
  question: { alignItems: "flex-end", gap: space.xs },
  bubble: {
    maxWidth: "86%",
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.sheet + 2,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
  questionText: { fontFamily: fontFamily.medium },
  answer: { gap: space.xs },
  reply: { paddingHorizontal: space.xs },
}));
