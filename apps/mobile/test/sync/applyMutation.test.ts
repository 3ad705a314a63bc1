import {
  buildAssignment,
  buildCalendarEvent,
  buildClassSession,
  buildCourse,
  buildCourseModule,
  buildPlanner,
  buildResource,
  NOW,
} from "@test/support/builders";

import { zSyncResponse } from "@/api/generated/zod.gen";
import { applyMutation } from "@/sync/model/applyMutation";
import type { Mutation } from "@/sync/model/mutation";
import { buildCreate, buildDelete, buildStatusChange, buildUpdate } from "@/sync/mutationBuilders";

const course = buildCourse();
const courseId = course.id;
const courseModule = buildCourseModule({ courseId });
const assignment = buildAssignment({ courseId, moduleId: courseModule.id });
const otherCourse = buildCourse({ name: "Chemistry" });
const otherAssignment = buildAssignment({ courseId: otherCourse.id });
const personalEvent = buildCalendarEvent();
const planner = buildPlanner({
  courses: [course, otherCourse],
  sessions: [buildClassSession({ courseId })],
  assignments: [assignment, otherAssignment],
  modules: [courseModule],
  resources: [buildResource({ courseId, moduleId: courseModule.id })],
  events: [buildCalendarEvent({ courseId }), personalEvent],
});

function applyToPlanner(mutation: Mutation) {
  return applyMutation(planner, { mutation, updatedAt: NOW });
}

test.each([
  buildCreate("courses", { name: "Ecology", color: course.color, code: undefined }),
  buildCreate("assignments", { courseId, title: "Lab", kind: "other" }),
  buildCreate("modules", { courseId, title: "Cells", position: 1 }),
  buildCreate("resources", { courseId, title: "Slides" }),
  buildCreate("events", { title: "Shift", startAt: NOW, endAt: NOW }),
  buildCreate("sessions", {
    courseId,
    kind: "lab",
    weekdays: [2],
    startTime: "14:00",
    endTime: "16:00",
    startDate: "2026-09-01",
    endDate: "2026-12-01",
  }),
])("a new row in $type has every field of the server's schema", (mutation) => {
  const rows = applyToPlanner(mutation)[mutation.type];

  expect(zSyncResponse.shape[mutation.type].parse(rows).at(-1)?.id).toBe(mutation.rowId);
});

test("deleting a course removes its items and no others", () => {
  expect(applyToPlanner(buildDelete("courses", courseId))).toMatchObject({
    courses: [otherCourse],
    sessions: [],
    assignments: [otherAssignment],
    modules: [],
    resources: [],
    events: [personalEvent],
  });
});

test("deleting a module keeps its assignments and resources without the link", () => {
  expect(applyToPlanner(buildDelete("modules", courseModule.id))).toMatchObject({
    assignments: [{ id: assignment.id, moduleId: null }, otherAssignment],
    resources: [{ moduleId: null }],
  });
});

test("completing an assignment keeps the identity of other rows and tables", () => {
  const result = applyToPlanner(buildStatusChange(assignment.id, "done"));

  expect(result.assignments[1]).toBe(otherAssignment);
  expect(result.courses).toBe(planner.courses);
});

test.each([
  [{ dueAt: null }, NOW],
  [{ kind: "exam" as const }, NOW],
  [{ notes: "Q1-9" }, assignment.scheduleChangedAt],
])("updating %j sets scheduleChangedAt to %s", (changes, expected) => {
  const result = applyToPlanner(buildUpdate("assignments", assignment, changes));

  expect(result.assignments[0]?.scheduleChangedAt).toBe(expected);
});

test("an item of a course that no longer exists is not shown", () => {
  const create = buildCreate("resources", { courseId: buildCourse().id, title: "Slides" });

  expect(applyToPlanner(create)).toBe(planner);
});

test("a create of a row that is already pulled changes nothing", () => {
  const create = {
    ...buildCreate("courses", { name: "Old", color: course.color }),
    rowId: courseId,
  };

  expect(applyToPlanner(create)).toBe(planner);
});
