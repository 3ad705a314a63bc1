import { buildCalendarEvent } from "@test/support/builders";
import { fillField, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { runAndSettle } from "@test/support/timers";
import { fireEvent, screen } from "@testing-library/react-native";

import type { CalendarEvent } from "@/api/generated";
import { HOUR_HEIGHT } from "@/modules/calendar/model/timetable";

const event = buildCalendarEvent({ title: "Study group" });

async function openEvent(fields: Partial<CalendarEvent> = {}) {
  const events = [{ ...event, ...fields }];
  const app = await renderApp({ url: "/calendar", rows: { events }, now: fields.startAt });
  await pressButton(/^Study group/);
  return app;
}

test("an empty slot adds an event at that time", async () => {
  const { api } = await renderApp({ url: "/calendar" });
  const column = screen.getByRole("button", { name: "Add an event on Thursday, October 8" });
  fireEvent(column, "pressIn", { nativeEvent: { locationY: 14.5 * HOUR_HEIGHT } });
  fireEvent.press(column);
  await fillField("Title", "Gym");

  await pressButton("Save");

  expect(api.account.planner.events).toMatchObject([
    { title: "Gym", startAt: "2026-10-08T18:30:00.000Z" },
  ]);
});

test("closing a changed event asks first", async () => {
  await renderApp({ url: "/calendar" });
  await pressButton("Add event");
  await fillField("Title", "Gym");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("an event can be renamed", async () => {
  const { api } = await openEvent();
  await pressButton("Edit event");
  await fillField("Title", "Exam review");

  await pressButton("Save");

  expect(api.account.planner.events).toMatchObject([{ title: "Exam review" }]);
});

test("an event is deleted after confirmation", async () => {
  const { api } = await openEvent();
  await pressButton("Delete event");

  await pressButton("Delete");

  expect(api.account.planner.events).toEqual([]);
});

test.each([
  ["with seconds", "2026-10-07T19:00:30Z", "2026-10-07T20:00:30Z"],
  ["in the second pass of a repeated hour", "2026-11-01T06:30:00Z", "2026-11-01T07:30:00Z"],
])(
  "renaming an event that starts %s sends only the title",
  async (_description, startAt, endAt) => {
    const { api } = await openEvent({ startAt, endAt });
    await pressButton("Edit event");
    await fillField("Title", "Exam review");

    await pressButton("Save");

    expect(api.listRequests("PATCH /events/{id}").map(({ body }) => body)).toEqual([
      { title: "Exam review", updatedAt: expect.any(String) },
    ]);
  },
);

test("an event's sheet says when another device deleted it", async () => {
  const { api } = await openEvent();

  await runAndSettle(() => api.account.deleteRow("events", event.id));

  expect(screen.getByRole("heading", { name: "This event is gone" })).toBeOnTheScreen();
});

test("an edit can be saved as a new event after another device deleted the original", async () => {
  const { api } = await openEvent();
  await pressButton("Edit event");
  await fillField("Note", "Bring the flash cards");
  await runAndSettle(() => api.account.deleteRow("events", event.id));

  await pressButton("Save as a new event");

  expect(api.account.planner.events).toMatchObject([
    { title: "Study group", note: "Bring the flash cards" },
  ]);
});
