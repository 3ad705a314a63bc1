import {
  buildAssignment,
  buildCalendarEvent,
  buildClassSession,
  buildCourse,
} from "@test/support/builders";
import { pressButton, pressControl } from "@test/support/interactions";
import { renderApp, type RenderAppOptions } from "@test/support/renderApp";
import { runAndSettle } from "@test/support/timers";
import { fireEvent, screen } from "@testing-library/react-native";

const course = buildCourse({ name: "Biology" });
const lecture = buildClassSession({ courseId: course.id });
const MONDAY_LECTURE = "Biology lecture, Monday, 10:00 – 11:15 AM";

function renderCalendar(rows: RenderAppOptions["rows"] = {}) {
  return renderApp({ url: "/calendar", rows: { courses: [course], ...rows } });
}

function setPhoneCalendar(settings: object) {
  jest
    .requireMock("expo-localization")
    .getCalendars.mockReturnValue([{ firstWeekday: 2, ...settings }]);
}

test("the week starts on the phone's first weekday", async () => {
  setPhoneCalendar({ firstWeekday: 1 });

  await renderCalendar();

  expect(screen.getByText("Oct 4 – Oct 10")).toBeOnTheScreen();
});

test("times follow the phone's 24-hour setting", async () => {
  setPhoneCalendar({ uses24hourClock: true });

  await renderCalendar({ events: [buildCalendarEvent()] });

  expect(
    screen.getByRole("button", { name: "Study group, Wednesday, 15:00 – 16:30" }),
  ).toBeOnTheScreen();
});

test("an empty week says how to add an event", async () => {
  await renderCalendar();

  expect(screen.getByText("Tap any time slot to add an event.")).toBeOnTheScreen();
});

test("a day with three deadlines shows the first and +2", async () => {
  await renderCalendar({
    assignments: [1, 2, 3].map(() => buildAssignment({ courseId: course.id })),
  });

  expect(screen.getByRole("button", { name: /^Problem set 4 and 2 more/ })).toHaveTextContent(
    "Set 4+2",
  );
});

test("a due marker opens its assignment", async () => {
  const assignment = buildAssignment({ courseId: course.id });
  const { getPathname } = await renderCalendar({ assignments: [assignment] });

  await pressButton(/^Problem set 4/);

  expect(getPathname()).toBe(`/assignment/${assignment.id}`);
});

test("a double tap on a due marker opens its assignment once", async () => {
  const { getPathname } = await renderCalendar({
    assignments: [buildAssignment({ courseId: course.id })],
  });
  const marker = screen.getByRole("button", { name: /^Problem set 4/ });
  await runAndSettle(() => {
    fireEvent.press(marker);
    fireEvent.press(marker);
  });

  await pressButton("Back");

  expect(getPathname()).toBe("/calendar");
});

test("No class this day skips that date only", async () => {
  const { api } = await renderCalendar({ sessions: [lecture] });
  await pressButton(MONDAY_LECTURE);

  await pressButton("No class this day");

  expect(api.account.planner.sessions[0]?.skippedDates).toEqual(["2026-10-05"]);
});

test("Undo restores a skipped class", async () => {
  await renderCalendar({ sessions: [lecture] });
  await pressButton(MONDAY_LECTURE);
  await pressButton("No class this day");

  await pressButton("Undo");

  expect(screen.getByRole("button", { name: MONDAY_LECTURE })).toBeOnTheScreen();
});

test("Undo keeps a date that another device has skipped since", async () => {
  const { api } = await renderCalendar({ sessions: [lecture] });
  await pressButton(MONDAY_LECTURE);
  await pressButton("No class this day");
  const sessions = [{ ...lecture, skippedDates: ["2026-10-05", "2026-10-07"] }];
  await runAndSettle(() => api.account.saveRows({ sessions }));

  await pressButton("Undo");

  expect(api.account.planner.sessions[0]?.skippedDates).toEqual(["2026-10-07"]);
});

test("a class's sheet says when another device deleted it", async () => {
  const { api } = await renderCalendar({ sessions: [lecture] });
  await pressButton(MONDAY_LECTURE);

  await runAndSettle(() => api.account.deleteRow("sessions", lecture.id));

  expect(screen.getByRole("heading", { name: "This class is gone" })).toBeOnTheScreen();
});

test("the month lists the selected day's classes", async () => {
  await renderCalendar({ sessions: [lecture] });
  await pressControl("tab", "Month");

  await pressButton(/^Monday, October 19/);

  expect(screen.getByRole("button", { name: MONDAY_LECTURE })).toBeOnTheScreen();
});
