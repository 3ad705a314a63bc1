import type { Assignment } from "@/api/generated";
import { useNowMs } from "@/lib/ClockProvider";
import { useUser } from "@/sync/hooks";

import { getReminderTimeMs } from "../model/reminderTime";

/** Returns the epoch milliseconds of the assignment's reminder, or null if none lies ahead. */
export function useReminderTime(assignment: Assignment): number | null {
  return getReminderTimeMs(assignment, useUser(), useNowMs());
}
