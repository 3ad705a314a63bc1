import { HttpError } from "@test/fakeApi/FakeServer";
import { buildAssignment, buildCourse } from "@test/support/builders";
import { fillField, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { screen } from "@testing-library/react-native";

const URL = "/settings/delete-account";
const DELETE_ROUTE = "DELETE /account";
const course = buildCourse();
const assignment = buildAssignment({ courseId: course.id, dueAt: "2026-10-09T21:00:00Z" });

async function typeConfirmation(text = "DELETE") {
  const app = await renderApp({ url: URL, rows: { courses: [course], assignments: [assignment] } });
  await fillField("Type DELETE to confirm", text);
  return app;
}

test("the summary counts what will be erased", async () => {
  await typeConfirmation();

  expect(screen.getByText("1 course, 1 assignment and your calendar")).toBeOnTheScreen();
});

test.each(["", "DELET", "delete"])("%j does not enable deletion", async (text) => {
  await typeConfirmation(text);

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
});

test("the space that a keyboard appends is ignored", async () => {
  await typeConfirmation("DELETE ");

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeEnabled();
});

test("deletion returns to Sign-in with a confirmation", async () => {
  const { getPathname } = await typeConfirmation();

  await pressButton("Delete everything");

  expect(getPathname()).toBe("/sign-in");
  expect(screen.getByText("Your account was deleted")).toBeOnTheScreen();
});

test("deletion removes the stored data and the reminders", async () => {
  const { device } = await typeConfirmation();
  const { storage, pushScheduler } = device;
  const readDeviceState = () => ({
    hasCourse: storage.getAllKeys().some((key) => storage.getString(key)?.includes(course.id)),
    reminderCount: pushScheduler.scheduledById.size,
  });
  expect(readDeviceState()).toEqual({ hasCourse: true, reminderCount: 1 });

  await pressButton("Delete everything");

  expect(readDeviceState()).toEqual({ hasCourse: false, reminderCount: 0 });
});

test("deletion removes the copies of picked files", async () => {
  const { device } = await typeConfirmation();

  await pressButton("Delete everything");

  expect(device.files.deletePickedFiles).toHaveBeenCalled();
});

test("a failed deletion keeps the student signed in and says why", async () => {
  const { api, getPathname } = await typeConfirmation();
  api.failNextRequest(DELETE_ROUTE, new HttpError(503, "service_unavailable"));

  await pressButton("Delete everything");

  expect(getPathname()).toBe(URL);
  expect(screen.getByText(/Sundue is unavailable/)).toBeOnTheScreen();
});

test("Retry completes a failed deletion", async () => {
  const { api } = await typeConfirmation();
  api.failNextRequest(DELETE_ROUTE, new HttpError(503, "service_unavailable"));
  await pressButton("Delete everything");

  await pressButton("Retry");

  expect(screen.getByText("Your account was deleted")).toBeOnTheScreen();
});

test("Retry after a lost response reports the deletion that already happened", async () => {
  const { api } = await typeConfirmation();
  api.loseNextResponse(DELETE_ROUTE);
  await pressButton("Delete everything");

  await pressButton("Retry");

  expect(screen.getByText("Your account was deleted")).toBeOnTheScreen();
});
