import { HttpError } from "@test/fakeApi/FakeServer";
import { buildAssignment, buildCourse } from "@test/support/builders";
import { buildExtractedAssignment, buildExtractedCourse } from "@test/support/importBuilders";
import { fillField, pressButton, pressControl } from "@test/support/interactions";
import { runAndSettle } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import { pressSave, renderReview } from "./screenActions";

const SAVE_ROUTE = "POST /imports/{id}/save";

const homework = buildExtractedAssignment({ dueAt: "2026-10-16T21:00:00Z" });
const course = buildCourse({ name: "Data Structures", code: "CS 160" });
const storedHomework = buildAssignment({
  courseId: course.id,
  title: homework.title,
  dueAt: "2026-10-09T21:00:00Z",
  dueAtSource: "import",
});

test("only the checked items are saved", async () => {
  const { api } = await renderReview({
    assignments: [homework, buildExtractedAssignment({ title: "Heaps" })],
  });
  await pressControl("checkbox", "Include Linked lists");

  await pressSave();

  expect(api.account.planner.assignments).toMatchObject([{ title: "Heaps" }]);
});

test("saving opens the course", async () => {
  const { api, getPathname } = await renderReview({ assignments: [homework] });

  await pressSave();

  expect(getPathname()).toBe(`/course/${api.account.planner.courses[0]?.id}`);
});

test("a duplicate is labelled", async () => {
  const duplicate = { ...storedHomework, dueAt: homework.dueAt };

  await renderReview({ assignments: [homework] }, { courses: [course], assignments: [duplicate] });

  expect(
    screen.getByRole("button", { name: /^Edit Linked lists.*Already added/ }),
  ).toBeOnTheScreen();
});

test("a moved deadline names both dates", async () => {
  await renderReview(
    { assignments: [homework] },
    { courses: [course], assignments: [storedHomework] },
  );

  expect(screen.getByText("Moved from Oct 9 to Oct 16")).toBeOnTheScreen();
});

test("the New or moved filter hides duplicates", async () => {
  await renderReview(
    { assignments: [homework, buildExtractedAssignment({ title: "Heaps" })] },
    { courses: [course], assignments: [{ ...storedHomework, dueAt: homework.dueAt }] },
  );

  await pressControl("radio", "New or moved 1");

  expect(screen.getByRole("checkbox", { name: "Include Heaps" })).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: "Include Linked lists" })).toBeNull();
});

test("choosing a target unchecks its duplicates, also those checked by hand", async () => {
  await renderReview(
    { course: buildExtractedCourse({ name: "Algorithms", code: null }), assignments: [homework] },
    { courses: [course], assignments: [{ ...storedHomework, dueAt: homework.dueAt }] },
  );
  await pressControl("checkbox", "Include Linked lists");
  await pressControl("checkbox", "Include Linked lists");

  await pressButton(/^Save to/);
  await pressControl("radio", "Data Structures");

  expect(screen.getByRole("checkbox", { name: "Include Linked lists" })).not.toBeChecked();
});

test("an edited detail replaces the existing course's value", async () => {
  const { api } = await renderReview(
    { assignments: [homework] },
    { courses: [{ ...course, instructor: "Prof. Lindqvist" }] },
  );
  await pressButton(/^Edit Data Structures/);
  await fillField("Instructor", "Dr. Amara Okafor");
  await pressButton("Done");

  await pressSave();

  expect(api.account.planner.courses).toMatchObject([{ instructor: "Dr. Amara Okafor" }]);
});

test("saving a move updates the stored assignment", async () => {
  const { api } = await renderReview(
    { assignments: [homework] },
    { courses: [course], assignments: [storedHomework] },
  );

  await pressSave();

  expect(api.account.planner.assignments).toEqual([{ ...storedHomework, dueAt: homework.dueAt }]);
});

test("the items can be saved to a course that does not match", async () => {
  const otherCourse = buildCourse({ name: "Programming II" });
  const { api } = await renderReview({ assignments: [homework] }, { courses: [otherCourse] });

  await pressButton(/^Save to/);
  await pressControl("radio", "Programming II");
  await pressSave();

  expect(api.account.planner.assignments).toMatchObject([{ courseId: otherCourse.id }]);
});

test("saving a course without a name opens its form instead", async () => {
  const { api } = await renderReview({ course: buildExtractedCourse({ name: null, code: null }) });

  await pressSave();

  expect(screen.getByLabelText("Course name")).toBeOnTheScreen();
  expect(api.listRequests(SAVE_ROUTE)).toEqual([]);
});

test("queued changes are sent before the save", async () => {
  const { api } = await renderReview({ assignments: [homework] }, { courses: [course] });
  api.failNextRequest("PATCH /courses/{id}", new HttpError(503, "service_unavailable"));
  await pressButton(/^Edit Data Structures/);
  await fillField("Course name", "Structures");
  await pressButton("Done");

  await pressSave();

  const writes = api.requests
    .map(({ route }) => route)
    .filter((route) => /^(PATCH|POST)/.test(route));
  expect(writes).toEqual(["PATCH /courses/{id}", "PATCH /courses/{id}", SAVE_ROUTE]);
});

test("a failed save shows its cause", async () => {
  const { api } = await renderReview({ assignments: [homework] });
  api.failNextRequest(SAVE_ROUTE, new HttpError(503, "service_unavailable"));

  await pressSave();

  expect(screen.getByText(/Sundue is unavailable right now/)).toBeOnTheScreen();
});

test("a repeated save sends the same ids", async () => {
  const { api } = await renderReview({ assignments: [homework] });
  api.failNextRequest(SAVE_ROUTE, new HttpError(503, "service_unavailable"));
  await pressSave();

  await pressSave();

  const [first, second] = api.listRequests(SAVE_ROUTE);
  expect(second!.body).toEqual(first!.body);
});

test("saving needs a connection", async () => {
  const { setOnline } = await renderReview({ assignments: [homework] });

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Save 2 items" })).toBeDisabled();
});

test("a confirmed discard deletes the import", async () => {
  const { api } = await renderReview({ assignments: [homework] });

  await pressButton("Discard");
  await pressButton("Discard import");

  expect(api.imports.pendingById.size).toBe(0);
});

test("an import that another device finished says so", async () => {
  const { api, importId } = await renderReview({ assignments: [homework] });
  api.imports.pendingById.clear();

  await runAndSettle(() => api.account.frames.emit({ type: "import_changed", importId }));

  expect(screen.getByText("This import is finished")).toBeOnTheScreen();
});
