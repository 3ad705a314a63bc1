import { buildClassSession } from "@test/support/builders";

import type { ClassSession } from "@/api/generated";
import { toIsoInstant } from "@/lib/time";
import {
  expandSessionOccurrences,
  findNextOccurrence,
  listSkippedOccurrences,
} from "@/modules/courses/model/sessionOccurrences";

const TERM = { startDate: "2026-09-07", endDate: "2026-12-11" };

function listOccurrenceDates(fields: Partial<ClassSession>, firstDate: string, lastDate: string) {
  const session = buildClassSession({ ...TERM, ...fields });
  return expandSessionOccurrences([session], firstDate, lastDate).map(({ date }) => date);
}

describe("expandSessionOccurrences", () => {
  test("lists each chosen weekday in the range", () => {
    const dates = listOccurrenceDates({ weekdays: [1, 3, 7] }, "2026-10-05", "2026-10-11");

    expect(dates).toEqual(["2026-10-05", "2026-10-07", "2026-10-11"]);
  });

  test("includes the session's start and end dates and nothing beyond them", () => {
    const session = { weekdays: [1], startDate: "2026-10-05", endDate: "2026-10-12" };

    const dates = listOccurrenceDates(session, "2026-09-01", "2026-11-01");

    expect(dates).toEqual(["2026-10-05", "2026-10-12"]);
  });

  test("keeps the wall-clock time across a daylight-saving change", () => {
    const session = buildClassSession({
      weekdays: [1],
      startTime: "10:00",
      startDate: "2024-07-15",
      endDate: "2024-10-18",
    });

    const occurrences = expandSessionOccurrences([session], "2024-09-23", "2024-09-30");

    expect(
      occurrences.map(({ date }) => toIsoInstant(date, session.startTime, "Pacific/Auckland")),
    ).toEqual(["2024-09-22T22:00:00.000Z", "2024-09-29T21:00:00.000Z"]);
  });

  test("alternates weeks across a year with 53 ISO weeks", () => {
    const session = {
      weekdays: [1],
      intervalWeeks: 2,
      startDate: "2026-12-21",
      endDate: "2027-03-01",
    };

    const dates = listOccurrenceDates(session, "2026-12-21", "2027-01-18");

    expect(dates).toEqual(["2026-12-21", "2027-01-04", "2027-01-18"]);
  });

  test("counts alternate weeks from the first occurrence, not from the start date", () => {
    const session = { weekdays: [1], intervalWeeks: 2, startDate: "2026-09-09" };

    const dates = listOccurrenceDates(session, "2026-09-07", "2026-09-30");

    expect(dates).toEqual(["2026-09-14", "2026-09-28"]);
  });

  test("keeps the weekdays of an alternate-week session in the same week", () => {
    const session = { weekdays: [1, 3], intervalWeeks: 2, startDate: "2026-09-08" };

    const dates = listOccurrenceDates(session, "2026-09-07", "2026-09-27");

    expect(dates).toEqual(["2026-09-09", "2026-09-21", "2026-09-23"]);
  });

  test("omits skipped dates", () => {
    const session = { weekdays: [1, 3], skippedDates: ["2026-10-05"] };

    const dates = listOccurrenceDates(session, "2026-10-05", "2026-10-11");

    expect(dates).toEqual(["2026-10-07"]);
  });

  test("orders a day's occurrences by start time", () => {
    const afternoon = buildClassSession({
      ...TERM,
      weekdays: [1],
      startTime: "14:00",
      endTime: "15:00",
    });
    const morning = buildClassSession({ ...TERM, weekdays: [1], startTime: "09:00" });

    const occurrences = expandSessionOccurrences([afternoon, morning], "2026-10-05", "2026-10-05");

    expect(occurrences.map(({ session }) => session)).toEqual([morning, afternoon]);
  });
});

test.each([
  ["11:00", "2026-10-05"],
  ["11:15", "2026-10-07"],
])("on Monday at %s, the next 10:00-11:15 class is on %s", (time, expectedDate) => {
  const session = buildClassSession({
    ...TERM,
    weekdays: [1, 3],
    startTime: "10:00",
    endTime: "11:15",
  });

  const occurrence = findNextOccurrence([session], { date: "2026-10-05", time });

  expect(occurrence?.date).toBe(expectedDate);
});

test("a skipped date outside the session's weekdays is not listed", () => {
  const session = buildClassSession({
    ...TERM,
    weekdays: [3],
    skippedDates: ["2026-10-05", "2026-10-07"],
  });

  expect(listSkippedOccurrences([session])).toEqual([{ session, date: "2026-10-07" }]);
});
