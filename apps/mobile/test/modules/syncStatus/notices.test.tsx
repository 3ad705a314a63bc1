import { createFakeApi } from "@test/fakeApi/createFakeApi";
import { HttpError } from "@test/fakeApi/FakeServer";
import { buildAssignment, buildCourse } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, returnToForeground } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/lib/DoubleTapGuardProvider";

const course = buildCourse();
const essay = buildAssignment({ courseId: course.id, title: "Essay" });
const lab = buildAssignment({ courseId: course.id, title: "Lab report" });
const rows = { courses: [course], assignments: [essay, lab] };

async function completeOffline(...titles: string[]) {
  const app = await renderApp({ rows });
  await app.setOnline(false);
  for (const title of titles) {
    await app.user.press(screen.getByRole("checkbox", { name: `Done: ${title}` }));
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
  return app;
}

test("the offline notice counts the waiting changes", async () => {
  await completeOffline(essay.title, lab.title);

  expect(screen.getByText("You're offline · 2 changes waiting")).toBeOnTheScreen();
});

test("the offline notice disappears after reconnecting", async () => {
  const { setOnline } = await completeOffline(essay.title);

  await setOnline(true);

  expect(screen.queryByText(/offline|waiting|Can't reach/)).not.toBeOnTheScreen();
});

test("an unavailable server is not reported as the phone being offline", async () => {
  const { api, user } = await renderApp({ rows });
  api.failNextRequest("POST /assignments/{id}/complete", new HttpError(503, "service_unavailable"));

  await user.press(screen.getByRole("checkbox", { name: "Done: Essay" }));
  await advanceTime();

  expect(screen.getByText("Can't reach Sundue · 1 change waiting")).toBeOnTheScreen();
});

test.each([
  [["Essay"], "“Essay” was deleted on another device, so your change wasn't saved."],
  [
    ["Essay", "Lab report"],
    "2 changes weren't saved, because their items were deleted on another device.",
  ],
])("the student is told when changes of %j are dropped", async (titles, expectedMessage) => {
  const { api, setOnline } = await completeOffline(...titles);
  api.account.deleteRow("courses", course.id);

  await setOnline(true);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("returning to the foreground pulls what the WebSocket missed", async () => {
  const { api, device } = await renderApp({ rows });
  device.network.disconnectSockets();
  api.account.saveRows({ assignments: [{ ...essay, title: "Final essay" }] });

  await returnToForeground();

  expect(screen.getByText("Final essay")).toBeOnTheScreen();
});

test("a failed first load can be retried", async () => {
  const api = createFakeApi({ rows });
  // The app pulls at launch, and again when the WebSocket is ready.
  api.failNextRequest("GET /sync", new HttpError(503, "service_unavailable"));
  api.failNextRequest("GET /sync", new HttpError(503, "service_unavailable"));
  const { user } = await renderApp({ api });

  await user.press(screen.getByRole("button", { name: "Retry" }));
  await advanceTime();

  expect(screen.getByText("Essay")).toBeOnTheScreen();
});
