import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TextInput } from "@/components/form/TextInput";
import { useControlStyles } from "@/components/form/useControlStyles";
import { Text } from "@/components/Text";
import { COMPACT_FONT_SCALE, radius, size, space } from "@/theme";

import { EMAIL_CODE_LENGTH, parseEmailCode } from "../model/emailCode";

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
}

/** One invisible input over a box per digit, so that paste, autofill and screen readers work. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const control = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, EMAIL_CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              control.box,
              styles.box,
              index === activeIndex && [control.focused, styles.activeBox],
              isInvalid && control.invalid,
            ]}
          >
            <Text variant="subtitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Code"
        value={value}
        onChangeText={(text) => onChange(parseEmailCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: space.sm },
  box: { flex: 1, height: size.row, justifyContent: "center", borderRadius: radius.tile },
  activeBox: { borderWidth: 2 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, fontSize: 1 },
});
