import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { goBack } from "@/lib/goBack";
import { COMPACT_FONT_SCALE, size, space } from "@/theme";

import { IconButton } from "../IconButton";
import { Text } from "../Text";

interface ScreenHeaderProps {
  title?: string;
  /** Usually an `IconButton`. */
  action?: ReactNode;
  onBack?: () => void;
}

/** The header of a stacked screen. */
export function ScreenHeader({ title, action, onBack = goBack }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      {title ? (
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  action: { minWidth: size.touchTarget },
});
