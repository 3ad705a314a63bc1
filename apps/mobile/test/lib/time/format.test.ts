import { formatRelativeDate, formatTimeRange, formatTimeZone, formatWeekdays } from "@/lib/time";

test.each([
  ["2026-10-05", "Yesterday"],
  ["2026-10-06", "Today"],
  ["2026-10-07", "Tomorrow"],
  ["2026-10-12", "Mon 12"],
  ["2026-10-13", "Oct 13"],
  ["2026-10-02", "Oct 2"],
  ["2027-01-15", "Jan 15, 2027"],
])("on 2026-10-06, %s reads %s", (date, expected) => {
  expect(formatRelativeDate(date, { today: "2026-10-06" })).toBe(expected);
});

test.each([
  ["10:00", "11:15", false, "10:00 – 11:15 AM"],
  ["11:30", "12:45", false, "11:30 AM – 12:45 PM"],
  ["10:00", "00:00", false, "10:00 AM – 12:00 AM"],
  ["09:30", "13:00", true, "09:30 – 13:00"],
])("%s to %s with uses24HourClock=%s reads %s", (start, end, uses24HourClock, expected) => {
  expect(formatTimeRange(start, end, { uses24HourClock })).toBe(expected);
});

test("weekdays are listed from Monday to Sunday", () => {
  expect(formatWeekdays([7, 3, 1])).toBe("Mon, Wed, Sun");
});

test("a time zone reads as its city", () => {
  expect(formatTimeZone("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});
