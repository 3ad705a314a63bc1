import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useUser } from "@/sync/hooks";
import { type ColorRole, COMPACT_FONT_SCALE, makeStyles, radius, space } from "@/theme";

import { getStreakProgress } from "../model/streak";

interface FigureProps {
  value: number;
  label: string;
  color: ColorRole;
}

/** The balance, the streak, and the progress to the next streak bonus. */
export function SummaryCard(): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const { streakDays, filledDayCount, hint } = getStreakProgress(user, useTimeSettings().today);
  const { streakBonusDays } = user.rewardRules;

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure value={user.sunsetBalance} label="sunsets" color="sunset" />
        <View style={styles.divider} />
        <Figure value={streakDays} label="day streak" color="primary" />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`Streak bonus: ${filledDayCount} of ${streakBonusDays} days`}
        style={styles.days}
      >
        {Array.from({ length: streakBonusDays }, (_, dayIndex) => (
          <View
            key={dayIndex}
            style={[styles.day, dayIndex < filledDayCount && styles.filledDay]}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {hint}
      </Text>
    </Card>
  );
}

function Figure({ value, label, color }: FigureProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.figure}>
      <Text variant="display" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {value.toLocaleString()}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.md },
  figures: { flexDirection: "row" },
  figure: { flex: 1, alignItems: "center" },
  divider: { width: 1, marginVertical: space.sm, backgroundColor: colors.outline },
  days: { flexDirection: "row", gap: space.xs },
  day: { flex: 1, height: 7, borderRadius: radius.pill, backgroundColor: colors.outline },
  filledDay: { backgroundColor: colors.sunsetMark },
}));
