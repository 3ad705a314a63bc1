import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { makeStyles, space } from "@/theme";

import { useBottomMargin } from "./bottomInsets";
import { useFooterLayout } from "./footerHeight";

/** Holds a screen's main buttons above the home bar, or above the keyboard while it is open. */
export function ScreenFooter({
  style,
  ...props
}: Pick<ViewProps, "children" | "style" | "onLayout">): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  const publishHeight = useFooterLayout();

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - space.md }}
      style={[styles.footer, { paddingBottom }, style]}
      onLayout={publishHeight}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    gap: 10,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.background,
  },
}));
