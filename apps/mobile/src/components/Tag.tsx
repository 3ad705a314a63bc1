import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, type Tone } from "@/theme";

import { Text } from "./Text";

interface TagProps {
  label: string;
  tone: Tone;
  size?: "small" | "large";
}

/** A non-interactive pill, such as a course code. */
export function Tag({ label, tone, size = "small" }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, styles[size], { backgroundColor: tone.fill }]}>
      <Text
        variant={size === "small" ? "label" : "captionStrong"}
        numberOfLines={1}
        style={{ color: tone.foreground }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, borderRadius: radius.pill },
  small: { paddingHorizontal: 6, paddingVertical: 1 },
  large: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
