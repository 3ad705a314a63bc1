import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useScrollBottomPadding } from "@/components/layout/bottomInsets";
import { size, space } from "@/theme";

// Keeps the submit button, which follows the last field and its hint or link, above the keyboard.
const KEYBOARD_OFFSET = size.touchTarget + size.control + space.xl;

export function AuthScrollView({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useScrollBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.xl },
});
