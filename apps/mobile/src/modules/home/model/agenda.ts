import type { Assignment, Course } from "@/api/generated";
import { addDays, getDayStartMs, listDayRanges, toLocalDate } from "@/lib/time";
import { getDueMs, isOverdue, sortByDueTime } from "@/modules/assignments/model/deadlines";
import { type DueDay, groupByDueDay } from "@/modules/assignments/model/dueDays";
import { findArchivedCourseIds } from "@/modules/courses/model/courseStatus";

const UPCOMING_DAY_COUNT = 7;

/** The open work that Home shows. */
export interface Agenda {
  overdue: Assignment[];
  /** Today and the following six days, without the overdue work. */
  upcomingDays: DueDay[];
  /** The next exam, when it is due after `upcomingDays`. */
  distantExam: Assignment | undefined;
  undated: Assignment[];
}

export function buildAgenda(
  courses: readonly Course[],
  assignments: readonly Assignment[],
  nowMs: number,
  timeZone: string,
): Agenda {
  const archivedCourseIds = findArchivedCourseIds(courses, assignments, nowMs, timeZone);
  const open = assignments.filter(
    ({ status, courseId }) => status === "open" && !archivedCourseIds.has(courseId),
  );
  const ahead = open.filter(
    (assignment) => assignment.dueAt !== null && !isOverdue(assignment, nowMs),
  );

  const today = toLocalDate(nowMs, timeZone);
  const horizonMs = getDayStartMs(addDays(today, UPCOMING_DAY_COUNT), timeZone);
  const [nextExam] = sortByDueTime(ahead.filter(({ kind }) => kind === "exam"));

  return {
    overdue: sortByDueTime(open.filter((assignment) => isOverdue(assignment, nowMs))),
    upcomingDays: groupByDueDay(ahead, listDayRanges(today, UPCOMING_DAY_COUNT, timeZone)),
    distantExam: nextExam && getDueMs(nextExam) >= horizonMs ? nextExam : undefined,
    undated: sortByDueTime(open.filter(({ dueAt }) => dueAt === null)),
  };
}
