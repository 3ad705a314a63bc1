import { buildSunsetEntry, buildUser, NOW } from "@test/support/builders";

import { toLocalDate } from "@/lib/time";
import { predictAward } from "@/modules/rewards/model/awards";
import { sortNewestFirst } from "@/modules/rewards/model/ledger";
import { listMilestones } from "@/modules/rewards/model/milestones";
import { getCurrentStreakDays, getStreakProgress } from "@/modules/rewards/model/streak";

const TODAY = "2026-10-06";
const YESTERDAY = "2026-10-05";

test.each([
  ["in exactly 24 hours", "2026-10-07T14:00:00Z", 15],
  ["in 1 ms less than 24 hours", "2026-10-07T13:59:59.999Z", 10],
  ["in the past", "2026-10-01T14:00:00Z", 10],
  ["on no date", null, 10],
])("the predicted award of a task due %s", (_, dueAt, expectedAmount) => {
  expect(predictAward({ dueAt }, buildUser().rewardRules, Date.parse(NOW))).toBe(expectedAmount);
});

test.each([
  ["2026-11-01T03:59:00Z", 3],
  ["2026-11-02T04:30:00Z", 3],
  ["2026-11-02T05:00:00Z", 0],
])("at %s, a streak of 3 through October 31 in New York shows as %i", (now, expectedDays) => {
  const user = buildUser({ streakDays: 3, lastActiveDate: "2026-10-31" });

  expect(getCurrentStreakDays(user, toLocalDate(now, user.timeZone))).toBe(expectedDays);
});

test.each([
  [0, null, 0, "Finish a task today to start a streak"],
  [3, YESTERDAY, 3, "Finish one task today to keep your streak"],
  [6, YESTERDAY, 6, "Finish one task today for a 20-sunset bonus"],
  [6, TODAY, 6, "Finish one task tomorrow for a 20-sunset bonus"],
  [7, TODAY, 7, "You earned a 20-sunset bonus today"],
  [7, YESTERDAY, 0, "Finish one task today to keep your streak"],
  [10, TODAY, 3, "4 more days to a 20-sunset bonus"],
])(
  "a streak of %i through %s fills %i days",
  (streakDays, lastActiveDate, filledDayCount, hint) => {
    const progress = getStreakProgress(buildUser({ streakDays, lastActiveDate }), TODAY);

    expect(progress).toEqual({ streakDays, filledDayCount, hint });
  },
);

test("a paid milestone stays earned after a task is reopened", () => {
  const entries = [buildSunsetEntry({ reason: "milestone", threshold: 10 })];

  const milestones = listMilestones(buildUser({ completionCount: 9 }), entries);

  expect(milestones.map(({ isEarned }) => isEarned)).toEqual([true, false, false]);
});

test("the ledger is ordered by time, and within one completion by payment order", () => {
  const older = buildSunsetEntry({ reason: "reopen", createdAt: "2026-10-05T14:00:00Z" });
  const taskDone = buildSunsetEntry({ reason: "task_done" });
  const earlyBonus = buildSunsetEntry({ reason: "early_bonus" });

  expect(sortNewestFirst([taskDone, older, earlyBonus])).toEqual([earlyBonus, taskDone, older]);
});
