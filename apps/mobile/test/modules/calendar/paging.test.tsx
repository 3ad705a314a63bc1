import { pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, runAndSettle } from "@test/support/timers";
import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, FlatList } from "react-native";

import { MINUTE_MS } from "@/lib/time";
import { MAX_PERIOD_OFFSET } from "@/modules/calendar/model/periods";

// Sunday, October 11, 23:59 in New York.
const END_OF_WEEK = "2026-10-12T03:59:00Z";

function renderCalendar() {
  return renderApp({ url: "/calendar", now: END_OF_WEEK });
}

function scrollToPeriod(offset: number) {
  const x = (MAX_PERIOD_OFFSET + offset) * Dimensions.get("window").width;
  const pager = screen.UNSAFE_getByType(FlatList);
  return runAndSettle(() => fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x } } }));
}

test("a swipe shows the next week", async () => {
  await renderCalendar();

  await scrollToPeriod(1);

  expect(screen.getByText("Oct 12 – Oct 18")).toBeOnTheScreen();
});

test("Today returns from another week", async () => {
  await renderCalendar();
  await pressButton("Next week");

  await pressButton("Today");

  expect(screen.getByText("Oct 5 – Oct 11")).toBeOnTheScreen();
});

test("the current week advances at midnight", async () => {
  await renderCalendar();

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole("button", { name: /^Monday, October 12/ })).toBeOnTheScreen();
});

test("a week that was paged to stays at midnight", async () => {
  await renderCalendar();
  await pressButton("Previous week");

  await advanceTime(MINUTE_MS);

  expect(screen.getByText("Sep 28 – Oct 4")).toBeOnTheScreen();
});

test("a selection of today in the month advances at midnight", async () => {
  await renderCalendar();
  await pressControl("tab", "Month");
  await pressButton(/^Sunday, October 11/);

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole("heading", { name: "Monday, October 12" })).toBeOnTheScreen();
});

test.each([
  ["Previous week", -MAX_PERIOD_OFFSET],
  ["Next week", MAX_PERIOD_OFFSET],
])("%s is disabled at offset %i", async (name, offset) => {
  await renderCalendar();

  await scrollToPeriod(offset);

  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("switching to Week from a month beyond the last week names that week's month", async () => {
  await renderCalendar();
  await pressControl("tab", "Month");
  await scrollToPeriod(MAX_PERIOD_OFFSET);

  await pressControl("tab", "Week");

  expect(screen.getByText("Sep 29 – Oct 5, 2031")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: /^Sep/ })).toBeOnTheScreen();
});
