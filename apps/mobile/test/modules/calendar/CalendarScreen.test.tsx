import {
  buildAssignment,
  buildCalendarEvent,
  buildClassSession,
  buildCourse,
} from "@test/support/builders";
import { renderApp, type RenderAppOptions } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { fireEvent, screen } from "@testing-library/react-native";

import { HOUR_HEIGHT } from "@/modules/calendar/model/timetable";

const course = buildCourse({ name: "Biology" });
const lecture = buildClassSession({ courseId: course.id });
const MONDAY_LECTURE = "Biology lecture, Monday, 10:00 – 11:15 AM";

async function renderCalendar(rows: RenderAppOptions["rows"] = {}) {
  const app = await renderApp({ url: "/calendar", rows: { courses: [course], ...rows } });
  async function pressButton(name: string | RegExp) {
    await app.user.press(screen.getByRole("button", { name }));
    await advanceTime();
  }
  return { ...app, pressButton };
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

test("Today returns from another week", async () => {
  const { pressButton } = await renderCalendar();
  await pressButton("Next week");

  await pressButton("Today");

  expect(screen.getByText("Oct 5 – Oct 11")).toBeOnTheScreen();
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
  const { pressButton, getPathname } = await renderCalendar({ assignments: [assignment] });

  await pressButton(/^Problem set 4/);

  expect(getPathname()).toBe(`/assignment/${assignment.id}`);
});

test("No class this day skips that date only", async () => {
  const { api, pressButton } = await renderCalendar({ sessions: [lecture] });
  await pressButton(MONDAY_LECTURE);

  await pressButton("No class this day");

  expect(api.account.planner.sessions[0]?.skippedDates).toEqual(["2026-10-05"]);
});

test("Undo restores a skipped class", async () => {
  const { pressButton } = await renderCalendar({ sessions: [lecture] });
  await pressButton(MONDAY_LECTURE);
  await pressButton("No class this day");

  await pressButton("Undo");

  expect(screen.getByRole("button", { name: MONDAY_LECTURE })).toBeOnTheScreen();
});

test("an empty slot adds an event at that time", async () => {
  const { api, pressButton } = await renderCalendar();
  const column = screen.getByRole("button", { name: "Add an event on Thursday, October 8" });
  fireEvent(column, "pressIn", { nativeEvent: { locationY: 14.5 * HOUR_HEIGHT } });
  fireEvent.press(column);
  fireEvent.changeText(screen.getByLabelText("Title"), "Gym");
  await advanceTime();

  await pressButton("Save");

  expect(api.account.planner.events).toMatchObject([
    { title: "Gym", startAt: "2026-10-08T18:30:00.000Z" },
  ]);
});

test("closing a changed event asks first", async () => {
  const { user, pressButton } = await renderCalendar();
  await pressButton("Add event");
  await user.paste(screen.getByLabelText("Title"), "Gym");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("an event can be renamed", async () => {
  const { api, user, pressButton } = await renderCalendar({ events: [buildCalendarEvent()] });
  await pressButton(/^Study group/);
  await pressButton("Edit event");
  await user.paste(screen.getByLabelText("Title"), "Exam review");

  await pressButton("Save");

  expect(api.account.planner.events).toMatchObject([{ title: "Exam review" }]);
});

test("an event is deleted after confirmation", async () => {
  const { api, pressButton } = await renderCalendar({ events: [buildCalendarEvent()] });
  await pressButton(/^Study group/);
  await pressButton("Delete event");

  await pressButton("Delete");

  expect(api.account.planner.events).toEqual([]);
});

test("the month lists the selected day's classes", async () => {
  const { user, pressButton } = await renderCalendar({ sessions: [lecture] });
  await user.press(screen.getByRole("tab", { name: "Month" }));

  await pressButton(/^Monday, October 19/);

  expect(screen.getByRole("button", { name: MONDAY_LECTURE })).toBeOnTheScreen();
});
