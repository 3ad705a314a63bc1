import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { useRequiredContext } from "@/lib/useRequiredContext";
import { makeStyles, space } from "@/theme";

import { IconButton } from "../IconButton";
import { BackgroundFade } from "../layout/BackgroundFade";
import { useBottomMargin } from "../layout/bottomInsets";
import { Text } from "../Text";
import { SheetIdContext } from "./SheetIdContext";
import { SheetScrollView } from "./SheetScrollView";
import { requestSheetClose, useTopSheetId } from "./sheetStack";

interface SheetLayoutProps extends PropsWithChildren {
  title: string;
  /** Stays above the home bar or the keyboard while the children scroll. */
  footer?: ReactNode;
}

/** The content of a `SheetModal`: a title, Close, scrolling children and an optional footer. */
export function SheetLayout({ title, footer, children }: SheetLayoutProps): ReactElement {
  const styles = useStyles();
  const id = useRequiredContext(SheetIdContext, "SheetModal");
  const bottomMargin = useBottomMargin();
  const [footerHeight, setFooterHeight] = useState(0);
  // False during the closing animation too, when a second tap on Save would submit again.
  const isTopSheet = useTopSheetId() === id;

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopSheet}
      collapsable={false}
      onAccessibilityEscape={() => requestSheetClose(id)}
      style={[styles.sheet, !isTopSheet && styles.inert]}
    >
      {/* The library sizes the sheet to the scrolling content, so that reserves the footer's space. */}
      <SheetScrollView paddingBottom={footer ? footerHeight + space.lg : bottomMargin}>
        <View style={styles.header}>
          <Text role="heading" variant="subtitle" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={() => requestSheetClose(id)} />
        </View>
        {children}
      </SheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomMargin }]}
        >
          <BackgroundFade height={space.lg} />
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: { flex: 1 },
  inert: { pointerEvents: "none" },
  header: { flexDirection: "row", alignItems: "center", gap: space.md },
  title: { flex: 1, paddingLeft: space.xs },
  footer: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    gap: space.sm,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: colors.background,
  },
}));
