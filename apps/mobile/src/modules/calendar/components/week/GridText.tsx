import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";

export const GRID_LINE_HEIGHT = 13;

// A day's column is about 45 points wide. The day's sheet shows the same items at full font scale.
const MAX_FONT_SCALE = 1.1;

/** Text inside the week's grid. */
export function GridText({ style, ...props }: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="label"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 10.5, lineHeight: GRID_LINE_HEIGHT, letterSpacing: -0.1 },
});
