import { type PropsWithChildren, type ReactNode, useState } from "react";

import { getErrorMessage } from "@/api/errorMessages";
import { ErrorState } from "@/components/states/ErrorState";

import { useLoadState, useSyncEngine, useSyncState } from "./hooks";

/** Renders `children` once the account's data is on this device. */
export function FirstLoadBoundary({
  skeleton,
  children,
}: PropsWithChildren<{ skeleton: ReactNode }>): ReactNode {
  const engine = useSyncEngine();
  const loadState = useLoadState();
  const syncError = useSyncState((state) => state.syncError);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryLoad(): Promise<void> {
    setIsRetrying(true);
    await engine.synchronize();
    setIsRetrying(false);
  }

  if (loadState === "loaded") {
    return children;
  }
  if (loadState === "loading" || isRetrying) {
    return skeleton;
  }
  return (
    <ErrorState
      title="Couldn't load your planner"
      message={getErrorMessage(syncError)}
      onRetry={() => void retryLoad()}
    />
  );
}
