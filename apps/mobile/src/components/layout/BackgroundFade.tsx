import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { applyOpacity, useTheme } from "@/theme";

/** Fades out scrolling content over `height` points above the top edge of its parent. */
export function BackgroundFade({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[applyOpacity(colors.background, 0), colors.background]}
      style={[styles.fade, { top: -height, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
