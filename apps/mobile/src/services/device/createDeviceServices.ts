import type { Services } from "../Services";
import { createEncryptedStorage } from "./createEncryptedStorage";
import { createFileService } from "./createFileService";
import { deviceFileAccess } from "./deviceFileAccess";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    storage: createEncryptedStorage(),
    files: createFileService(deviceFileAccess),
    DateTimePicker: NativeDateTimePicker,
  };
}
