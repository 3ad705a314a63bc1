import { buildAssignment, buildCourse, buildSunsetEntry } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";

import * as rowLabels from "@/modules/assignments/model/rowLabels";
import { CELEBRATION_DURATION_MS } from "@/modules/rewards/components/BonusCelebration";

const course = buildCourse();
const homework = buildAssignment({ courseId: course.id, dueAt: "2026-10-07T21:00:00Z" });
const rows = { courses: [course], assignments: [homework] };

async function openHomework() {
  const app = await renderApp({ url: `/assignment/${homework.id}`, rows });
  async function markDone() {
    await app.user.press(screen.getByRole("button", { name: "Mark done" }));
    await advanceTime();
  }
  return { ...app, markDone };
}

test("an open task states the deadline of its early bonus", async () => {
  await openHomework();

  expect(screen.getByText("Finish by 5:00 PM today for 15 sunsets")).toBeOnTheScreen();
});

test("after that deadline, it offers the regular amount", async () => {
  await renderApp({ url: `/assignment/${homework.id}`, rows, now: "2026-10-06T21:01:00Z" });

  expect(screen.getByText("Finish this for 10 sunsets")).toBeOnTheScreen();
});

test("completing a task gives a haptic and states the amount", async () => {
  const { markDone } = await openHomework();

  await markDone();

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Done! You earned 15 sunsets.")).toBeOnTheScreen();
});

test("a done task shows the server's award, not the predicted one", async () => {
  const { api, markDone } = await openHomework();
  api.rewards.completionAwards = [{ reason: "task_done", amount: 10 }];

  await markDone();

  expect(screen.getByText("You earned 10 sunsets")).toBeOnTheScreen();
});

test("Undo reopens the task", async () => {
  const { api, user, markDone } = await openHomework();
  await markDone();

  await user.press(screen.getByRole("button", { name: "Undo" }));
  await advanceTime();

  expect(api.account.planner.assignments).toMatchObject([{ status: "open" }]);
});

describe("after Reopen", () => {
  const completedAt = "2026-10-01T15:00:00Z";

  async function reopenHomework(sunsetsAwarded: number) {
    const assignments = [{ ...homework, status: "done" as const, completedAt, sunsetsAwarded }];
    const app = await renderApp({
      url: `/assignment/${homework.id}`,
      rows: { ...rows, assignments },
    });
    await app.user.press(screen.getByRole("button", { name: "Reopen" }));
    await advanceTime();
    return app;
  }

  test("Undo restores the original completion time", async () => {
    const { api, user } = await reopenHomework(15);

    await user.press(screen.getByRole("button", { name: "Undo" }));
    await advanceTime();

    expect(api.account.planner.assignments).toMatchObject([{ status: "done", completedAt }]);
  });

  test("a task that earned no sunsets has no Undo", async () => {
    await reopenHomework(0);

    expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
  });
});

test("offline, a completed task says that its sunsets arrive on reconnecting", async () => {
  const { setOnline, markDone } = await openHomework();
  await setOnline(false);

  await markDone();

  expect(screen.getByText("Your sunsets arrive when you reconnect")).toBeOnTheScreen();
});

test("completing a task, and pulling the result, re-renders no other row", async () => {
  const otherTasks = ["Lab report", "Essay"].map((title) =>
    buildAssignment({ courseId: course.id, title }),
  );
  // Each render of a row calls getRowLabels.
  const getRowLabels = jest.spyOn(rowLabels, "getRowLabels");
  const countOtherRenders = () =>
    getRowLabels.mock.calls.filter(([assignment]) => assignment.id !== homework.id).length;
  const { user } = await renderApp({ rows: { ...rows, assignments: [homework, ...otherTasks] } });

  await user.press(screen.getByRole("checkbox", { name: `Done: ${homework.title}` }));
  await screen.findByRole("button", { name: /^Rewards: 10 sunsets/ });

  expect(countOtherRenders()).toBe(otherTasks.length);
});

describe("the celebration", () => {
  async function earnBonuses() {
    const { api, markDone } = await openHomework();
    api.rewards.completionAwards.push(
      { reason: "streak", amount: 20, threshold: 7 },
      { reason: "milestone", amount: 50, threshold: 10 },
    );
    await markDone();
  }

  test("names each bonus that the server paid", async () => {
    await earnBonuses();

    expect(screen.getByText("7-day streak!")).toBeOnTheScreen();
    expect(screen.getByText("10 tasks done!")).toBeOnTheScreen();
  });

  test("ends by itself", async () => {
    await earnBonuses();

    await advanceTime(CELEBRATION_DURATION_MS);

    expect(screen.queryByText("7-day streak!")).not.toBeOnTheScreen();
  });

  test("does not replay the history on a new phone", async () => {
    const streakBonus = buildSunsetEntry({ reason: "streak", amount: 20, threshold: 7 });

    await renderApp({ rows: { ...rows, sunsetEntries: [streakBonus] } });

    expect(screen.queryByText("7-day streak!")).not.toBeOnTheScreen();
  });
});
