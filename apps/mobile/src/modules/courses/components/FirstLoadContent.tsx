import type { PropsWithChildren, ReactNode } from "react";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { FirstLoadBoundary } from "@/sync/FirstLoadBoundary";
import { useLoadState } from "@/sync/hooks";
import { space } from "@/theme";

/** `FirstLoadBoundary` for `children` that scroll themselves: its skeleton and error scroll too. */
export function FirstLoadContent({
  skeleton,
  children,
}: PropsWithChildren<{ skeleton: ReactNode }>): ReactNode {
  if (useLoadState() === "loaded") {
    return children;
  }
  return (
    <ScreenScrollView contentContainerStyle={{ paddingTop: space.md }}>
      <FirstLoadBoundary skeleton={skeleton} />
    </ScreenScrollView>
  );
}
