import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Skeleton } from "@/components/states/Skeleton";

import { FirstLoadContent } from "./FirstLoadContent";

/** Replaces a stacked screen while the first pull is in progress or has failed. */
export function FirstLoadScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <FirstLoadContent skeleton={<Skeleton shape="rows" />} />
    </Screen>
  );
}
