import { type ComponentType, createContext } from "react";

import { useRequiredContext } from "@/lib/useRequiredContext";

import type { DateTimePickerProps } from "./DateTimePicker";
import type { FileService } from "./FileService";
import type { KeyValueStorage } from "./KeyValueStorage";

/** The platform capabilities that an entry point supplies to the app. */
export interface Services {
  apiUrl: string;
  storage: KeyValueStorage;
  files: FileService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
