import { buildAssignment, buildCalendarEvent, buildPlanner } from "@test/support/builders";

import { buildCalendarDays } from "@/modules/calendar/model/calendarDays";

function buildDays(rows: Parameters<typeof buildPlanner>[0]) {
  return buildCalendarDays(buildPlanner(rows), "2026-10-05", 3, "America/New_York");
}

function listMinuteRanges(startAt: string, endAt: string) {
  return buildDays({ events: [buildCalendarEvent({ startAt, endAt })] }).map((day) =>
    day.timedItems.flatMap((item) => [item.startMinute, item.endMinute]),
  );
}

test("an event that crosses midnight appears on both days", () => {
  expect(listMinuteRanges("2026-10-05T23:00-04:00", "2026-10-06T01:00-04:00")).toEqual([
    [1380, 1440],
    [0, 60],
    [],
  ]);
});

test("an event that spans days fills the day between", () => {
  expect(listMinuteRanges("2026-10-05T20:00-04:00", "2026-10-07T10:00-04:00")).toEqual([
    [1200, 1440],
    [0, 1440],
    [0, 600],
  ]);
});

test("an event that ends at midnight does not appear on the next day", () => {
  expect(listMinuteRanges("2026-10-05T23:00-04:00", "2026-10-06T00:00-04:00")).toEqual([
    [1380, 1440],
    [],
    [],
  ]);
});

test("an event keeps its wall-clock position on the day that daylight saving ends", () => {
  const events = [
    buildCalendarEvent({ startAt: "2026-11-01T10:00-05:00", endAt: "2026-11-01T11:00-05:00" }),
  ];

  const [day] = buildCalendarDays(buildPlanner({ events }), "2026-11-01", 1, "America/New_York");

  expect(day?.timedItems).toMatchObject([{ startMinute: 600, endMinute: 660 }]);
});

test("a deadline falls on its day in the profile's time zone", () => {
  const days = buildDays({ assignments: [buildAssignment({ dueAt: "2026-10-06T03:59:00Z" })] });

  expect(days.map((day) => day.assignments.length)).toEqual([1, 0, 0]);
});

test("a crowded day lists exams first and finished work last", () => {
  const finished = buildAssignment({ status: "done", dueAt: "2026-10-05T12:00:00Z" });
  const homework = buildAssignment({ dueAt: "2026-10-05T13:00:00Z" });
  const exam = buildAssignment({ kind: "exam", dueAt: "2026-10-05T19:00:00Z" });

  const [monday] = buildDays({ assignments: [finished, homework, exam] });

  expect(monday?.assignments).toEqual([exam, homework, finished]);
});
