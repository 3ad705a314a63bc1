import type { Assignment, ClassSession, Course } from "@/api/generated";
import { groupBy } from "@/lib/groupBy";
import { getDueMs, isOverdue } from "@/modules/assignments/model/deadlines";

import { sortSessions } from "./sessionOrder";

export interface CourseProgress {
  totalCount: number;
  doneCount: number;
  openCount: number;
  overdueCount: number;
  /** The open assignment whose deadline is the nearest ahead. */
  nextAssignment: Assignment | undefined;
}

export interface CourseSummary extends CourseProgress {
  course: Course;
  /** The class time that the course's card shows. */
  mainSession: ClassSession | undefined;
}

export function summarizeCourses(
  courses: readonly Course[],
  assignments: readonly Assignment[],
  sessions: readonly ClassSession[],
  nowMs: number,
): CourseSummary[] {
  const classes = sortSessions(sessions).filter(({ kind }) => kind !== "office_hours");
  const classesByCourse = groupBy(classes, ({ courseId }) => courseId);
  const assignmentsByCourse = groupBy(assignments, ({ courseId }) => courseId);

  return courses.map((course) => ({
    course,
    mainSession: classesByCourse.get(course.id)?.[0],
    ...measureProgress(assignmentsByCourse.get(course.id) ?? [], nowMs),
  }));
}

export function measureProgress(assignments: readonly Assignment[], nowMs: number): CourseProgress {
  const open = assignments.filter(({ status }) => status === "open");
  const upcoming = open.filter((item) => item.dueAt !== null && !isOverdue(item, nowMs));
  const nextDueMs = Math.min(...upcoming.map(getDueMs));

  return {
    totalCount: assignments.length,
    doneCount: assignments.length - open.length,
    openCount: open.length,
    overdueCount: open.filter((item) => isOverdue(item, nowMs)).length,
    nextAssignment: upcoming.find((item) => getDueMs(item) === nextDueMs),
  };
}

/** Returns the term when every course that names one names the same. */
export function findCommonTerm(courses: readonly Course[]): string | undefined {
  const terms = courses.flatMap(({ term }) => term ?? []);
  return new Set(terms).size === 1 ? terms[0] : undefined;
}
