import { buildAssignment, buildCourse, NOW } from "@test/support/builders";
import { fillField, pickDateOrTime, pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, returnToForeground } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import type { Assignment } from "@/api/generated";
import { MINUTE_MS } from "@/lib/time";
import * as rowLabels from "@/modules/assignments/model/rowLabels";

const course = buildCourse({ endDate: "2026-10-23" });

function renderList(fields?: Partial<Assignment>, now = NOW) {
  const assignments = fields
    ? [buildAssignment({ courseId: course.id, title: "Essay", ...fields })]
    : [];
  return renderApp({
    url: `/course/${course.id}?tab=assignments`,
    rows: { courses: [course], assignments },
    now,
  });
}

function getEssayRow() {
  return screen.getByRole("button", { name: /^Essay,/ });
}

describe("a row", () => {
  test("shows a winter deadline in the profile's zone when viewed in summer", async () => {
    await renderList({ dueAt: "2025-02-25T04:59:00Z" }, "2025-07-01T12:00:00Z");

    expect(getEssayRow()).toHaveAccessibleName(/Feb 24, 11:59 PM$/);
  });

  test("becomes overdue while the list is open", async () => {
    await renderList({ dueAt: "2026-10-06T14:01:00Z" });
    expect(getEssayRow()).not.toHaveAccessibleName(/overdue/);

    await advanceTime(MINUTE_MS);

    expect(getEssayRow()).toHaveAccessibleName(/overdue/);
  });

  test("says Today when the app returns to the foreground on the due day", async () => {
    await renderList({ dueAt: "2026-10-09T21:00:00Z" });
    jest.setSystemTime(new Date("2026-10-09T12:00:00Z"));

    await returnToForeground();

    expect(getEssayRow()).toHaveAccessibleName(/Today, 5:00 PM$/);
  });

  test("is completed by its checkbox", async () => {
    const { api } = await renderList({ status: "open" });

    await pressControl("checkbox", "Done: Essay");

    expect(api.account.planner.assignments).toMatchObject([{ status: "done" }]);
  });

  test("does not render again when another row is completed", async () => {
    const assignments = ["Essay", "Quiz"].map((title) =>
      buildAssignment({ courseId: course.id, title }),
    );
    await renderApp({
      url: `/course/${course.id}?tab=assignments`,
      rows: { courses: [course], assignments },
    });
    const getRowLabels = jest.spyOn(rowLabels, "getRowLabels");

    await pressControl("checkbox", "Done: Essay");

    const renderedTitles = getRowLabels.mock.calls.map(([{ title }]) => title);
    expect(new Set(renderedTitles)).toEqual(new Set(["Essay"]));
  });

  test("shows what a done assignment earned", async () => {
    await renderList({ status: "done", sunsetsAwarded: 15 });

    expect(getEssayRow()).toHaveAccessibleName(/\+15 sunsets$/);
  });

  test("opens the assignment", async () => {
    await renderList({ status: "open" });

    await pressButton(/^Essay,/);

    expect(screen.getByRole("heading", { name: "Essay" })).toBeOnTheScreen();
  });
});

describe("a new assignment", () => {
  async function startAssignment(title: string) {
    const app = await renderList();
    await pressButton("Add an assignment");
    await fillField("Title", title);
    return app;
  }

  test("is listed under Needs a date when it has none", async () => {
    await startAssignment("Final exam");
    await pressButton("Clear due date");

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Needs a date" })).toBeOnTheScreen();
  });

  test("repeats weekly until the course ends, as numbered rows", async () => {
    const { api } = await startAssignment("Quiz");
    await pickDateOrTime("Due date", "2026-10-09");
    await pressControl("switch", "Repeat weekly");

    await pressButton("Save");

    expect(api.account.planner.assignments).toMatchObject([
      { title: "Quiz 1", dueAt: "2026-10-10T03:59:00.000Z" },
      { title: "Quiz 2", dueAt: "2026-10-17T03:59:00.000Z" },
      { title: "Quiz 3", dueAt: "2026-10-24T03:59:00.000Z" },
    ]);
  });

  test("takes a weight and notes under More details", async () => {
    const { api } = await startAssignment("Essay");
    await pressButton("More details");
    await fillField("Weight (% of grade)", "15%");
    await fillField("Notes", "Cite 3 sources 📚");

    await pressButton("Save");

    expect(api.account.planner.assignments).toMatchObject([
      { weightPct: 15, notes: "Cite 3 sources 📚" },
    ]);
  });

  test("is listed at once while offline", async () => {
    const { setOnline } = await startAssignment("Essay");
    await setOnline(false);

    await pressButton("Save");

    expect(getEssayRow()).toBeOnTheScreen();
  });
});
