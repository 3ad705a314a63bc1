import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, size, useTheme } from "@/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** A circle completes a task; a square selects an item. */
  shape?: "circle" | "square";
  color?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  shape = "square",
  color,
}: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const boxColor = color ?? (isChecked ? colors.primary : colors.textSecondary);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View
        style={[
          styles.box,
          styles[shape],
          { borderColor: boxColor },
          isChecked && { backgroundColor: boxColor },
        ]}
      >
        {isChecked && <Icon name="checkmark-sharp" size={16} color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  box: { width: 24, height: 24, alignItems: "center", justifyContent: "center", borderWidth: 2 },
  circle: { borderRadius: radius.pill },
  square: { borderRadius: radius.block },
});
