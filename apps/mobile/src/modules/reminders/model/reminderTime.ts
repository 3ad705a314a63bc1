import type { Assignment, User } from "@/api/generated";
import { HOUR_MS } from "@/lib/time";
import { getDueMs } from "@/modules/assignments/model/deadlines";

export const FALLBACK_LEAD_HOURS = 2;

type ReminderSettings = Pick<User, "reminderLeadHours" | "updatedAt">;

/** Returns the time of the assignment's reminder, or null if none lies ahead. */
export function getReminderTimeMs(
  assignment: Assignment,
  settings: ReminderSettings,
  nowMs: number,
): number | null {
  const { status, kind, dueAt, scheduleChangedAt } = assignment;
  if (status === "done" || dueAt === null) {
    return null;
  }

  const dueMs = getDueMs(assignment);
  const leadHours = settings.reminderLeadHours[kind === "project" ? "other" : kind];
  const regularMs = dueMs - leadHours * HOUR_MS;
  const fallbackMs = dueMs - FALLBACK_LEAD_HOURS * HOUR_MS;
  if (regularMs > nowMs) {
    return regularMs;
  }
  if (fallbackMs <= nowMs) {
    return null;
  }

  // A new due date, kind or lead time can put the regular time in the past, where it never fires.
  const changedMs = Math.max(Date.parse(scheduleChangedAt), Date.parse(settings.updatedAt));
  return changedMs >= regularMs ? fallbackMs : null;
}
