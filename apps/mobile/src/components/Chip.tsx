import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius, size, space, type Tone, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: Tone;
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  tone,
  isSelected,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground, fill } = tone ?? tones.primary;
  const color = isSelected ? colors.onPrimary : foreground;

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={(size.touchTarget - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? foreground : fill }]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="captionStrong" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
