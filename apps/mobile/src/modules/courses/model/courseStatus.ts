import type { Assignment, Course } from "@/api/generated";
import { DAY_MS, toLocalDate } from "@/lib/time";

const ARCHIVE_DELAY_MS = 14 * DAY_MS;

/** A course is past once its end date has passed and none of its open deadlines lies ahead. */
export function findPastCourseIds(
  courses: readonly Course[],
  assignments: readonly Assignment[],
  nowMs: number,
  timeZone: string,
): Set<string> {
  const today = toLocalDate(nowMs, timeZone);
  const endedCourses = courses.filter(({ endDate }) => endDate !== null && endDate < today);
  const pastCourseIds = new Set(endedCourses.map((course) => course.id));

  for (const { courseId, status, dueAt } of assignments) {
    if (status === "open" && pastCourseIds.has(courseId) && dueAt && Date.parse(dueAt) > nowMs) {
      pastCourseIds.delete(courseId);
    }
  }
  return pastCourseIds;
}

/** A course is archived once it has been past for two weeks. Home omits its overdue work. */
export function findArchivedCourseIds(
  courses: readonly Course[],
  assignments: readonly Assignment[],
  nowMs: number,
  timeZone: string,
): Set<string> {
  return findPastCourseIds(courses, assignments, nowMs - ARCHIVE_DELAY_MS, timeZone);
}
