import { createFakeApi } from "@test/fakeApi/createFakeApi";
import { buildCourse, NOW } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, runAndSettle } from "@test/support/timers";
import { launchSession } from "@test/sync/launchSession";
import { screen } from "@testing-library/react-native";

import { buildCreate } from "@/sync/mutationBuilders";

const existingCourse = buildCourse({ name: "Biology 101" });

/** Opens the screen with a second "Biology 101", and its one assignment, in the queue. */
async function openWithDuplicateCourse() {
  jest.useFakeTimers({ now: new Date(NOW) });
  const api = createFakeApi({ rows: { courses: [existingCourse] } });
  const { device, engine, mutate } = await launchSession(api);
  const course = buildCreate("courses", { name: "Biology 101", color: existingCourse.color });
  await mutate(
    course,
    buildCreate("assignments", { courseId: course.rowId, title: "Lab", kind: "other" }),
  );
  engine.stop();

  const app = await renderApp({ api, device });
  async function pressButton(name: string) {
    await app.user.press(screen.getByRole("button", { name }));
    await advanceTime();
  }
  await pressButton("1 change couldn't be saved");
  return { ...app, pressButton };
}

test("a rejected change states its cause and how many changes wait for it", async () => {
  await openWithDuplicateCourse();

  expect(screen.getByText(/already have a course with this name. Rename/)).toBeOnTheScreen();
  expect(screen.getByText("1 related change will be saved with it.")).toBeOnTheScreen();
});

test("Edit saves the course under a new name, with its assignment", async () => {
  const { api, user, pressButton } = await openWithDuplicateCourse();

  await pressButton("Edit Biology 101");
  await user.type(screen.getByLabelText("Course name"), " lab");
  await pressButton("Save");

  expect(api.account.planner).toMatchObject({
    courses: [existingCourse, { name: "Biology 101 lab" }],
    assignments: [{ title: "Lab" }],
  });
});

test("Retry saves the course once the name is free", async () => {
  const { api, pressButton } = await openWithDuplicateCourse();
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
  const { api, pressButton, setOnline } = await openWithDuplicateCourse();
  await setOnline(false);

  await pressButton("Discard Biology 101");
  await pressButton("Discard change");
  await setOnline(true);

  expect(screen.getByText("Nothing to fix")).toBeOnTheScreen();
  expect(api.listRequests("POST /assignments")).toEqual([]);
});
