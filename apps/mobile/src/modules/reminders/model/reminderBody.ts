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

export type DisplaySettings = Pick<TimeSettings, "timeZone" | "uses24HourClock">;

// Every change rebuilds all bodies, and each due text takes two slow zone conversions.
const dueTextCache = new Map<string, string>();

/** "BIO 101 · Homework · Due tomorrow at 5:00 PM", as read on the day of `deliveryMs`. */
export function buildReminderBody(
  assignment: Assignment,
  course: Course | undefined,
  deliveryMs: number,
  settings: DisplaySettings,
): string {
  const dueMs = getDueMs(assignment);
  const cacheKey = `${dueMs} ${deliveryMs} ${settings.timeZone} ${settings.uses24HourClock}`;
  const dueText = dueTextCache.get(cacheKey) ?? formatDueText(dueMs, deliveryMs, settings);
  dueTextCache.set(cacheKey, dueText);

  return joinDetails(
    course && getCourseLabel(course),
    assignment.kind !== "other" && ASSIGNMENT_KIND_LABELS[assignment.kind],
    dueText,
  );
}

function formatDueText(dueMs: number, deliveryMs: number, settings: DisplaySettings): string {
  const today = toLocalDate(deliveryMs, settings.timeZone);
  const { date, time } = toLocalDateTime(dueMs, settings.timeZone);
  const day = getAdjacentDayName(date, { today })?.toLowerCase() ?? formatDate(date, { today });
  return `Due ${day} at ${formatTime(time, settings)}`;
}
