import { FakePushScheduler } from "@dev/FakePushScheduler";
import { buildAssignment, buildCourse } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, returnToForeground } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import type { PushPermission } from "@/services/PushScheduler";

const course = buildCourse();
const homework = buildAssignment({ courseId: course.id });

function renderWithPermission(
  permission: PushPermission,
  { url = "/", assignments = [homework] } = {},
) {
  const services = { pushScheduler: new FakePushScheduler(permission) };
  return renderApp({ url, rows: { courses: [course], assignments }, services });
}

describe("with the permission denied", () => {
  test("Home's banner opens the system settings", async () => {
    const { user, device } = await renderWithPermission("denied");

    await user.press(screen.getByRole("button", { name: "Open Settings" }));

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["Home", "/"],
    ["the course", `/course/${course.id}?tab=assignments`],
  ])("a task can be completed in the list of %s", async (_, url) => {
    const { user, api } = await renderWithPermission("denied", { url });

    await user.press(screen.getByRole("checkbox", { name: `Done: ${homework.title}` }));
    await advanceTime();

    expect(api.account.planner.assignments).toMatchObject([{ status: "done" }]);
  });

  test("returning with it granted removes the banner", async () => {
    const { device } = await renderWithPermission("denied");
    const banner = screen.getByText("Reminders are off");
    device.pushScheduler.permission = "granted";

    await returnToForeground();

    expect(banner).not.toBeOnTheScreen();
  });

  test("returning with it granted schedules the reminders", async () => {
    const { device } = await renderWithPermission("denied");
    device.pushScheduler.permission = "granted";

    await returnToForeground();

    expect(device.pushScheduler.calls).toEqual([{ method: "schedule", id: homework.id }]);
  });
});

describe("with the permission undetermined", () => {
  test("accepting Home's offer schedules the reminders", async () => {
    const { user, device } = await renderWithPermission("undetermined");

    await user.press(screen.getByRole("button", { name: "Turn on reminders" }));
    await advanceTime();

    expect(device.pushScheduler.calls).toEqual([{ method: "schedule", id: homework.id }]);
  });

  test("refusing the system's prompt shows the link to the settings", async () => {
    const { user, device } = await renderWithPermission("undetermined");
    device.pushScheduler.promptResult = "denied";

    await user.press(screen.getByRole("button", { name: "Turn on reminders" }));

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });

  test("Home makes no offer before an assignment exists", async () => {
    await renderWithPermission("undetermined", { assignments: [] });

    expect(screen.queryByRole("button", { name: "Turn on reminders" })).not.toBeOnTheScreen();
  });
});

test.each([
  ["granted", "On"],
  ["denied", "Off in Settings"],
  ["undetermined", "Turn on"],
] as const)("Profile shows the permission %s as %j", async (permission, expectedLabel) => {
  await renderWithPermission(permission, { url: "/profile" });

  const row = screen.getByRole("button", { name: /^Notifications/ });
  expect(row).toContainElement(screen.getByText(expectedLabel));
});

test.each([
  ["granted", 1],
  ["denied", 0],
] as const)(
  "with the permission %s, an assignment shows %i reminder rows",
  async (permission, expectedCount) => {
    await renderWithPermission(permission, { url: `/assignment/${homework.id}` });

    expect(screen.queryAllByText("Reminder")).toHaveLength(expectedCount);
  },
);
