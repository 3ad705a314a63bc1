import { useTimeSettings } from "@/lib/ClockProvider";
import { useUser } from "@/sync/hooks";

import { getCurrentStreakDays } from "../model/streak";

export function useRewardSummary(): { balance: number; streakDays: number } {
  const user = useUser();
  const { today } = useTimeSettings();
  return { balance: user.sunsetBalance, streakDays: getCurrentStreakDays(user, today) };
}
