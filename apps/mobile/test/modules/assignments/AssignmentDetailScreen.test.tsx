import { buildAssignment, buildCourse, buildCourseModule, NOW } from "@test/support/builders";
import { fillField, pickDateOrTime, pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, runAndSettle } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import type { Assignment } from "@/api/generated";
import { SUBMIT_TIMEOUT_MS } from "@/sync/engine/submitMutations";

const SUMMER = "2025-07-01T12:00:00Z";
const biology = buildCourse({ name: "Biology" });
const chemistry = buildCourse({ name: "Chemistry" });
const cells = buildCourseModule({ courseId: biology.id, title: "Cells" });
const assignment = buildAssignment({ courseId: biology.id });

function renderDetail(fields: Partial<Assignment> = {}, now = NOW) {
  const rows = {
    courses: [biology, chemistry],
    modules: [cells],
    assignments: [{ ...assignment, ...fields }],
  };
  return renderApp({ url: `/assignment/${assignment.id}`, rows, now });
}

describe("the detail", () => {
  test.each([
    ["12.5% of grade", { weightPct: 12.5 }],
    ["1. Cells", { moduleId: cells.id }],
    ["Four pages at most.", { notes: "Four pages at most." }],
    ["Needs a date", { dueAt: null }],
  ])("shows %j", async (expectedText, fields) => {
    await renderDetail(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("shows a winter deadline in the profile's zone when viewed in summer", async () => {
    await renderDetail({ dueAt: "2025-02-25T04:59:00Z" }, SUMMER);

    expect(screen.getByText("Mon, Feb 24 · 11:59 PM")).toBeOnTheScreen();
  });

  test.each([
    ["Mark done", "open", "done"],
    ["Reopen", "done", "open"],
  ] as const)("%s changes the status from %s to %s", async (label, status, expectedStatus) => {
    const { api } = await renderDetail({ status });

    await pressButton(label);

    expect(api.account.planner.assignments).toMatchObject([{ status: expectedStatus }]);
  });

  test("a double tap on Mark done does not reopen the assignment", async () => {
    const { api } = await renderDetail();
    await pressButton("Mark done");

    await pressButton("Reopen");

    expect(api.account.planner.assignments).toMatchObject([{ status: "done" }]);
  });

  test("gives an undated assignment a date, due at 23:59", async () => {
    const { api } = await renderDetail({ dueAt: null });
    await pressButton("Add a date");
    await pickDateOrTime("Due date", "2026-12-14");

    await pressButton("Save");

    expect(api.account.planner.assignments).toMatchObject([{ dueAt: "2026-12-15T04:59:00.000Z" }]);
  });

  test("links a module", async () => {
    const { api } = await renderDetail();
    await pressButton("Module");

    await pressControl("radio", "1. Cells");

    expect(api.account.planner.assignments).toMatchObject([{ moduleId: cells.id }]);
  });

  test("opens the tutor with the assignment attached", async () => {
    const { getPathname, getSearchParams } = await renderDetail();

    await pressButton("Ask tutor about this");

    expect(getPathname()).toMatch(/^\/conversation\//);
    expect(getSearchParams()).toMatchObject({ assignmentId: assignment.id });
  });

  test("deletes the assignment after confirmation", async () => {
    const { api } = await renderDetail();
    await pressButton("Delete assignment");

    await pressButton("Delete");

    expect(api.account.planner.assignments).toEqual([]);
  });

  test("says when another device deleted the assignment", async () => {
    const { api } = await renderDetail();

    await runAndSettle(() => api.account.deleteRow("assignments", assignment.id));

    expect(screen.getByRole("heading", { name: "This assignment is gone" })).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  const DEADLINES = [
    ["in winter", "2025-02-25T04:59:00Z"],
    ["with seconds", "2025-02-25T04:59:59Z"],
    ["in the first pass of a repeated hour", "2025-11-02T05:30:00Z"],
    ["in the second pass of a repeated hour", "2025-11-02T06:30:00Z"],
  ];

  async function openEditor(fields: Partial<Assignment> = {}) {
    const app = await renderDetail(fields, SUMMER);
    await pressButton("Edit assignment");
    return app;
  }

  test("shows a winter deadline in the profile's zone when viewed in summer", async () => {
    await openEditor({ dueAt: "2025-02-25T04:59:00Z" });

    expect(screen.getByRole("button", { name: "Due date: Mon, Feb 24" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Due time: 11:59 PM" })).toBeOnTheScreen();
  });

  test.each(DEADLINES)(
    "closes without a request when saved untouched with a deadline %s",
    async (_description, dueAt) => {
      const { api, getPathname } = await openEditor({ dueAt, weightPct: 12.5 });

      await pressButton("Save");

      expect(getPathname()).toBe(`/assignment/${assignment.id}`);
      expect(api.listRequests("PATCH /assignments/{id}")).toEqual([]);
    },
  );

  test.each(DEADLINES)(
    "omits an untouched deadline %s from an edit",
    async (_description, dueAt) => {
      const { api } = await openEditor({ dueAt });
      await fillField("Notes", "Chapter 3");

      await pressButton("Save");

      expect(api.listRequests("PATCH /assignments/{id}").map(({ body }) => body)).toEqual([
        { notes: "Chapter 3", updatedAt: expect.any(String) },
      ]);
    },
  );

  test("sends only the changed fields", async () => {
    const { api } = await openEditor();
    await pressControl("radio", "Exam");
    await fillField("Weight (% of grade)", "12,5");

    await pressButton("Save");

    expect(api.listRequests("PATCH /assignments/{id}").map(({ body }) => body)).toEqual([
      { kind: "exam", weightPct: 12.5, updatedAt: expect.any(String) },
    ]);
  });

  test("returns to the detail when Back is pressed during a slow save", async () => {
    const { api, getPathname } = await openEditor();
    api.delayNextRequest("PATCH /assignments/{id}", SUBMIT_TIMEOUT_MS);
    await fillField("Notes", "Chapter 3");
    await pressButton("Save");

    await pressButton("Back");
    await advanceTime(SUBMIT_TIMEOUT_MS);

    expect(getPathname()).toBe(`/assignment/${assignment.id}`);
  });

  test("unlinks the module when the assignment moves to another course", async () => {
    const { api } = await openEditor({ moduleId: cells.id });
    await pressControl("radio", "Chemistry");

    await pressButton("Save");

    expect(api.account.planner.assignments).toMatchObject([
      { courseId: chemistry.id, moduleId: null },
    ]);
  });
});
