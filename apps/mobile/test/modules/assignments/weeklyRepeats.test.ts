import { toAssignmentFormValues } from "@/modules/assignments/model/assignmentForm";
import {
  type AssignmentSeriesValues,
  createAssignmentSeriesSchema,
} from "@/modules/assignments/model/linkedAssignmentForm";
import { listWeeklyDates, numberTitle } from "@/modules/assignments/model/weeklyRepeats";

const NEW_YORK = "America/New_York";

function parseSeries(values: Partial<AssignmentSeriesValues>) {
  return createAssignmentSeriesSchema(NEW_YORK).safeParse({
    ...toAssignmentFormValues({ title: "Quiz" }, NEW_YORK),
    courseId: "course",
    moduleId: null,
    dueDate: "2026-10-30",
    repeatUntil: "2026-11-06",
    ...values,
  });
}

test.each([
  [null, ["2026-10-09"]],
  ["2026-10-22", ["2026-10-09", "2026-10-16"]],
  ["2026-10-23", ["2026-10-09", "2026-10-16", "2026-10-23"]],
])("a series until %s has the dates %j", (untilDate, expectedDates) => {
  expect(listWeeklyDates("2026-10-09", untilDate)).toEqual(expectedDates);
});

test.each([
  ["Quiz", ["Quiz 1", "Quiz 2"]],
  ["Problem set 9", ["Problem set 9", "Problem set 10"]],
  ["HW01", ["HW01", "HW02"]],
  ["Reading for BIO 101", ["Reading for BIO 101 1", "Reading for BIO 101 2"]],
])("%j is numbered %j", (title, expectedTitles) => {
  expect([numberTitle(title, 0), numberTitle(title, 1)]).toEqual(expectedTitles);
});

test("a series keeps its local due time across a daylight-saving change", () => {
  const { data } = parseSeries({ dueTime: "17:00" });

  expect(data?.map(({ dueAt }) => dueAt)).toEqual([
    "2026-10-30T21:00:00.000Z",
    "2026-11-06T22:00:00.000Z",
  ]);
});

test.each([{ repeatUntil: null }, { dueDate: null }])(
  "%j gives one assignment without a number",
  (values) => {
    expect(parseSeries(values).data).toMatchObject([{ title: "Quiz" }]);
  },
);

test.each([
  [
    { repeatUntil: "2026-11-05" },
    "repeatUntil",
    "Choose a day at least a week after the first one.",
  ],
  [{ repeatUntil: "2028-01-01" }, "repeatUntil", "You can repeat for up to a year."],
  [{ title: "x".repeat(120) }, "title", "Shorten the title to leave room for its number."],
  [{ courseId: null }, "courseId", "Choose a course."],
])("%j is refused on %s", (values, field, message) => {
  expect(parseSeries(values).error?.issues).toMatchObject([{ path: [field], message }]);
});
