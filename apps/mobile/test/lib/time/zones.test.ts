import { HOUR_MS, listDayRanges, toIsoInstant, toLocalDateTime } from "@/lib/time";

test.each([
  ["2024-09-23", "10:00", "Pacific/Auckland", "2024-09-22T22:00:00.000Z"],
  ["2024-09-30", "10:00", "Pacific/Auckland", "2024-09-29T21:00:00.000Z"],
  ["2026-10-25", "23:59", "America/Phoenix", "2026-10-26T06:59:00.000Z"],
  ["2026-11-08", "23:59", "America/Phoenix", "2026-11-09T06:59:00.000Z"],
])("%s %s in %s is %s", (date, time, timeZone, expected) => {
  expect(toIsoInstant(date, time, timeZone)).toBe(expected);
});

test("a winter instant keeps its winter offset when it is read in summer", () => {
  jest.useFakeTimers({ now: new Date("2025-07-01T12:00:00Z") });

  expect(toLocalDateTime("2025-02-25T04:59Z", "America/New_York")).toEqual({
    date: "2025-02-24",
    time: "23:59",
  });
});

test("the day on which daylight saving ends has 25 hours", () => {
  const days = listDayRanges("2026-10-31", 3, "America/New_York");

  expect(days.map((day) => (day.endMs - day.startMs) / HOUR_MS)).toEqual([24, 25, 24]);
});
