import type { FakeApiOptions } from "@test/fakeApi/createFakeApi";
import {
  buildAssignment,
  buildCalendarEvent,
  buildClassSession,
  buildCourse,
  buildCourseModule,
  buildResource,
} from "@test/support/builders";
import { fillField, pickDateOrTime, pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { runAndSettle } from "@test/support/timers";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

const course = buildCourse({ instructor: "Dr. Osei", term: "Fall 2026", gradingNotes: "Labs 40%" });
const courseId = course.id;

function renderTab(tab: string, rows: FakeApiOptions["rows"] = {}) {
  return renderApp({ url: `/course/${courseId}?tab=${tab}`, rows: { courses: [course], ...rows } });
}

test.each(["Dr. Osei", "Fall 2026", "Labs 40%"])("the overview shows %j", async (text) => {
  await renderTab("overview");

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ["Schedule", "No class times yet"],
  ["Assignments", "No assignments yet"],
  ["Modules", "No modules yet"],
  ["Resources", "No resources yet"],
])("the %s tab has an empty state", async (tabName, name) => {
  await renderTab("overview");

  await pressControl("tab", tabName);

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

test("a course deleted on another device says so", async () => {
  const { api } = await renderTab("overview");

  await runAndSettle(() => api.account.deleteRow("courses", courseId));

  expect(screen.getByRole("heading", { name: "This course is gone" })).toBeOnTheScreen();
});

describe("the menu", () => {
  async function openMenu() {
    const app = await renderTab("overview", {
      assignments: [buildAssignment({ courseId }), buildAssignment({ courseId })],
      events: [buildCalendarEvent({ courseId }), buildCalendarEvent({ courseId: null })],
    });
    await pressButton("Course menu");
    return app;
  }

  test("imports a syllabus into this course", async () => {
    const { getPathname, getSearchParams } = await openMenu();

    await pressButton("Import a syllabus");

    expect(getPathname()).toBe("/add-course");
    expect(getSearchParams()).toMatchObject({ courseId });
  });

  test("counts what a deletion removes", async () => {
    await openMenu();

    await pressButton("Delete course");

    expect(screen.getByText(/Its 2 assignments and 1 event will go too/)).toBeOnTheScreen();
  });

  test.each([
    ["Delete", []],
    ["Cancel", [course]],
  ])("deletes the course only after confirmation: %s", async (answer, expectedCourses) => {
    const { api } = await openMenu();
    await pressButton("Delete course");

    await pressButton(answer);

    expect(api.account.planner.courses).toEqual(expectedCourses);
  });
});

describe("the schedule", () => {
  const lecture = buildClassSession({ courseId, skippedDates: ["2026-10-12", "2026-11-25"] });

  test("adds a class time", async () => {
    const { api } = await renderTab("schedule");
    await pressButton("Add a class time");
    await pressControl("radio", "Lab");
    await pressControl("checkbox", "Friday");

    await pressButton("Save");

    expect(api.account.planner.sessions).toMatchObject([{ courseId, kind: "lab", weekdays: [5] }]);
  });

  test("keeps a class's duration when its start is edited", async () => {
    await renderTab("schedule", { sessions: [lecture] });
    await pressButton("Lecture");
    await pickDateOrTime("Starts", "14:00");

    await pressButton("Save");

    expect(screen.getByText("Mon, Wed · 2:00 – 3:15 PM")).toBeOnTheScreen();
  });

  test("deletes a class time", async () => {
    const { api } = await renderTab("schedule", { sessions: [lecture] });
    await pressButton("Lecture");
    await pressButton("Delete class time");

    await pressButton("Delete");

    expect(api.account.planner.sessions).toEqual([]);
  });

  test("restores one skipped date", async () => {
    const { api } = await renderTab("schedule", { sessions: [lecture] });

    await pressButton("Restore lecture on Mon, Oct 12");

    expect(api.account.planner.sessions).toMatchObject([{ skippedDates: ["2026-11-25"] }]);
  });
});

describe("a module", () => {
  const cells = buildCourseModule({ courseId, position: 0, title: "Cells" });
  const genetics = buildCourseModule({ courseId, position: 1, title: "Genetics" });

  test("is added last, with its topics", async () => {
    const { api } = await renderTab("modules", { modules: [cells] });
    await pressButton("Add a module");
    await fillField("Title", "Ecology");
    await fillField("Topics", "Biomes\nFood webs");

    await pressButton("Save");

    expect(api.listRequests("POST /modules")).toMatchObject([
      { body: { title: "Ecology", position: 1, topics: ["Biomes", "Food webs"] } },
    ]);
  });

  test("is renamed", async () => {
    const { api } = await renderTab("modules", { modules: [cells] });
    await pressButton("Cells");
    await fillField("Title", "Cell biology");

    await pressButton("Save");

    expect(api.account.planner.modules).toMatchObject([{ title: "Cell biology" }]);
  });

  test("is moved up", async () => {
    const { api } = await renderTab("modules", { modules: [cells, genetics] });
    await pressButton("Reorder");

    await pressButton("Move Genetics up");

    const positions = api.account.planner.modules.map(({ title, position }) => [title, position]);
    expect(Object.fromEntries(positions)).toEqual({ Genetics: 0, Cells: 1 });
  });

  test("is deleted without its resources", async () => {
    const resources = [buildResource({ courseId, moduleId: cells.id, title: "Slides" })];
    await renderTab("modules", { modules: [cells], resources });
    await pressButton("Cells");
    await pressButton("Delete module");

    await pressButton("Delete");

    await pressControl("tab", "Resources");
    expect(screen.queryByText("1. Cells")).toBeNull();
    expect(screen.getByText("Slides")).toBeOnTheScreen();
  });
});

describe("a resource", () => {
  const slides = buildResource({ courseId, title: "Slides", url: "https://example.edu/slides" });

  test("gets https:// when its link is typed without a scheme", async () => {
    const { api } = await renderTab("resources");
    await pressButton("Add a resource");
    await fillField("Title", "Slides");
    await fillField("Link", "example.edu/slides");

    await pressButton("Save");

    expect(api.account.planner.resources).toMatchObject([{ url: "https://example.edu/slides" }]);
  });

  test("opens its web link", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
    await renderTab("resources", { resources: [slides] });

    await pressControl("link", "Slides");

    expect(openUrl).toHaveBeenCalledWith(slides.url);
  });

  test("offers no link with another scheme", async () => {
    await renderTab("resources", { resources: [{ ...slides, url: "tel:5550100" }] });

    expect(screen.queryByRole("link")).toBeNull();
  });

  test("is listed under the module that it is linked to", async () => {
    const modules = [buildCourseModule({ courseId, title: "Cells" })];
    await renderTab("resources", { modules, resources: [slides] });
    await pressButton("Edit Slides");
    await pressButton("Module: None");
    await pressControl("radio", "1. Cells");

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "1. Cells" })).toBeOnTheScreen();
  });

  test("is deleted", async () => {
    const { api } = await renderTab("resources", { resources: [slides] });
    await pressButton("Edit Slides");
    await pressButton("Delete resource");

    await pressButton("Delete");

    expect(api.account.planner.resources).toEqual([]);
  });
});
