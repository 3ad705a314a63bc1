import type { Assignment, Course } from "@/api/generated";
import { joinDetails } from "@/lib/text";
import {
  formatDate,
  formatTime,
  getAdjacentDayName,
  type TimeSettings,
  toLocalDate,
  toLocalDateTime,
} from "@/lib/time";
import { getDueMs } from "@/modules/assignments/model/deadlines";
import { ASSIGNMENT_KIND_LABELS } from "@/modules/assignments/model/labels";
import { getCourseLabel } from "@/modules/courses/model/labels";
import type { ScheduledPush } from "@/services/PushScheduler";
import { indexRowsById } from "@/sync/model/indexRowsById";
import type { Planner } from "@/sync/model/planner";

import { getReminderTimeMs } from "./reminderTime";

/** iOS retains at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

type DisplaySettings = Pick<TimeSettings, "timeZone" | "uses24HourClock">;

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
      body: buildBody(assignment, coursesById.get(assignment.courseId), at, settings),
    }));
}

/** "BIO 101 · Homework · Due tomorrow at 5:00 PM", as read on the day of `deliveryMs`. */
function buildBody(
  assignment: Assignment,
  course: Course | undefined,
  deliveryMs: number,
  settings: DisplaySettings,
): string {
  const today = toLocalDate(deliveryMs, settings.timeZone);
  const { date, time } = toLocalDateTime(getDueMs(assignment), settings.timeZone);
  const day = getAdjacentDayName(date, { today })?.toLowerCase() ?? formatDate(date, { today });
  return joinDetails(
    course && getCourseLabel(course),
    assignment.kind !== "other" && ASSIGNMENT_KIND_LABELS[assignment.kind],
    `Due ${day} at ${formatTime(time, settings)}`,
  );
}
