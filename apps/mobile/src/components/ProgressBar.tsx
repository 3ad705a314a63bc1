import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { durationMs, radius, type Tone } from "@/theme";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** Between 0 and 1. */
  fraction: number;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, tone, style }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  const width = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationMs.medium }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: tone.fill }, style]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: tone.foreground }, width]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, overflow: "hidden", borderRadius: radius.pill },
  bar: { height: "100%", borderRadius: radius.pill },
});
