import type { User } from "@/api/generated";
import { formatCount } from "@/lib/text";
import { countDaysBetween, type LocalDate } from "@/lib/time";

export interface StreakProgress {
  streakDays: number;
  /** The days of the current bonus period that have a completion. */
  filledDayCount: number;
  hint: string;
}

/** The server's `streakDays` ends on `lastActiveDate`, and lapses when a whole day has passed. */
export function getCurrentStreakDays(user: User, today: LocalDate): number {
  const { lastActiveDate, streakDays } = user;
  return lastActiveDate !== null && countDaysBetween(lastActiveDate, today) <= 1 ? streakDays : 0;
}

export function getStreakProgress(user: User, today: LocalDate): StreakProgress {
  const { streakBonusDays, streakBonusAmount } = user.rewardRules;
  const streakDays = getCurrentStreakDays(user, today);
  const isActiveToday = user.lastActiveDate !== null && user.lastActiveDate >= today;
  const periodDays = streakDays % streakBonusDays;
  // The bar stays full for the rest of the day on which the bonus was paid.
  const filledDayCount = isActiveToday && periodDays === 0 ? streakBonusDays : periodDays;
  const remainingDayCount = streakBonusDays - filledDayCount;
  const bonus = `${streakBonusAmount}-sunset bonus`;

  function buildHint(): string {
    if (streakDays === 0) {
      return "Finish a task today to start a streak";
    }
    if (remainingDayCount === 0) {
      return `You earned a ${bonus} today`;
    }
    if (remainingDayCount === 1) {
      return `Finish one task ${isActiveToday ? "tomorrow" : "today"} for a ${bonus}`;
    }
    return isActiveToday
      ? `${formatCount(remainingDayCount, "more day")} to a ${bonus}`
      : "Finish one task today to keep your streak";
  }

  return { streakDays, filledDayCount, hint: buildHint() };
}
