import { buildAssignment } from "@test/support/builders";

import { groupAssignments } from "@/modules/assignments/model/assignmentGroups";
import { sortByDueTime } from "@/modules/assignments/model/deadlines";
import { describeStatus } from "@/modules/assignments/model/labels";

const NOW_MS = Date.parse("2026-10-06T14:00Z");
const SETTINGS = {
  timeZone: "America/New_York",
  today: "2026-10-06",
  uses24HourClock: false,
  firstWeekday: 1,
};

test("assignments sort by due time, then by title, with undated ones last", () => {
  const sorted = sortByDueTime([
    { title: "Final exam", dueAt: null },
    { title: "Quiz 10", dueAt: "2026-10-09T21:00:00Z" },
    { title: "Quiz 2", dueAt: "2026-10-09T21:00:00.000Z" },
    { title: "Reading", dueAt: "2026-10-08T21:00:00Z" },
  ]);

  expect(sorted.map(({ title }) => title)).toEqual(["Reading", "Quiz 2", "Quiz 10", "Final exam"]);
});

test.each([
  [{ dueAt: "2026-10-06T13:59:00Z" }, "overdue"],
  [{ dueAt: "2026-10-13T03:59:00Z" }, "nextSevenDays"],
  [{ dueAt: "2026-10-13T04:00:00Z" }, "later"],
  [{ dueAt: null }, "undated"],
  [{ dueAt: "2026-10-01T13:59:00Z", status: "done" }, "done"],
] as const)("%j is only in the group %s", (fields, expectedGroup) => {
  const groups = groupAssignments([buildAssignment(fields)], NOW_MS, SETTINGS);

  const filledGroups = Object.entries(groups).filter(([, rows]) => rows.length > 0);
  expect(filledGroups.map(([name]) => name)).toEqual([expectedGroup]);
});

test.each([
  [{ dueAt: "2026-10-07T21:00:00Z" }, "Due tomorrow at 5:00 PM"],
  [{ dueAt: "2026-10-10T03:59:00Z" }, "Due in 3 days"],
  [{ dueAt: "2026-10-06T03:59:00Z" }, "Overdue: was due yesterday at 11:59 PM"],
  [{ dueAt: null }, "Needs a date"],
  [{ status: "done", completedAt: "2026-10-01T13:41:00Z" }, "Done on Oct 1 at 9:41 AM"],
] as const)("%j reads %j", (fields, expectedText) => {
  expect(describeStatus(buildAssignment(fields), NOW_MS, SETTINGS)).toBe(expectedText);
});
