import type { ReactElement } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import type { SunsetEntry } from "@/api/generated";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { makeStyles, radius, space } from "@/theme";

import { useExpiringState } from "../hooks/useExpiringState";
import { useOnNewBonuses } from "../hooks/useOnNewBonuses";
import { formatAmount, getEntryLabel } from "../model/ledger";
import { Sunburst } from "./Sunburst";

export const CELEBRATION_DURATION_MS = 2600;

/** Briefly shows each streak bonus or milestone that a pull brings. A touch dismisses it. */
export function BonusCelebration(): ReactElement | null {
  const styles = useStyles();
  const [bonuses, setBonuses] = useExpiringState<SunsetEntry[]>(CELEBRATION_DURATION_MS);

  useOnNewBonuses((newBonuses) => {
    setBonuses(newBonuses);
    AccessibilityInfo.announceForAccessibility(newBonuses.map(describeBonus).join(" "));
  });

  if (!bonuses) {
    return null;
  }

  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Card style={styles.card}>
        <Sunburst />
        {bonuses.map((bonus) => (
          <View key={bonus.id}>
            <Text variant="subtitle" align="center">
              {getEntryLabel(bonus)}!
            </Text>
            <Text variant="heading" color="sunset" align="center">
              {formatAmount(bonus.amount)} bonus sunsets
            </Text>
          </View>
        ))}
      </Card>
      <Pressable
        role="button"
        aria-label="Dismiss"
        style={StyleSheet.absoluteFill}
        onPress={() => setBonuses(null)}
      />
    </Animated.View>
  );
}

function describeBonus(bonus: SunsetEntry): string {
  return `${getEntryLabel(bonus)}! You earned ${bonus.amount} bonus sunsets.`;
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    minWidth: 256,
    alignItems: "center",
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
}));
