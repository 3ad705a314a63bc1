import type { ScheduledPush } from "@/services/PushScheduler";
import { indexRowsById } from "@/sync/model/indexRowsById";
import type { Planner } from "@/sync/model/planner";

import { buildReminderBody, type DisplaySettings } from "./reminderBody";
import { getReminderTimeMs } from "./reminderTime";

/** iOS retains at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

/** Returns the reminders that should be scheduled, nearest first. An id is an assignment's id. */
export function computeExpectedReminders(
  { assignments, courses, user }: Pick<Planner, "assignments" | "courses" | "user">,
  settings: DisplaySettings,
  nowMs: number,
): ScheduledPush[] {
  const coursesById = indexRowsById(courses);
  return assignments
    .flatMap((assignment) => {
      const at = getReminderTimeMs(assignment, user, nowMs);
      return at === null ? [] : [{ assignment, at }];
    })
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ assignment, at }) => ({
      id: assignment.id,
      at,
      title: assignment.title,
      body: buildReminderBody(assignment, coursesById.get(assignment.courseId), at, settings),
    }));
}
