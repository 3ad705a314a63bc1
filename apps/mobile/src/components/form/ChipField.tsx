import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space, type Tone } from "@/theme";

import { Chip } from "../Chip";
import type { Option } from "../Option";
import { Field, type FieldProps } from "./Field";
import type { FieldBinding } from "./useForm";

interface ChipFieldProps<Value> extends FieldProps, FieldBinding<Value> {
  options: readonly (Option<Value> & { tone?: Tone })[];
}

/** A single choice among a few short options. */
export function ChipField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            tone={option.tone}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, rowGap: space.sm },
});
