import NetInfo from "@react-native-community/netinfo";
import { getAdapter } from "axios";

import type { Network } from "../Network";
import { openWebSocket } from "../openWebSocket";
import { streamAdapter } from "../streamAdapter";

export function createDeviceNetwork(): Network {
  // By default NetInfo polls a third party's host to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    httpAdapter: getAdapter("xhr"),
    streamAdapter,
    openSocket: openWebSocket,
    // `isConnected` is null while it is unknown.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
