import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorRole, size, space, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when it is ambiguous alone, such as "Add". */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = "primary",
  isDisabled = false,
  style,
}: TextButtonProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isDisabled ? "textSecondary" : color;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={16} color={colors[contentColor]} />}
      <Text variant="captionStrong" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
