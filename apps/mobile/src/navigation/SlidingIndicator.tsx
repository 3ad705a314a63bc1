import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { durationMs, radius } from "@/theme";

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  color: string;
}

/** The pill behind the selected item of a row whose items have equal widths. */
export function SlidingIndicator({
  selectedIndex,
  itemCount,
  color,
}: SlidingIndicatorProps): ReactElement {
  const position = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(`${selectedIndex * 100}%` as const, { duration: durationMs.short }),
      },
    ],
  }));

  return (
    <Animated.View
      style={[styles.indicator, { width: `${100 / itemCount}%`, backgroundColor: color }, position]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { position: "absolute", top: 0, bottom: 0, left: 0, borderRadius: radius.pill },
});
