import { getAdapter } from "axios";

import type { Network } from "@/services/Network";
import { openWebSocket } from "@/services/openWebSocket";
import { streamAdapter } from "@/services/streamAdapter";

export function createBrowserNetwork(): Network {
  return {
    httpAdapter: getAdapter("xhr"),
    streamAdapter,
    openSocket: openWebSocket,
    subscribeToConnectivity,
  };
}

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const subscription = new AbortController();
  const reportConnectivity = () => listener(navigator.onLine);

  window.addEventListener("online", reportConnectivity, { signal: subscription.signal });
  window.addEventListener("offline", reportConnectivity, { signal: subscription.signal });
  reportConnectivity();
  return () => subscription.abort();
}
