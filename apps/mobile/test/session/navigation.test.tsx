import { buildAssignment, buildCourse } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

const course = buildCourse();
const assignment = buildAssignment({ courseId: course.id });
const rows = { courses: [course], assignments: [assignment] };

test("a signed-out student who opens a planner link gets Sign-in", async () => {
  const { getPathname } = await renderApp({ url: "/rewards", isSignedIn: false });

  expect(getPathname()).toBe("/sign-in");
});

test("a 401 leads to Sign-in", async () => {
  const { api, user, getPathname } = await renderApp({ url: `/assignment/${assignment.id}`, rows });
  api.revokeTokens();

  await user.press(screen.getByRole("button", { name: "Mark done" }));
  await advanceTime();

  expect(getPathname()).toBe("/sign-in");
});

test("signing out with a queued change asks first", async () => {
  const { user, setOnline, getPathname } = await renderApp({ rows });
  await setOnline(false);
  await user.press(screen.getByRole("checkbox", { name: `Done: ${assignment.title}` }));
  await user.press(screen.getByRole("tab", { name: "Profile" }));

  await user.press(screen.getByRole("button", { name: "Sign out" }));

  expect(screen.getByText(/^This phone has 1 change not yet saved/)).toBeOnTheScreen();
  expect(getPathname()).toBe("/profile");
});

test("a profile zone that the phone lacks falls back to the phone's zone", async () => {
  await renderApp({ rows, profile: { timeZone: "America/Unknown" } });

  expect(screen.getByText("5:00 PM")).toBeOnTheScreen();
});
