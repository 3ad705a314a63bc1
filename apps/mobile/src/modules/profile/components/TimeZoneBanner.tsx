import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatTimeZone } from "@/lib/time";

import { useChangeTimeZone } from "../hooks/useChangeTimeZone";
import { useTimeZoneOffer } from "../hooks/useTimeZoneOffer";

export function TimeZoneBanner(): ReactElement | null {
  const offer = useTimeZoneOffer();
  const changeTimeZone = useChangeTimeZone();
  const { timeZone } = useTimeSettings();

  if (!offer) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="globe"
      title={`Your phone is on ${formatTimeZone(offer.deviceTimeZone)} time`}
      message="Switch to see deadlines in local time. They stay due at the same moment, and classes keep their clock times."
      actions={[
        { label: "Switch", onPress: () => changeTimeZone(offer.deviceTimeZone) },
        { label: `Keep ${formatTimeZone(timeZone)} time`, onPress: offer.dismissOffer },
      ]}
    />
  );
}
