import { getCalendars } from "expo-localization";
import { useState } from "react";

import { useOnForeground } from "./useOnForeground";

/** Returns the phone's IANA time zone. Screens display times in the profile's zone instead. */
export function useDeviceTimeZone(): string {
  const [timeZone, setTimeZone] = useState(getDeviceTimeZone);
  useOnForeground(() => setTimeZone(getDeviceTimeZone()));
  return timeZone;
}

function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}
