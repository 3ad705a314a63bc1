import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatCount } from "@/lib/text";
import { COMPACT_FONT_SCALE, makeStyles, radius, size, space, useTheme } from "@/theme";

import { useRewardSummary } from "../hooks/useRewardSummary";
import { SunsetSymbol } from "./SunsetSymbol";

/** The balance and the streak, as one button that opens Rewards. */
export function RewardPills(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { balance, streakDays } = useRewardSummary();

  return (
    <Touchable
      aria-label={`Rewards: ${formatCount(balance, "sunset")}, ${streakDays}-day streak`}
      style={styles.button}
      onPress={() => router.navigate("/rewards")}
    >
      <View style={[styles.pill, styles.balance]}>
        <SunsetSymbol size={16} />
        <Text variant="captionStrong" color="sunset" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {balance.toLocaleString()}
        </Text>
      </View>
      <View style={styles.pill}>
        <Icon name="flame" size={15} color={streakDays > 0 ? colors.sunsetMark : undefined} />
        <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {streakDays}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { minHeight: size.touchTarget, flexDirection: "row", alignItems: "center", gap: 6 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  balance: { backgroundColor: colors.sunsetContainer },
}));
