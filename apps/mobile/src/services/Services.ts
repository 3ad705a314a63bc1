import { type ComponentType, createContext } from "react";

import { useRequiredContext } from "@/lib/useRequiredContext";

import type { AuthBrowser } from "./AuthBrowser";
import type { DateTimePickerProps } from "./DateTimePicker";
import type { FileService } from "./FileService";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Network } from "./Network";
import type { PushScheduler } from "./PushScheduler";

/** The platform capabilities that an entry point supplies to the app. */
export interface Services {
  apiUrl: string;
  storage: KeyValueStorage;
  network: Network;
  pushScheduler: PushScheduler;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  files: FileService;
  authBrowser: AuthBrowser;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
