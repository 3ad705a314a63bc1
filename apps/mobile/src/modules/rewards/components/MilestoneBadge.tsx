import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { space, useTheme } from "@/theme";

import type { Milestone } from "../model/milestones";
import { SunsetSymbol } from "./SunsetSymbol";

const RING_SIZE = 56;
const RING_WIDTH = 4;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_VIEW_BOX = `${-RING_SIZE / 2} ${-RING_SIZE / 2} ${RING_SIZE} ${RING_SIZE}`;

export function MilestoneBadge({ milestone }: { milestone: Milestone }): ReactElement {
  const { targetCount, completionCount, isEarned } = milestone;
  const title = `${targetCount} tasks`;
  const status = isEarned ? "Earned" : `${completionCount} of ${targetCount}`;

  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${title}: ${status}`} style={styles.content}>
        <View style={styles.medal}>
          <ProgressRing fraction={isEarned ? 1 : completionCount / targetCount} />
          <View>{isEarned ? <SunsetSymbol size={30} /> : <Icon name="lock-closed" />}</View>
        </View>
        <Text variant="rowTitle" align="center">
          {title}
        </Text>
        <Text variant="caption" color={isEarned ? "sunset" : "textSecondary"} align="center">
          {status}
        </Text>
      </View>
    </Card>
  );
}

function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} viewBox={RING_VIEW_BOX} style={styles.ring}>
      <Circle
        r={RING_RADIUS}
        fill={fraction >= 1 ? colors.sunsetContainer : colors.background}
        stroke={colors.outline}
        strokeWidth={RING_WIDTH}
      />
      {fraction > 0 && (
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={colors.sunsetMark}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
          transform="rotate(-90)"
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: space.xs, paddingVertical: space.md },
  content: { alignItems: "center" },
  medal: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
  },
  ring: { position: "absolute" },
});
