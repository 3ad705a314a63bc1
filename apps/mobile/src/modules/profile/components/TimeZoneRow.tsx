import type { ReactElement } from "react";

import { OptionRow } from "@/components/OptionRow";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { joinDetails } from "@/lib/text";
import { formatTime, isTimeZoneSupported, toLocalDateTime } from "@/lib/time";

import type { TimeZoneOption } from "../model/timeZoneOptions";

interface TimeZoneRowProps {
  option: TimeZoneOption;
  onSelect: (timeZone: string) => void;
}

export function TimeZoneRow({ option, onSelect }: TimeZoneRowProps): ReactElement {
  const nowMs = useNowMs();
  const settings = useTimeSettings();
  const { timeZone, city, description } = option;
  const localTime =
    isTimeZoneSupported(timeZone) && formatTime(toLocalDateTime(nowMs, timeZone).time, settings);

  return (
    <OptionRow
      title={city}
      subtitle={joinDetails(localTime, description)}
      isSelected={timeZone === settings.timeZone}
      onPress={() => onSelect(timeZone)}
    />
  );
}
