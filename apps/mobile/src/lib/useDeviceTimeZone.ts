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
  const [{ timeZone }] = getCalendars();
  // Android can report a custom id such as "GMT+05:30", which the server would reject.
  return timeZone?.includes("/") ? timeZone : "UTC";
}
