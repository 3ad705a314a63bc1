import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Field, type FieldProps } from "./Field";
import { TextInput, type TextInputProps } from "./TextInput";
import { useControlStyles } from "./useControlStyles";
import type { FieldBinding } from "./useForm";

export interface TextFieldProps
  extends
    FieldProps,
    FieldBinding<string>,
    Omit<TextInputProps, "value" | "onChange" | "onFocus" | "onBlur" | "style"> {
  /** A control at the end of the box, such as "Show password". */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const control = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[control.box, isFocused && control.focused, error !== undefined && control.invalid]}
      >
        <TextInput
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[control.content, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: "top" },
});
