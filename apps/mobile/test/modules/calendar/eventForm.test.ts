import {
  createEventFormValues,
  createEventSchema,
  getDefaultStartTime,
  moveEventStart,
} from "@/modules/calendar/model/eventForm";

const TIME_ZONE = "America/New_York";
const schema = createEventSchema(TIME_ZONE);
const values = {
  ...createEventFormValues({ date: "2026-10-26", time: "15:00" }),
  title: "Study group",
};

test("a weekly event keeps its wall-clock time when daylight saving ends", () => {
  const events = schema.parse({ ...values, repeatUntil: "2026-11-02" });

  expect(events.map((event) => event.startAt)).toEqual([
    "2026-10-26T19:00:00.000Z",
    "2026-11-02T20:00:00.000Z",
  ]);
});

test.each([
  ["endTime", "15:00"],
  ["endDate", "2026-10-25"],
  ["title", "  "],
])("%s=%p is an error on that field", (field, value) => {
  const { error } = schema.safeParse({ ...values, [field]: value });

  expect(error?.issues.map((issue) => issue.path)).toEqual([[field]]);
});

test("moving the start keeps the duration, across midnight too", () => {
  const times = moveEventStart(values, { date: "2026-10-26", time: "23:30" });

  expect(times).toMatchObject({ endDate: "2026-10-27", endTime: "00:30" });
});

test("a new event at 01:00 ends at 02:00 when that hour repeats", () => {
  expect(createEventFormValues({ date: "2026-11-01", time: "01:00" }).endTime).toBe("02:00");
});

test.each([
  ["2026-10-06", "14:20", "15:00"],
  ["2026-10-06", "23:20", "23:00"],
  ["2026-10-07", "14:20", "09:00"],
])("an event for %s, added on 2026-10-06 at %s, starts at %s", (date, time, expected) => {
  expect(getDefaultStartTime(date, { date: "2026-10-06", time })).toBe(expected);
});
