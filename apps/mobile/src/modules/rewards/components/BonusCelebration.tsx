import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import type { SunsetEntry } from "@/api/generated";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useSyncEngine } from "@/sync/hooks";
import { makeStyles, radius, space } from "@/theme";

import { useExpiringState } from "../hooks/useExpiringState";
import { findNewBonuses, formatAmount, getEntryLabel } from "../model/ledger";
import { Sunburst } from "./Sunburst";

export const CELEBRATION_DURATION_MS = 2600;

/** Briefly shows each streak bonus or milestone that a pull brings. It blocks no touch. */
export function BonusCelebration(): ReactElement | null {
  const styles = useStyles();
  const bonuses = useNewBonuses();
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
    </Animated.View>
  );
}

function useNewBonuses(): SunsetEntry[] | null {
  const { store } = useSyncEngine();
  const [bonuses, setBonuses] = useExpiringState<SunsetEntry[]>(CELEBRATION_DURATION_MS);

  useEffect(
    () =>
      store.state.subscribe(({ snapshot }, { snapshot: previous }) => {
        // The first pull on a device brings the whole history.
        if (snapshot === previous || previous.cursor === null) {
          return;
        }
        const added = findNewBonuses(
          previous.planner.sunsetEntries,
          snapshot.planner.sunsetEntries,
        );
        if (added.length > 0) {
          setBonuses(added);
          AccessibilityInfo.announceForAccessibility(added.map(describeBonus).join(" "));
        }
      }),
    [store, setBonuses],
  );
  return bonuses;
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
    pointerEvents: "none",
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
