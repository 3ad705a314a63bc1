import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { Skeleton } from "@/components/states/Skeleton";
import { FirstLoadBoundary } from "@/sync/FirstLoadBoundary";

/** Replaces a stacked screen while the first pull is in progress or has failed. */
export function FirstLoadScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <FirstLoadBoundary skeleton={<Skeleton shape="rows" />} />
      </ScreenScrollView>
    </Screen>
  );
}
