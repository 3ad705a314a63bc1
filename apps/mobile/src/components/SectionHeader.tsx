import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorRole, size, space } from "@/theme";

import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";

interface SectionHeaderProps {
  title: string;
  color?: ColorRole;
  action?: TextButtonProps;
  /** Shown before `action`. */
  secondaryAction?: TextButtonProps;
}

/** A section's title. It includes the spacing above and below it. */
export function SectionHeader({
  title,
  color,
  action,
  secondaryAction,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" color={color} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {secondaryAction && <TextButton {...secondaryAction} />}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginTop: space.sm,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
});
