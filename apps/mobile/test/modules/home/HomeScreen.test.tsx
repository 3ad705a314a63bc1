import {
  buildAssignment,
  buildCalendarEvent,
  buildClassSession,
  buildCourse,
} from "@test/support/builders";
import { pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, returnToForeground } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import type { Assignment, CalendarEvent, ClassSession } from "@/api/generated";
import { DOUBLE_TAP_INTERVAL_MS } from "@/lib/DoubleTapGuardProvider";
import { MINUTE_MS } from "@/lib/time";

const TUESDAY = 2;
const course = buildCourse({ name: "Biology" });
const FIVE_OVERDUE = [1, 2, 3, 4, 5].map((day) => ({
  title: `Quiz ${day}`,
  dueAt: `2026-10-0${day}T21:00:00Z`,
}));

function renderAssignments(...fields: Partial<Assignment>[]) {
  const assignments = fields.map((overrides) =>
    buildAssignment({ courseId: course.id, ...overrides }),
  );
  return renderApp({ rows: { courses: [course], assignments } });
}

function renderSession(fields: Partial<ClassSession>) {
  const sessions = [buildClassSession({ courseId: course.id, weekdays: [TUESDAY], ...fields })];
  return renderApp({ rows: { courses: [course], sessions } });
}

function renderEvent(fields: Partial<CalendarEvent>) {
  return renderApp({ rows: { courses: [course], events: [buildCalendarEvent(fields)] } });
}

test("an empty account's prompt opens Add course", async () => {
  const { user, getPathname } = await renderApp();

  await user.press(screen.getByRole("button", { name: "Add your first course" }));

  expect(getPathname()).toBe("/add-course");
});

test("a week without deadlines says so", async () => {
  await renderAssignments();

  expect(screen.getByText("Nothing due")).toBeOnTheScreen();
});

test("at most three overdue items show at first", async () => {
  await renderAssignments(...FIVE_OVERDUE);

  expect(screen.getAllByRole("checkbox")).toHaveLength(3);
});

test("Show all lists every overdue item", async () => {
  const { user } = await renderAssignments(...FIVE_OVERDUE);

  await user.press(screen.getByRole("button", { name: "Show all 5" }));

  expect(screen.getAllByRole("checkbox")).toHaveLength(5);
});

test("selecting a day hides the other days' work", async () => {
  const { user } = await renderAssignments(
    { title: "Essay", dueAt: "2026-10-07T21:00:00Z" },
    { title: "Lab report", dueAt: "2026-10-09T21:00:00Z" },
  );

  await user.press(screen.getByRole("button", { name: "Friday, October 9, 1 due" }));

  expect(screen.getByRole("checkbox")).toHaveAccessibleName("Done: Lab report");
});

test("Add task ignores a selected day that has passed", async () => {
  await renderAssignments();
  await pressButton(/^Tuesday, October 6/);
  jest.setSystemTime(new Date("2026-10-07T14:00:00Z"));
  await returnToForeground();

  await pressButton("Add task");

  expect(screen.getByRole("button", { name: "Due date: Thu, Oct 8" })).toBeOnTheScreen();
});

test.each([
  ["is ignored within", 0, 1],
  ["completes it after", DOUBLE_TAP_INTERVAL_MS, 2],
])(
  "a tap on the next checkbox %s the double-tap interval",
  async (_description, delayMs, expectedCount) => {
    const { api } = await renderAssignments(...FIVE_OVERDUE);
    await pressControl("checkbox", "Done: Quiz 4");
    await advanceTime(delayMs);

    await pressControl("checkbox", "Done: Quiz 5");

    expect(api.listRequests("POST /assignments/{id}/complete")).toHaveLength(expectedCount);
  },
);

test("undated work is counted in one line", async () => {
  await renderAssignments({ dueAt: null }, { dueAt: null });

  expect(screen.getByRole("button", { name: /2 tasks need a date/ })).toBeOnTheScreen();
});

test("an exam beyond the seven days has a countdown", async () => {
  await renderAssignments({ title: "Midterm", kind: "exam", dueAt: "2026-10-20T14:00:00Z" });

  expect(screen.getByText("Midterm in 14 days")).toBeOnTheScreen();
});

test("work becomes overdue while the app is open", async () => {
  await renderAssignments({ dueAt: "2026-10-06T14:00:30Z" });

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole("heading", { name: "Overdue" })).toBeOnTheScreen();
});

test("the date updates when the app returns to the foreground", async () => {
  await renderAssignments();
  jest.setSystemTime(new Date("2026-10-08T14:00:00Z"));

  await returnToForeground();

  expect(screen.getByText("Thursday, October 8")).toBeOnTheScreen();
});

test.each([
  ["08:00", "09:00", "Finished"],
  ["09:30", "10:45", "Happening now"],
  ["10:19", "11:00", "Starts in 19 min"],
  ["13:00", "14:00", "Later today"],
])("at 10:00, a class from %s to %s reads %s", async (startTime, endTime, expected) => {
  await renderSession({ startTime, endTime });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a day without classes shows the next one", async () => {
  await renderSession({ weekdays: [TUESDAY + 1] });

  expect(screen.getByText("Next: Tomorrow")).toBeOnTheScreen();
});

test("today's event opens its sheet", async () => {
  await renderEvent({
    title: "Gym",
    startAt: "2026-10-06T21:00:00Z",
    endAt: "2026-10-06T22:00:00Z",
  });

  await pressButton(/Gym/);

  expect(screen.getByRole("button", { name: "Edit event" })).toBeOnTheScreen();
});

test("an event that spans today reads All day", async () => {
  await renderEvent({ startAt: "2026-10-05T21:00:00Z", endAt: "2026-10-07T21:00:00Z" });

  expect(screen.getByText("All day")).toBeOnTheScreen();
});
