import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Banner } from "@/components/Banner";
import { TextInput } from "@/components/form/TextInput";
import { IconButton } from "@/components/IconButton";
import { useBottomMargin } from "@/components/layout/bottomInsets";
import { useFooterLayout } from "@/components/layout/footerHeight";
import { Text } from "@/components/Text";
import { useDoubleTapGuard } from "@/lib/DoubleTapGuardProvider";
import { formatCount } from "@/lib/text";
import { useIsOnline } from "@/sync/hooks";
import { makeStyles, size, space, useTheme } from "@/theme";

import type { Chat } from "../../hooks/useChat";
import { useDraft } from "../../hooks/useDraft";
import { useIsLimitReached } from "../../hooks/useExchangeStore";
import { countCharacters, EMPTY_DRAFT, isSendable, MAX_MESSAGE_LENGTH } from "../../model/draft";
import { PhotoButton } from "./PhotoButton";
import { PhotoPreview } from "./PhotoPreview";
import { StepModeSwitch } from "./StepModeSwitch";

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;
const MAX_INPUT_HEIGHT = 120;

export function Composer({ chat, draftId }: { chat: Chat; draftId: string }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  const handleLayout = useFooterLayout();
  const [draft, updateDraft] = useDraft(draftId);
  const isAwaitingAnswer = chat.settings.stepMode && chat.exchanges.length > 0;

  async function sendDraft(): Promise<void> {
    if (await chat.sendMessage(draft)) {
      updateDraft(EMPTY_DRAFT);
    }
  }

  return (
    <View style={[styles.composer, { paddingBottom }]} onLayout={handleLayout}>
      <UnavailableNotice />
      <View style={styles.options}>
        <StepModeSwitch
          isOn={chat.settings.stepMode}
          onChange={(stepMode) => chat.changeSettings({ stepMode })}
        />
        <CharacterCounter text={draft.text} />
      </View>
      <View style={styles.box}>
        {draft.photoUri !== null && (
          <PhotoPreview uri={draft.photoUri} onRemove={() => updateDraft({ photoUri: null })} />
        )}
        <View style={styles.inputRow}>
          <PhotoButton
            hasPhoto={draft.photoUri !== null}
            onPick={(photoUri) => updateDraft({ photoUri })}
          />
          <TextInput
            aria-label="Message"
            placeholder={isAwaitingAnswer ? "Your answer or question" : "Ask a question"}
            multiline
            // The draft is cleared once the conversation exists, which would discard newer text.
            readOnly={chat.isCreating}
            value={draft.text}
            onChangeText={(text) => updateDraft({ text })}
            style={styles.input}
          />
          <SendButton chat={chat} isDisabled={!isSendable(draft)} onSend={() => void sendDraft()} />
        </View>
      </View>
    </View>
  );
}

function UnavailableNotice(): ReactElement | null {
  const isOnline = useIsOnline();
  const isLimitReached = useIsLimitReached();
  if (!isOnline) {
    return <Banner tone="warning" icon="cloud-offline" title="Needs a connection" />;
  }
  return isLimitReached ? (
    <Banner tone="warning" icon="moon" title="Daily tutor limit reached, resets at midnight" />
  ) : null;
}

/** The input has no `maxLength`, which would silently truncate pasted text. */
function CharacterCounter({ text }: { text: string }): ReactElement | null {
  const characterCount = countCharacters(text);
  if (characterCount < COUNTER_THRESHOLD) {
    return null;
  }
  const remainingCount = MAX_MESSAGE_LENGTH - characterCount;
  const isTooLong = remainingCount < 0;
  return (
    <Text aria-live="polite" variant="captionStrong" color={isTooLong ? "danger" : "textSecondary"}>
      {`${formatCount(Math.abs(remainingCount), "character")} ${isTooLong ? "over" : "left"}`}
    </Text>
  );
}

interface SendButtonProps {
  chat: Chat;
  isDisabled: boolean;
  onSend: () => void;
}

function SendButton({ chat, isDisabled, onSend }: SendButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // Stop replaces Send, so the second tap of a double tap would stop the reply.
  const runUnlessDoubleTap = useDoubleTapGuard();
  const { stopReply } = chat;
  if (stopReply) {
    return (
      <IconButton
        variant="tonal"
        icon="stop"
        label="Stop"
        onPress={() => runUnlessDoubleTap(stopReply)}
      />
    );
  }
  if (chat.isCreating) {
    return <ActivityIndicator aria-label="Sending" color={colors.primary} style={styles.spinner} />;
  }
  const isEnabled = chat.canSend && !isDisabled;
  return (
    <IconButton
      variant={isEnabled ? "filled" : "tonal"}
      icon="arrow-up"
      label="Send"
      isDisabled={!isEnabled}
      onPress={() => runUnlessDoubleTap(onSend)}
    />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  composer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: space.xs,
  },
  box: {
    padding: space.xs,
    borderRadius: size.touchTarget / 2 + space.xs + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  input: {
    alignSelf: "center",
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 0,
    marginVertical: space.xs,
    paddingVertical: space.sm,
  },
  spinner: { width: size.touchTarget, height: size.touchTarget },
}));
