import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { space } from "@/theme";

import { useScrollBottomPadding } from "./bottomInsets";

/** A screen's scrolling content, inside the screen margins. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const paddingBottom = useScrollBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
