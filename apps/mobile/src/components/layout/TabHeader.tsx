import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { COMPACT_FONT_SCALE, space } from "@/theme";

import { Text } from "../Text";

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The header of a tab's screen. Its children are the actions beside the title. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  titles: { flex: 1, paddingLeft: space.xs },
});
