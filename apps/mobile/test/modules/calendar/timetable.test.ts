import { buildClassSession, buildPlanner } from "@test/support/builders";

import { buildCalendarDays } from "@/modules/calendar/model/calendarDays";
import {
  getInitialScrollOffset,
  getSlotTime,
  HOUR_HEIGHT,
} from "@/modules/calendar/model/timetable";

test.each([
  [6.2, "06:00"],
  [14.6, "14:30"],
  [24, "23:30"],
])("a press %d hours down the column selects %s", (hourCount, expected) => {
  expect(getSlotTime(hourCount * HOUR_HEIGHT)).toBe(expected);
});

test.each([
  ["06:00", 5],
  ["13:30", 13],
])("a week whose first class is at %s opens at hour %i", (startTime, expectedHour) => {
  const sessions = [buildClassSession({ startTime, endTime: "15:00" })];

  const days = buildCalendarDays(buildPlanner({ sessions }), "2026-10-05", 7, "UTC");

  expect(getInitialScrollOffset(days)).toBe(expectedHour * HOUR_HEIGHT);
});
