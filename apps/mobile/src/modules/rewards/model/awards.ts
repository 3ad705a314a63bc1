import type { Assignment, RewardRules } from "@/api/generated";
import { HOUR_MS } from "@/lib/time";

type Deadline = Pick<Assignment, "dueAt">;

/** Returns the last time at which a completion earns the early bonus, or null without a date. */
export function getEarlyBonusDeadlineMs({ dueAt }: Deadline, rules: RewardRules): number | null {
  return dueAt === null ? null : Date.parse(dueAt) - rules.earlyBonusHours * HOUR_MS;
}

/** Predicts a completion's award for display. The server computes the one that is paid. */
export function predictAward(assignment: Deadline, rules: RewardRules, nowMs: number): number {
  const deadlineMs = getEarlyBonusDeadlineMs(assignment, rules);
  const isEarly = deadlineMs !== null && nowMs <= deadlineMs;
  return rules.taskDoneAmount + (isEarly ? rules.earlyBonusAmount : 0);
}
