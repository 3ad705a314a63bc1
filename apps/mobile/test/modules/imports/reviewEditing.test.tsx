import { confirmPickerValue } from "@test/support/FakeDateTimePicker";
import {
  buildExtractedAssignment,
  buildExtractedModule,
  buildExtractedResource,
  buildExtractedSession,
} from "@test/support/importBuilders";
import { fillField, pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { screen } from "@testing-library/react-native";

import { pressSave, renderReview } from "./screenActions";

const homework = buildExtractedAssignment();
const pastHomework = buildExtractedAssignment({ title: "Arrays", dueAt: "2026-09-18T21:00:00Z" });
const flaggedExam = buildExtractedAssignment({
  title: "Midterm",
  kind: "exam",
  dueAt: "2026-10-20T15:30:00Z",
  confidence: 0.4,
  flagReason: "conflicting_dates",
  sourceText: "The midterm is in class on October 20.",
  sourceDateText: "October 20",
  conflictingDate: { dueDate: "2026-10-22", sourcePage: 6 },
});

test("a flagged item shows its reason, quote and pages", async () => {
  await renderReview({ assignments: [flaggedExam] });

  expect(screen.getByText("The syllabus gives two dates")).toBeOnTheScreen();
  expect(screen.getByText("“The midterm is in class on October 20.”")).toBeOnTheScreen();
  expect(screen.getByText("Page 2 · page 6 says Oct 22")).toBeOnTheScreen();
});

test("the Check filter lists only flagged items", async () => {
  await renderReview({ assignments: [homework, flaggedExam] });

  await pressControl("radio", "Check 1");

  expect(screen.getByText("Midterm")).toBeOnTheScreen();
  expect(screen.queryByText("Linked lists")).toBeNull();
});

test("confirming the last flagged item shows all items again", async () => {
  await renderReview({ assignments: [homework, flaggedExam] });
  await pressControl("radio", "Check 1");

  await pressButton("Midterm: Looks right");

  expect(screen.getByRole("radio", { name: "All 3" })).toBeChecked();
});

test("one tap takes the other of two dates and keeps the time", async () => {
  const { api } = await renderReview({ assignments: [flaggedExam] });

  await pressButton("Midterm: Use Oct 22");
  await pressSave();

  expect(api.account.planner.assignments).toMatchObject([{ dueAt: "2026-10-22T15:30:00.000Z" }]);
});

test("a date picked in review is saved as set by the student", async () => {
  const { api } = await renderReview({ assignments: [flaggedExam] });

  await pressButton(/^Date of Midterm/);
  await confirmPickerValue("2026-11-03");
  await pressSave();

  expect(api.account.planner.assignments).toMatchObject([
    { dueAt: "2026-11-03T16:30:00.000Z", dueAtSource: "manual" },
  ]);
});

test("an exam without a stated time takes that day's class time in one tap", async () => {
  const exam = {
    title: "Final",
    kind: "exam",
    dueAt: "2026-10-15T03:59:00Z",
    isTimeStated: false,
  } as const;
  await renderReview({
    sessions: [buildExtractedSession()],
    assignments: [buildExtractedAssignment(exam)],
  });
  expect(screen.getByText("Exam · Wed, Oct 14 · Time not stated")).toBeOnTheScreen();

  await pressButton("Final: Use class time, 10:00 AM");

  expect(screen.getByText("Exam · Wed, Oct 14 · 10:00 AM")).toBeOnTheScreen();
});

test("an undated assignment is labelled", async () => {
  await renderReview({ assignments: [buildExtractedAssignment({ dueAt: null })] });

  expect(screen.getByText("Needs a date")).toBeOnTheScreen();
});

test.each([
  ["Save as done", ["Arrays: done", "Linked lists: open"]],
  ["Leave out", ["Linked lists: open"]],
])("%s applies to past deadlines only", async (action, expectedRows) => {
  const { api } = await renderReview({ assignments: [pastHomework, homework] });

  await pressButton(action);
  await pressSave();

  const rows = api.account.planner.assignments.map(({ title, status }) => `${title}: ${status}`);
  expect(rows).toEqual(expectedRows);
});

test.each([
  ["courses", /^Edit Data Structures/, "Course name", "name"],
  ["sessions", /^Edit Lecture/, "Location", "location"],
  ["assignments", /^Edit Linked lists/, "Title", "title"],
  ["modules", /^Edit Trees/, "Title", "title"],
  ["resources", /^Edit Forum/, "Title", "title"],
] as const)("an edit of one of the %s is saved", async (type, rowName, fieldLabel, fieldName) => {
  const { api } = await renderReview({
    sessions: type === "sessions" ? [buildExtractedSession()] : [],
    assignments: type === "assignments" ? [homework] : [],
    modules: type === "modules" ? [buildExtractedModule()] : [],
    resources: type === "resources" ? [buildExtractedResource()] : [],
  });

  await pressButton(rowName);
  await fillField(fieldLabel, "Edited");
  await pressButton("Done");
  await pressSave();

  expect(api.account.planner[type]).toMatchObject([{ [fieldName]: "Edited" }]);
});

test("a missed assignment can be added", async () => {
  await renderReview({ assignments: [homework] });

  await pressButton("Add assignment");
  await fillField("Title", "Poster");
  await pressButton("Add");

  expect(screen.getByRole("checkbox", { name: "Include Poster" })).toBeChecked();
});

test("Clear all unchecks one section", async () => {
  await renderReview({ sessions: [buildExtractedSession()], assignments: [homework, flaggedExam] });

  await pressButton("Clear all assignments");

  expect(screen.getByRole("button", { name: "Save 2 items" })).toBeOnTheScreen();
});

test("edits survive closing the app", async () => {
  const { api, device, importId, closeApp } = await renderReview({ assignments: [homework] });
  await pressControl("checkbox", "Include Linked lists");
  closeApp();

  await renderApp({ api, device, url: `/import/${importId}` });

  expect(await screen.findByRole("checkbox", { name: "Include Linked lists" })).not.toBeChecked();
});
