import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { makeStyles, space } from "@/theme";

import { BackgroundFade } from "./BackgroundFade";
import { useBottomMargin } from "./bottomInsets";
import { useFooterLayout } from "./footerHeight";

/** Holds a screen's main buttons above the home bar, or above the keyboard while it is open. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  const publishHeight = useFooterLayout();

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - space.md }}
      style={[styles.footer, { paddingBottom }]}
      onLayout={publishHeight}
    >
      <BackgroundFade height={space.lg} />
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    gap: 10,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    backgroundColor: colors.background,
  },
}));
