import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { space } from "@/theme";

import { useScrollBottomPadding } from "./bottomInsets";
import { ListCell } from "./ListCell";

/** A screen's virtualised content, inside the screen margins. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  const paddingBottom = useScrollBottomPadding();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList keeps the first visible row in position, which hides rows added above.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom }}
      {...props}
    />
  );
}
