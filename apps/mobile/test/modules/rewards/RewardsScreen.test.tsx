import { buildSunsetEntry } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/time";

const profile = {
  sunsetBalance: 245,
  completionCount: 16,
  streakDays: 6,
  lastActiveDate: "2026-10-05",
};

test("Home's balance opens the balance and the streak", async () => {
  const { user } = await renderApp({ profile });

  await user.press(screen.getByRole("button", { name: "Rewards: 245 sunsets, 6-day streak" }));

  expect(screen.getByLabelText("245 sunsets")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Streak bonus: 6 of 7 days" })).toBeOnTheScreen();
});

test("each milestone is earned or shows its progress", async () => {
  await renderApp({ url: "/rewards", profile });

  expect(screen.getByLabelText("10 tasks: Earned")).toBeOnTheScreen();
  expect(screen.getByLabelText("50 tasks: 16 of 50")).toBeOnTheScreen();
});

test("the history is readable after an offline launch", async () => {
  const entry = buildSunsetEntry({
    reason: "reopen",
    amount: -15,
    createdAt: "2026-10-06T03:00:00Z",
  });
  const { api, device, setOnline, closeApp } = await renderApp({
    rows: { sunsetEntries: [entry] },
  });
  await setOnline(false);
  closeApp();

  await renderApp({ url: "/rewards", api, device });

  expect(screen.getByLabelText("Task reopened, −15, Problem set 4, Yesterday")).toBeOnTheScreen();
});

test("without sunsets, the screen explains how to earn them", async () => {
  await renderApp({ url: "/rewards" });

  expect(screen.getByText(/^No sunsets yet/)).toBeOnTheScreen();
  expect(screen.getByText("At least 1 day before it's due")).toBeOnTheScreen();
});

test("a streak lapses at midnight, also offline", async () => {
  const { setOnline } = await renderApp({ url: "/rewards", profile, now: "2026-10-07T03:59:30Z" });
  await setOnline(false);

  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText("0 day streak")).toBeOnTheScreen();
});
