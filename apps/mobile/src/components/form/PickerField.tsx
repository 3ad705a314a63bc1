import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { Field, type FieldProps } from "./Field";
import { useControlStyles } from "./useControlStyles";

interface PickerFieldProps extends FieldProps {
  /** The formatted value, or undefined when there is none. */
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  text,
  placeholder = "Choose",
  icon,
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactElement {
  const control = useControlStyles();
  const canClear = onClear !== undefined && text !== undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <View style={[control.box, field.error !== undefined && control.invalid]}>
        <Touchable
          aria-label={`${field.label}: ${text ?? placeholder}`}
          onPress={openPicker}
          style={[control.content, styles.button, canClear && styles.beforeClear]}
        >
          <Text
            color={text === undefined ? "textSecondary" : "text"}
            numberOfLines={2}
            style={styles.text}
          >
            {text ?? placeholder}
          </Text>
          {!canClear && <Icon name={icon} size={18} />}
        </Touchable>
        {canClear && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={`Clear ${field.label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: space.xs },
  // The text extends into the padding around the Clear icon.
  beforeClear: { paddingRight: 0, marginRight: -space.sm },
  text: { flex: 1 },
});
