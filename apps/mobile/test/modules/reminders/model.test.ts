import { buildAssignment, buildCourse, buildUser, NOW } from "@test/support/builders";

import type { Assignment, User } from "@/api/generated";
import { computeExpectedReminders } from "@/modules/reminders/model/expectedReminders";
import { formatLeadTimeRange } from "@/modules/reminders/model/leadTimes";

const DUE_IN_SIX_HOURS = "2026-10-06T20:00:00Z";
const course = buildCourse();

function computeReminder(fields: Partial<Assignment>, profile: Partial<User> = {}) {
  const user = buildUser(profile);
  const assignments = [buildAssignment({ courseId: course.id, ...fields })];
  const settings = { timeZone: user.timeZone, uses24HourClock: false };
  const planner = { assignments, courses: [course], user };
  return computeExpectedReminders(planner, settings, Date.parse(NOW))[0];
}

test.each([
  ["homework", "2026-10-08T21:00:00Z"],
  ["quiz", "2026-10-07T21:00:00Z"],
  ["exam", "2026-10-06T21:00:00Z"],
  ["other", "2026-10-08T21:00:00Z"],
] as const)("kind %s due on October 9 at 21:00Z is reminded at %s", (kind, expected) => {
  expect(computeReminder({ kind, dueAt: "2026-10-09T21:00:00Z" })?.at).toBe(Date.parse(expected));
});

test("a project uses the lead time of other", () => {
  const reminder = computeReminder(
    { kind: "project", dueAt: "2026-10-09T21:00:00Z" },
    { reminderLeadHours: { homework: 24, quiz: 48, exam: 72, other: 6 } },
  );

  expect(reminder?.at).toBe(Date.parse("2026-10-09T15:00:00Z"));
});

test("an assignment created or moved after its reminder time is reminded two hours ahead", () => {
  const reminder = computeReminder({ dueAt: DUE_IN_SIX_HOURS, scheduleChangedAt: NOW });

  expect(reminder?.at).toBe(Date.parse("2026-10-06T18:00:00Z"));
});

test("a lead time that moves the reminder into the past falls back to two hours ahead", () => {
  const reminder = computeReminder({ dueAt: DUE_IN_SIX_HOURS }, { updatedAt: NOW });

  expect(reminder?.at).toBe(Date.parse("2026-10-06T18:00:00Z"));
});

test.each<[string, Partial<Assignment>]>([
  ["that is done", { status: "done" }],
  ["without a date", { dueAt: null }],
  ["whose reminder has already fired", { dueAt: DUE_IN_SIX_HOURS }],
  ["created an hour before it is due", { dueAt: "2026-10-06T15:00:00Z", scheduleChangedAt: NOW }],
])("an assignment %s has no reminder", (_, fields) => {
  expect(computeReminder(fields)).toBeUndefined();
});

test.each([
  ["homework", "BIO 101 · Homework · Due tomorrow at 11:59 PM"],
  ["exam", "BIO 101 · Exam · Due Fri, Oct 16 at 11:59 PM"],
  ["other", "BIO 101 · Due tomorrow at 11:59 PM"],
] as const)("the text for kind %s is relative to the day of delivery", (kind, expectedBody) => {
  expect(computeReminder({ kind, dueAt: "2026-10-17T03:59:00Z" })?.body).toBe(expectedBody);
});

test.each([
  [24, 24, "1 day before"],
  [24, 72, "1 to 3 days before"],
  [1, 12, "1 to 12 hours before"],
  [6, 72, "6 hours to 3 days before"],
])("lead times of %i and %i hours read %j", (homework, exam, expected) => {
  expect(formatLeadTimeRange({ homework, quiz: homework, exam, other: homework })).toBe(expected);
});
