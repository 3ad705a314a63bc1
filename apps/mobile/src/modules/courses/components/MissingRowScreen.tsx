import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { MissingItemScreen } from "@/components/states/MissingItemScreen";
import { Skeleton } from "@/components/states/Skeleton";
import { FirstLoadBoundary } from "@/sync/FirstLoadBoundary";
import { useLoadState } from "@/sync/hooks";

/** Replaces the screen of a row that is not in the store: not pulled yet, or deleted. */
export function MissingRowScreen({ itemName }: { itemName: string }): ReactElement {
  if (useLoadState() === "loaded") {
    return <MissingItemScreen itemName={itemName} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <FirstLoadBoundary skeleton={<Skeleton shape="rows" />} />
      </ScreenScrollView>
    </Screen>
  );
}
