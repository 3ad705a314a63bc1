import { Appearance, BackHandler, TextInput } from "react-native";
import { createMMKV } from "react-native-mmkv";

import { createFileService } from "@/services/device/createFileService";
import type { Services } from "@/services/Services";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserFileAccess } from "./browserFileAccess";
import { createBrowserNetwork } from "./createBrowserNetwork";
import { createBrowserPushServices } from "./createBrowserPushServices";
import { createPopupAuthBrowser } from "./createPopupAuthBrowser";

/** Builds the stand-ins that let the app run in the browser preview. */
export function createBrowserServices(apiUrl: string): Services {
  // BottomSheetTextInput calls this method, which react-native-web does not implement.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // A page cannot override the browser's colour scheme, and has no native dialogs that need it.
  Appearance.setColorScheme = () => undefined;
  // A browser has no hardware Back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  // The page would scroll to reveal a focused control in a sheet that is still sliding in.
  document.getElementById("root")?.style.setProperty("overflow", "clip");
  // A phone's multiline input grows with its text, and a textarea does so only on request.
  document.head.insertAdjacentHTML("beforeend", "<style>textarea{field-sizing:content}</style>");

  return {
    apiUrl,
    storage: createMMKV({ id: "sundue" }),
    network: createBrowserNetwork(),
    ...createBrowserPushServices(),
    files: createFileService(browserFileAccess),
    authBrowser: createPopupAuthBrowser(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
