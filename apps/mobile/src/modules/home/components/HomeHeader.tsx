import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { formatLongDate, toLocalDateTime } from "@/lib/time";
import { RewardPills } from "@/modules/rewards/components/RewardPills";
import { useUser } from "@/sync/hooks";
import { COMPACT_FONT_SCALE, space } from "@/theme";

import { formatGreeting } from "../model/greeting";

export function HomeHeader(): ReactElement {
  const { displayName } = useUser();
  const settings = useTimeSettings();
  const now = toLocalDateTime(useNowMs(), settings.timeZone);

  return (
    <View style={styles.header}>
      <View style={styles.dateRow}>
        <Text variant="captionStrong" color="textSecondary" style={styles.date}>
          {formatLongDate(now.date, settings)}
        </Text>
        <RewardPills />
      </View>
      <Text
        role="heading"
        variant="title"
        color="primary"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatGreeting(displayName, now.time)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: 20,
    paddingRight: space.lg,
  },
  dateRow: { flexDirection: "row", alignItems: "center", gap: space.sm },
  date: { flex: 1 },
});
