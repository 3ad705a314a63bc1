import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatCount, joinDetails } from "@/lib/text";
import { isServerReachable } from "@/sync/engine/LocalStore";
import { useIsOnline, useSyncState } from "@/sync/hooks";
import { isPending, isRejected } from "@/sync/model/queue";
import { radius, size, space, type ToneName, useTheme } from "@/theme";

const NOTICE_HEIGHT = 28;

interface NoticePillProps {
  tone: ToneName;
  icon: IconName;
  text: string;
  hasChevron?: boolean;
}

/** The slim notices at the top of every screen. Renders nothing while all is well. */
export function SyncNotice(): ReactElement {
  return (
    <>
      <OfflineNotice />
      <RejectionNotice />
    </>
  );
}

export function OfflineNotice(): ReactElement | null {
  const isOnline = useIsOnline();
  const waitingCount = useSyncState((state) =>
    isServerReachable(state) ? null : state.queue.filter(isPending).length,
  );
  if (waitingCount === null) {
    return null;
  }

  const text = joinDetails(
    isOnline ? "Can't reach Sundue" : "You're offline",
    waitingCount > 0 && `${formatCount(waitingCount, "change")} waiting`,
  );
  return <NoticePill tone="neutral" icon="cloud-offline" text={text} />;
}

function RejectionNotice(): ReactElement | null {
  const rejectedCount = useSyncState(({ queue }) => queue.filter(isRejected).length);
  if (rejectedCount === 0) {
    return null;
  }

  const text = `${formatCount(rejectedCount, "change")} couldn't be saved`;
  return (
    <Touchable
      aria-label={text}
      hitSlop={(size.touchTarget - NOTICE_HEIGHT) / 2}
      onPress={() => router.navigate("/unsaved-changes")}
    >
      <NoticePill tone="warning" icon="alert-circle" text={text} hasChevron />
    </Touchable>
  );
}

function NoticePill({ tone, icon, text, hasChevron = false }: NoticePillProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground, fill } = tones[tone];
  // The neutral fill does not stand out from the tint at the top of a screen.
  const backgroundColor = tone === "neutral" ? colors.surface : fill;

  return (
    <View aria-live="polite" style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} size={15} color={foreground} />
      <Text variant="captionStrong" style={[styles.text, { color: foreground }]}>
        {text}
      </Text>
      {hasChevron && <Icon name="chevron-forward" size={13} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: NOTICE_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginTop: space.xs,
    marginHorizontal: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
