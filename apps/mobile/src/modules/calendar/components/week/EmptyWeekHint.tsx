import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { SunMark } from "@/components/SunMark";
import { Text } from "@/components/Text";
import { space } from "@/theme";

import { HOUR_LABEL_WIDTH } from "../../model/timetable";

/** Floats over an empty timetable, and lets presses through to its slots. */
export function EmptyWeekHint(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Card style={styles.card}>
        <SunMark size={40} />
        <Text variant="heading" align="center">
          Nothing this week
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          Tap any time slot to add an event.
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    marginLeft: HOUR_LABEL_WIDTH,
    padding: space.sm,
    pointerEvents: "none",
  },
  card: { alignItems: "center", gap: space.xs, paddingHorizontal: space.xl },
});
