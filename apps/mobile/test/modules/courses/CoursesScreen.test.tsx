import { createFakeApi } from "@test/fakeApi/createFakeApi";
import { buildAssignment, buildClassSession, buildCourse } from "@test/support/builders";
import { fillField, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { screen } from "@testing-library/react-native";

const course = buildCourse({ name: "Biology", code: "BIO 101" });
const pastCourse = buildCourse({ name: "Latin", code: null, endDate: "2026-05-08" });
const labReport = buildAssignment({
  courseId: course.id,
  title: "Lab report",
  dueAt: "2026-10-07T21:00:00Z",
});

function renderCourses() {
  return renderApp({
    url: "/courses",
    rows: { courses: [course, pastCourse], assignments: [labReport] },
  });
}

test("a card shows the code, class time, counts and next deadline", async () => {
  const sessions = [
    buildClassSession({ courseId: course.id, kind: "lab", weekdays: [1] }),
    buildClassSession({
      courseId: course.id,
      kind: "lecture",
      weekdays: [2, 4],
      startTime: "09:30",
    }),
  ];
  const assignments = [
    buildAssignment({ courseId: course.id, dueAt: "2026-11-02T21:00:00Z" }),
    labReport,
    buildAssignment({ courseId: course.id, dueAt: "2026-10-01T21:00:00Z" }),
    buildAssignment({ courseId: course.id, dueAt: "2026-10-06T21:00:00Z", status: "done" }),
  ];

  await renderApp({ url: "/courses", rows: { courses: [course], sessions, assignments } });

  expect(screen.getByRole("button", { name: /^Biology,/ })).toHaveAccessibleName(
    "Biology, BIO 101 · Tue, Thu 9:30, 3 open, 1 overdue, Next: Lab report, Tomorrow",
  );
});

test("a card opens its course", async () => {
  const { getPathname } = await renderCourses();

  await pressButton(/^Biology,/);

  expect(getPathname()).toBe(`/course/${course.id}`);
});

test("a skeleton shows until the first pull arrives", async () => {
  const api = createFakeApi();
  api.delayNextRequest("GET /sync", 5000);

  await renderApp({ url: "/courses", api });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("the empty state leads to Add course", async () => {
  const { getPathname } = await renderApp({ url: "/courses" });

  await pressButton("Add a course");

  expect(getPathname()).toBe("/add-course");
});

test("past courses are collapsed at first", async () => {
  await renderCourses();

  expect(screen.getByRole("heading", { name: "Past courses" })).toBeOnTheScreen();
  expect(screen.queryByText("Latin")).toBeNull();
});

test("past courses can be expanded", async () => {
  await renderCourses();

  await pressButton("Show past courses");

  expect(screen.getByText("Latin")).toBeOnTheScreen();
});

test.each([
  ["report", /^Lab report,/],
  ["latin", /Latin/],
])("searching for %j lists its match", async (query, name) => {
  await renderCourses();
  await pressButton("Search");

  await fillField("Courses, assignments", query);

  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("a search without results says so", async () => {
  await renderCourses();
  await pressButton("Search");

  await fillField("Courses, assignments", "geology");

  expect(screen.getByRole("heading", { name: "No matches" })).toBeOnTheScreen();
});

test("a running import into a course is shown on that course's card", async () => {
  const api = createFakeApi({ rows: { courses: [course] } });
  api.imports.addImport({ courseId: course.id, status: "extracting" });

  await renderApp({ url: "/courses", api });

  expect(screen.getByRole("button", { name: /syllabus/ })).toHaveAccessibleName(
    /^Biology,.*reading its syllabus$/,
  );
});
