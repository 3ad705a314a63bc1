import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ComponentType, type ReactElement, type Ref, useContext } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { fontFamily, makeStyles, useTheme } from "@/theme";

import { SheetIdContext } from "../overlays/SheetIdContext";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

// A sheet moves above the keyboard only for its own input, whose ref is a native TextInput too.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/** A themed text input without a label or a box. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Input = useContext(SheetIdContext) ? SheetTextInput : NativeTextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    // The enclosing box shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: fontFamily.medium,
    fontSize: 16,
  },
}));
