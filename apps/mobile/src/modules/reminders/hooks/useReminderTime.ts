import type { Assignment } from "@/api/generated";
import { useNowMs } from "@/lib/ClockProvider";
import { useUser } from "@/sync/hooks";

import { getReminderTimeMs } from "../model/reminderTime";
import { usePushPermission } from "./usePushPermission";

/** Returns the epoch milliseconds of the assignment's reminder, or null if none will fire. */
export function useReminderTime(assignment: Assignment): number | null {
  const { permission } = usePushPermission();
  const reminderMs = getReminderTimeMs(assignment, useUser(), useNowMs());
  return permission === "granted" ? reminderMs : null;
}
