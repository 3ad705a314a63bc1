import type { Assignment, RewardRules } from "@/api/generated";
import {
  formatDate,
  formatHourCount,
  formatTime,
  getAdjacentDayName,
  type TimeSettings,
  toLocalDateTime,
} from "@/lib/time";

import { getEarlyBonusDeadlineMs } from "./awards";

export interface AwardHint {
  title: string;
  message?: string;
}

/** Describes what completing the open `assignment` will earn. */
export function describeAvailableAward(
  assignment: Assignment,
  rules: RewardRules,
  nowMs: number,
  settings: TimeSettings,
): AwardHint {
  const deadlineMs = getEarlyBonusDeadlineMs(assignment, rules);
  if (deadlineMs === null || nowMs > deadlineMs) {
    return { title: `Finish this for ${rules.taskDoneAmount} sunsets` };
  }

  const amount = rules.taskDoneAmount + rules.earlyBonusAmount;
  return {
    title: `Finish by ${formatDeadline(deadlineMs, settings)} for ${amount} sunsets`,
    message: describeEarlyAward(rules),
  };
}

export function describeEarnedAward(amount: number, rules: RewardRules): AwardHint {
  return {
    title: `You earned ${amount} sunsets`,
    message: amount > rules.taskDoneAmount ? describeEarlyAward(rules) : undefined,
  };
}

function describeEarlyAward(rules: RewardRules): string {
  const leadTime = formatHourCount(rules.earlyBonusHours);
  return `${rules.taskDoneAmount} for the task, ${rules.earlyBonusAmount} for being ${leadTime} early`;
}

/** "5:00 PM today" or "Sun, Jan 10 at 5:00 PM". */
function formatDeadline(deadlineMs: number, settings: TimeSettings): string {
  const { date, time } = toLocalDateTime(deadlineMs, settings.timeZone);
  const dayName = getAdjacentDayName(date, settings);
  return dayName
    ? `${formatTime(time, settings)} ${dayName.toLowerCase()}`
    : `${formatDate(date, settings)} at ${formatTime(time, settings)}`;
}
