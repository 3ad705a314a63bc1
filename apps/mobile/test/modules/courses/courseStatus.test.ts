import { buildAssignment, buildCourse } from "@test/support/builders";

import { findArchivedCourseIds, findPastCourseIds } from "@/modules/courses/model/courseStatus";

const TIME_ZONE = "America/New_York";
const AFTER_END_MS = Date.parse("2026-12-14T12:00Z");
const course = buildCourse({ endDate: "2026-12-11" });
const finalExam = buildAssignment({ courseId: course.id, dueAt: "2026-12-18T14:00:00Z" });

test.each([
  ["2026-12-12T04:59Z", false],
  ["2026-12-12T05:00Z", true],
])("a course is past from local midnight after its end date: %s is %s", (now, expected) => {
  const pastCourseIds = findPastCourseIds([course], [], Date.parse(now), TIME_ZONE);

  expect(pastCourseIds.has(course.id)).toBe(expected);
});

test("a course without an end date is never past", () => {
  const openEnded = buildCourse({ endDate: null });

  expect(findPastCourseIds([openEnded], [], AFTER_END_MS, TIME_ZONE).size).toBe(0);
});

test("an open deadline ahead keeps an ended course current", () => {
  expect(findPastCourseIds([course], [finalExam], AFTER_END_MS, TIME_ZONE).size).toBe(0);
});

test.each([
  ["done", { status: "done" }],
  ["undated", { dueAt: null }],
  ["overdue", { dueAt: "2026-12-01T14:00:00Z" }],
] as const)("work that is %s does not keep an ended course current", (_description, fields) => {
  const assignments = [{ ...finalExam, ...fields }];

  expect(findPastCourseIds([course], assignments, AFTER_END_MS, TIME_ZONE)).toContain(course.id);
});

test.each([
  ["2027-01-01T13:59Z", false],
  ["2027-01-01T14:00Z", true],
])("a course is archived two weeks after it became past: %s is %s", (now, expected) => {
  const archivedIds = findArchivedCourseIds([course], [finalExam], Date.parse(now), TIME_ZONE);

  expect(archivedIds.has(course.id)).toBe(expected);
});
