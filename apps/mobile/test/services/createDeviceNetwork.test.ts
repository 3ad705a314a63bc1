import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createDeviceNetwork } from "@/services/device/createDeviceNetwork";

// Jest's environment has no XMLHttpRequest, without which axios refuses to return that adapter.
jest.mock("axios", () => ({ getAdapter: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])("isConnected=%s is reported as isOnline=%s", (isConnected, expected) => {
  const listener = jest.fn();
  createDeviceNetwork().subscribeToConnectivity(listener);
  const [reportState] = jest.mocked(NetInfo.addEventListener).mock.calls[0]!;

  reportState({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
