import { buildAssignment, buildCourse, NOW } from "@test/support/builders";

import type { Assignment, Course } from "@/api/generated";
import { buildAgenda } from "@/modules/home/model/agenda";

function buildAgendaNow(assignments: Assignment[], courses: Course[] = []) {
  return buildAgenda(courses, assignments, Date.parse(NOW), "America/New_York");
}

function listUpcoming(assignments: Assignment[]) {
  return buildAgendaNow(assignments).upcomingDays.flatMap((day) => day.assignments);
}

test("upcoming work is ordered by due time", () => {
  const evening = buildAssignment({ dueAt: "2026-10-07T23:00:00Z" });
  const morning = buildAssignment({ dueAt: "2026-10-07T13:00:00Z" });

  expect(listUpcoming([evening, morning])).toEqual([morning, evening]);
});

test("the seven days end at local midnight", () => {
  const lastMinute = buildAssignment({ dueAt: "2026-10-13T03:59:00Z" });
  const eighthDay = buildAssignment({ dueAt: "2026-10-13T04:00:00Z" });

  expect(listUpcoming([lastMinute, eighthDay])).toEqual([lastMinute]);
});

test("finished work is not upcoming", () => {
  expect(listUpcoming([buildAssignment({ status: "done" })])).toEqual([]);
});

test("work that was due earlier today is not upcoming", () => {
  expect(listUpcoming([buildAssignment({ dueAt: "2026-10-06T13:00:00Z" })])).toEqual([]);
});

test.each([
  ["2026-09-25", 1],
  ["2026-09-20", 0],
])("a course that ended on %s has %i overdue items on October 6", (endDate, expectedCount) => {
  const course = buildCourse({ endDate });
  const missed = buildAssignment({ courseId: course.id, dueAt: "2026-09-18T21:00:00Z" });

  expect(buildAgendaNow([missed], [course]).overdue).toHaveLength(expectedCount);
});

test("the next exam is counted down when it is beyond the seven days", () => {
  const final = buildAssignment({ kind: "exam", dueAt: "2026-12-10T14:00:00Z" });
  const midterm = buildAssignment({ kind: "exam", dueAt: "2026-10-20T14:00:00Z" });

  expect(buildAgendaNow([final, midterm]).distantExam).toBe(midterm);
});

test("no exam is counted down while the next one is within the seven days", () => {
  const final = buildAssignment({ kind: "exam", dueAt: "2026-12-10T14:00:00Z" });
  const midterm = buildAssignment({ kind: "exam", dueAt: "2026-10-08T14:00:00Z" });

  expect(buildAgendaNow([final, midterm]).distantExam).toBeUndefined();
});
