import { resolveSessionDraft } from "@/modules/courses/model/sessionDrafts";
import {
  getDefaultSessionDates,
  sessionSchema,
  shiftSessionTimes,
  toSessionFormValues,
} from "@/modules/courses/model/sessionForm";

const TERM = { startDate: "2026-09-07", endDate: "2026-12-11" };
const WEDNESDAY = "2026-10-07";
const validValues = toSessionFormValues({
  ...TERM,
  weekdays: [1],
  startTime: "10:00",
  endTime: "11:15",
});

describe("sessionSchema", () => {
  test.each([
    [{ weekdays: [] }, "weekdays", "Choose at least one day."],
    [{ endTime: "10:00" }, "endTime", "The class must end after it starts."],
    [{ endDate: "2026-09-06" }, "endDate", "The last day can't be before the first day."],
  ])("refuses %j on %s", (values, field, message) => {
    const { error } = sessionSchema.safeParse({ ...validValues, ...values });

    expect(error?.issues).toMatchObject([{ path: [field], message }]);
  });

  test("accepts a session of a single day", () => {
    expect(sessionSchema.safeParse({ ...validValues, endDate: TERM.startDate }).success).toBe(true);
  });
});

test.each([
  [TERM, TERM],
  [
    { startDate: null, endDate: null },
    { startDate: "2026-10-05", endDate: "2027-01-25" },
  ],
  [
    { startDate: "2027-01-11", endDate: null },
    { startDate: "2027-01-11", endDate: "2027-05-03" },
  ],
  [
    { startDate: null, endDate: "2026-05-04" },
    { startDate: "2026-01-12", endDate: "2026-05-04" },
  ],
])("the course dates %j give the default session dates %j", (courseDates, expectedDates) => {
  expect(getDefaultSessionDates(courseDates, WEDNESDAY)).toEqual(expectedDates);
});

test.each([
  ["14:00", "15:15"],
  ["23:30", "23:59"],
])("a 75-minute class moved to %s ends at %s", (startTime, expectedEndTime) => {
  expect(shiftSessionTimes(validValues, startTime).endTime).toBe(expectedEndTime);
});

describe("resolveSessionDraft", () => {
  const lateStartDraft = {
    id: "draft",
    input: { ...validValues, startDate: "2026-11-02" },
    defaultDates: TERM,
  };

  test("moves only the date that was left at its default", () => {
    const session = resolveSessionDraft(lateStartDraft, {
      startDate: "2026-08-31",
      endDate: "2026-12-18",
    });

    expect(session).toMatchObject({ startDate: "2026-11-02", endDate: "2026-12-18" });
  });

  test("keeps the dates when following the course would invert them", () => {
    const session = resolveSessionDraft(lateStartDraft, { ...TERM, endDate: "2026-10-16" });

    expect(session).toEqual(lateStartDraft.input);
  });
});
