import { createFakeApi, type FakeApi } from "@test/fakeApi/createFakeApi";
import { HttpError } from "@test/fakeApi/FakeServer";
import {
  buildCalendarEvent,
  buildClassSession,
  buildCourse,
  buildCourseModule,
  buildResource,
  NOW,
} from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, runAndSettle } from "@test/support/timers";
import { launchSession } from "@test/sync/launchSession";
import { screen } from "@testing-library/react-native";

import type { Mutation } from "@/sync/model/mutation";
import { buildCreate, buildUpdate } from "@/sync/mutationBuilders";

const existingCourse = buildCourse({ name: "Biology 101" });
let api: FakeApi;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  api = createFakeApi({ rows: { courses: [existingCourse] } });
});

/** Opens the screen after the first of `mutations` has been rejected. */
async function openWithRejection(...mutations: Mutation[]) {
  const { device, engine, mutate } = await launchSession(api);
  await mutate(...mutations);
  engine.stop();

  const app = await renderApp({ api, device });
  async function pressButton(name: string | RegExp) {
    await app.user.press(screen.getByRole("button", { name }));
    await advanceTime();
  }
  await pressButton("1 change couldn't be saved");
  return { ...app, pressButton };
}

function openWithDuplicateCourse() {
  const course = buildCreate("courses", { name: "Biology 101", color: existingCourse.color });
  const lab = buildCreate("assignments", { courseId: course.rowId, title: "Lab", kind: "other" });
  return openWithRejection(course, lab);
}

test("a rejected change states its cause and how many changes wait for it", async () => {
  await openWithDuplicateCourse();

  expect(screen.getByText(/already have a course with this name. Rename/)).toBeOnTheScreen();
  expect(screen.getByText("1 related change will be saved with it.")).toBeOnTheScreen();
});

test("Edit saves the course under a new name, with its assignment", async () => {
  const { user, pressButton } = await openWithDuplicateCourse();

  await pressButton("Edit Biology 101");
  await user.type(screen.getByLabelText("Course name"), " lab");
  await pressButton("Save");

  expect(api.account.planner).toMatchObject({
    courses: [existingCourse, { name: "Biology 101 lab" }],
    assignments: [{ title: "Lab" }],
  });
});

describe("Edit on a row without a route of its own", () => {
  const courseId = existingCourse.id;
  const rows = {
    sessions: buildClassSession({ courseId }),
    modules: buildCourseModule({ courseId }),
    resources: buildResource({ courseId }),
    events: buildCalendarEvent(),
  };

  test.each([
    ["sessions", "location", /^Location|^Room/],
    ["modules", "title", /^Title/],
    ["resources", "title", /^Title/],
    ["events", "title", /^Title/],
  ] as const)("opens the form of %s, and saves its %s", async (type, fieldName, label) => {
    api.account.saveRows({ [type]: [rows[type]] });
    api.failNextRequest(`PATCH /${type}/{id}`, new HttpError(422, "validation_failed"));
    const { user, pressButton } = await openWithRejection(
      buildUpdate(type, rows[type], { [fieldName]: "Lab" }),
    );

    await pressButton(/^Edit /);
    await user.type(screen.getByLabelText(label), " B");
    await pressButton("Save");

    expect(api.account.planner[type]).toMatchObject([{ [fieldName]: "Lab B" }]);
  });
});

test("Retry saves the course once the name is free", async () => {
  const { pressButton } = await openWithDuplicateCourse();
  await runAndSettle(() => api.account.deleteRow("courses", existingCourse.id));

  await pressButton("Retry Biology 101");

  expect(api.account.planner.assignments).toMatchObject([{ title: "Lab" }]);
});

test("Retry reports a repeated rejection", async () => {
  const { pressButton } = await openWithDuplicateCourse();

  await pressButton("Retry Biology 101");

  expect(screen.getByText("That still couldn't be saved.")).toBeOnTheScreen();
});

test("Discard removes the course and never sends its assignment", async () => {
  const { pressButton, setOnline } = await openWithDuplicateCourse();
  await setOnline(false);

  await pressButton("Discard Biology 101");
  await pressButton("Discard change");
  await setOnline(true);

  expect(screen.getByText("Nothing to fix")).toBeOnTheScreen();
  expect(api.listRequests("POST /assignments")).toEqual([]);
});
