import { useCalendars } from "expo-localization";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from "react";

import { MINUTE_MS, type TimeSettings, toLocalDate } from "./time";
import { useOnForeground } from "./useOnForeground";
import { useRequiredContext } from "./useRequiredContext";

const ISO_MONDAY = 1;
const ISO_SUNDAY = 7;

const NowContext = createContext<number | null>(null);
const TimeSettingsContext = createContext<TimeSettings | null>(null);

/** Supplies the current time, and the settings that display it in `timeZone`. */
export function ClockProvider({
  timeZone,
  children,
}: PropsWithChildren<{ timeZone: string }>): ReactElement {
  const nowMs = useMinuteClock();
  const [calendar] = useCalendars();
  const uses24HourClock = calendar.uses24hourClock ?? false;
  const firstWeekday = toIsoWeekday(calendar.firstWeekday);
  const today = toLocalDate(nowMs, timeZone);

  const settings = useMemo(
    () => ({ timeZone, uses24HourClock, firstWeekday, today }),
    [timeZone, uses24HourClock, firstWeekday, today],
  );

  return (
    <TimeSettingsContext value={settings}>
      <NowContext value={nowMs}>{children}</NowContext>
    </TimeSettingsContext>
  );
}

/** Returns epoch milliseconds that update each minute and on return to the foreground. */
export function useNowMs(): number {
  return useRequiredContext(NowContext, "ClockProvider");
}

/** Returns a value that is stable until the day or a setting changes. */
export function useTimeSettings(): TimeSettings {
  return useRequiredContext(TimeSettingsContext, "ClockProvider");
}

function useMinuteClock(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setTimeout(() => setNowMs(Date.now()), MINUTE_MS - (nowMs % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [nowMs]);
  useOnForeground(() => setNowMs(Date.now()));

  return nowMs;
}

/** Converts from expo-localization's numbering, in which 1 is Sunday. */
function toIsoWeekday(weekday: number | null): number {
  if (weekday === null) {
    return ISO_MONDAY;
  }
  return weekday === 1 ? ISO_SUNDAY : weekday - 1;
}
