import { useEffect, useState } from "react";

import { useTimeSettings } from "@/lib/ClockProvider";
import { useDeviceTimeZone } from "@/lib/useDeviceTimeZone";
import { useAccountStorage } from "@/session/hooks";

import { areEquivalentTimeZones } from "../model/timeZoneOptions";

const STORAGE_KEY = "acknowledgedDeviceTimeZone";

interface TimeZoneOffer {
  deviceTimeZone: string;
  dismissOffer: () => void;
}

/** Returns an offer each time the device moves to a zone other than the profile's. */
export function useTimeZoneOffer(): TimeZoneOffer | null {
  const storage = useAccountStorage();
  const { timeZone } = useTimeSettings();
  const deviceTimeZone = useDeviceTimeZone();
  const [acknowledgedZone, setAcknowledgedZone] = useState(() => storage.read<string>(STORAGE_KEY));

  // A device zone that matches the profile counts as acknowledged, so choosing another zone by
  // hand triggers no offer, while a second trip to a dismissed zone does.
  if (acknowledgedZone !== deviceTimeZone && areEquivalentTimeZones(timeZone, deviceTimeZone)) {
    setAcknowledgedZone(deviceTimeZone);
  }
  useEffect(() => {
    if (acknowledgedZone) {
      storage.write(STORAGE_KEY, acknowledgedZone);
    }
  }, [storage, acknowledgedZone]);

  if (acknowledgedZone === deviceTimeZone) {
    return null;
  }
  return { deviceTimeZone, dismissOffer: () => setAcknowledgedZone(deviceTimeZone) };
}
