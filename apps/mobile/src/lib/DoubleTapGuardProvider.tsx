import { createContext, type PropsWithChildren, type ReactElement, useState } from "react";

import { useRequiredContext } from "./useRequiredContext";

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Runs `action` unless another guarded action ran within `DOUBLE_TAP_INTERVAL_MS`. */
type DoubleTapGuard = (action: () => void) => void;

const DoubleTapGuardContext = createContext<DoubleTapGuard | null>(null);

export function DoubleTapGuardProvider({ children }: PropsWithChildren): ReactElement {
  const [guard] = useState(createDoubleTapGuard);
  return <DoubleTapGuardContext value={guard}>{children}</DoubleTapGuardContext>;
}

/**
 * For a control whose action moves another control to the same position, such as the checkbox of a
 * row that leaves its list. The second tap reaches that other control, so all share one guard.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  return useRequiredContext(DoubleTapGuardContext, "DoubleTapGuardProvider");
}

function createDoubleTapGuard(): DoubleTapGuard {
  let lastRunMs = -Infinity;
  return (action) => {
    if (performance.now() - lastRunMs >= DOUBLE_TAP_INTERVAL_MS) {
      action();
      lastRunMs = performance.now();
    }
  };
}
