import type { Services } from "../Services";
import { createEncryptedStorage } from "./createEncryptedStorage";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    storage: createEncryptedStorage(),
    DateTimePicker: NativeDateTimePicker,
  };
}
