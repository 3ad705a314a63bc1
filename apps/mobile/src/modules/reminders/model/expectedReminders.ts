import type { Assignment, User } from "@/api/generated";
import type { ScheduledPush } from "@/services/PushScheduler";
import { indexRowsById } from "@/sync/model/indexRowsById";
import type { Planner } from "@/sync/model/planner";

import { buildReminderBody, type DisplaySettings } from "./reminderBody";
import { getReminderTimeMs } from "./reminderTime";

/** iOS retains at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const LAST_REMINDER_NOTICE = "Open Sundue to keep your reminders coming.";

interface Reminder {
  assignment: Assignment;
  at: number;
}

/** Returns the reminders that should be scheduled, nearest first. An id is an assignment's id. */
export function computeExpectedReminders(
  { assignments, courses, user }: Pick<Planner, "assignments" | "courses" | "user">,
  settings: DisplaySettings,
  nowMs: number,
): ScheduledPush[] {
  const coursesById = indexRowsById(courses);
  const reminders = listUpcomingReminders(assignments, user, nowMs);
  const isTruncated = reminders.length > MAX_REMINDER_COUNT;

  return reminders.slice(0, MAX_REMINDER_COUNT).map(({ assignment, at }, index) => {
    const { id, title, courseId } = assignment;
    const body = buildReminderBody(assignment, coursesById.get(courseId), at, settings);
    // The remaining reminders are scheduled only when the app next runs.
    const needsNotice = isTruncated && index === MAX_REMINDER_COUNT - 1;
    return { id, at, title, body: needsNotice ? `${body}\n${LAST_REMINDER_NOTICE}` : body };
  });
}

function listUpcomingReminders(
  assignments: readonly Assignment[],
  user: User,
  nowMs: number,
): Reminder[] {
  return assignments
    .map((assignment) => ({ assignment, at: getReminderTimeMs(assignment, user, nowMs) }))
    .filter((reminder): reminder is Reminder => reminder.at !== null)
    .sort((a, b) => a.at - b.at);
}
