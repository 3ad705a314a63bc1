import { useMemo } from "react";

import { useTimeSettings } from "@/lib/ClockProvider";
import type { LocalDate } from "@/lib/time";
import { useRows } from "@/sync/hooks";

import { buildCalendarDays, type CalendarDay } from "../model/calendarDays";

export function useCalendarDays(firstDate: LocalDate, dayCount: number): CalendarDay[] {
  const sessions = useRows("sessions");
  const assignments = useRows("assignments");
  const events = useRows("events");
  const { timeZone } = useTimeSettings();

  return useMemo(
    () => buildCalendarDays({ sessions, assignments, events }, firstDate, dayCount, timeZone),
    [sessions, assignments, events, firstDate, dayCount, timeZone],
  );
}
