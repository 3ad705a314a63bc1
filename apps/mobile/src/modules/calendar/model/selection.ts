import type { ClockTime, LocalDate } from "@/lib/time";

import type { TimedItem } from "./calendarDays";

/** What the calendar's open sheet shows. */
export type CalendarSelection =
  | TimedItem
  | { type: "day"; date: LocalDate }
  | { type: "newEvent"; date: LocalDate; time?: ClockTime };
