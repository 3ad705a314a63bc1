import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useOnForeground } from "@/lib/useOnForeground";
import type { Network } from "@/services/Network";

/** Refetches queries on reconnection and foregrounding. TanStack Query detects neither natively. */
export function useQueryRefetchTriggers(network: Network): void {
  useEffect(
    () => network.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );
  useOnForeground(() => focusManager.onFocus());
}
