import { openSettings } from "expo-linking";

import type { Services } from "../Services";
import { createDeviceNetwork } from "./createDeviceNetwork";
import { createEncryptedStorage } from "./createEncryptedStorage";
import { createExpoPushScheduler } from "./createExpoPushScheduler";
import { createFileService } from "./createFileService";
import { deviceAuthBrowser } from "./deviceAuthBrowser";
import { deviceFileAccess } from "./deviceFileAccess";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    storage: createEncryptedStorage(),
    network: createDeviceNetwork(),
    pushScheduler: createExpoPushScheduler(),
    openSystemSettings: openSettings,
    files: createFileService(deviceFileAccess),
    authBrowser: deviceAuthBrowser,
    DateTimePicker: NativeDateTimePicker,
  };
}
