import type { ReactElement } from "react";

import { OptionRow } from "@/components/OptionRow";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { formatTime, isTimeZoneSupported, toLocalDateTime } from "@/lib/time";

import type { TimeZoneOption } from "../model/timeZoneOptions";

interface TimeZoneRowProps {
  option: TimeZoneOption;
  onSelect: (timeZone: string) => void;
}

export function TimeZoneRow({ option, onSelect }: TimeZoneRowProps): ReactElement {
  const nowMs = useNowMs();
  const settings = useTimeSettings();
  const { timeZone, city, country } = option;
  const localTime = isTimeZoneSupported(timeZone)
    ? formatTime(toLocalDateTime(nowMs, timeZone).time, settings)
    : undefined;

  return (
    <OptionRow
      title={city}
      subtitle={country}
      value={localTime}
      isSelected={timeZone === settings.timeZone}
      onPress={() => onSelect(timeZone)}
    />
  );
}
