import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/theme";

import { Text } from "../Text";
import { Toggle } from "../Toggle";
import { Touchable } from "../Touchable";
import { useControlStyles } from "./useControlStyles";
import type { FieldBinding } from "./useForm";

export function SwitchField({
  label,
  value,
  onChange,
}: FieldBinding<boolean> & { label: string }): ReactElement {
  const control = useControlStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[control.box, styles.row]}
    >
      <Text style={styles.label}>{label}</Text>
      <Toggle isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingHorizontal: 14, paddingVertical: space.sm },
  label: { flex: 1 },
});
