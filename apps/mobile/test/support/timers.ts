import { act } from "@testing-library/react-native";

import { appStateChanges } from "./appState";

/** Advances the fake clock, and lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` exits, and can start requests of their own.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Runs `action`, such as another device's write, and lets the app react to it. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await advanceTime();
}

export function returnToForeground(): Promise<void> {
  return runAndSettle(() => {
    appStateChanges.emit("background");
    appStateChanges.emit("active");
  });
}
