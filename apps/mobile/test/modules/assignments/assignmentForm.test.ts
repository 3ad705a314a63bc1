import {
  type AssignmentFormValues,
  createAssignmentSchema,
  toAssignmentFormValues,
} from "@/modules/assignments/model/assignmentForm";

const NEW_YORK = "America/New_York";

function parseAssignment(values: Partial<AssignmentFormValues>, timeZone = NEW_YORK) {
  const validValues = toAssignmentFormValues({ title: "Essay" }, timeZone);
  return createAssignmentSchema(timeZone).safeParse({ ...validValues, ...values });
}

test.each([
  ["15", 15],
  ["15%", 15],
  [" 15 % ", 15],
  ["12,5", 12.5],
  ["12.5", 12.5],
  [".5", 0.5],
  ["0", 0],
  ["100", 100],
  [" ", null],
])("the weight %j is read as %j", (weightPct, expectedWeight) => {
  expect(parseAssignment({ weightPct }).data?.weightPct).toBe(expectedWeight);
});

test.each(["100.5", "-1", "ten", "%", "1e1", "0x10", "1.2.3"])(
  "the weight %j is refused",
  (weightPct) => {
    expect(parseAssignment({ weightPct }).error?.issues).toMatchObject([
      { path: ["weightPct"], message: "Enter a number from 0 to 100." },
    ]);
  },
);

test.each([
  ["", "Enter a title."],
  ["x".repeat(121), "Use at most 120 characters."],
])("the title %j is refused", (title, message) => {
  expect(parseAssignment({ title }).error?.issues).toMatchObject([{ path: ["title"], message }]);
});

test("an assignment without a due date has no dueAt", () => {
  expect(parseAssignment({ dueDate: null }).data?.dueAt).toBeNull();
});

test.each([
  ["2026-10-26", "2026-10-27T06:59:00.000Z"],
  ["2026-11-09", "2026-11-10T06:59:00.000Z"],
])("the default 23:59 on %s in Phoenix is %s", (dueDate, expectedDueAt) => {
  expect(parseAssignment({ dueDate }, "America/Phoenix").data?.dueAt).toBe(expectedDueAt);
});
