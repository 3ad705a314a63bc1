import type { AppStateStatus } from "react-native";

import { createEmitter } from "@/lib/createEmitter";

export const appStateChanges = createEmitter<AppStateStatus>();

export const fakeAppState = {
  currentState: "active",
  addEventListener: (_type: string, listener: (state: AppStateStatus) => void) => ({
    remove: appStateChanges.subscribe(listener),
  }),
};
