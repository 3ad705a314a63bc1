import type { SunsetEntry, User } from "@/api/generated";

export interface Milestone {
  targetCount: number;
  completionCount: number;
  isEarned: boolean;
}

/** A milestone stays earned when reopening a task takes the count below its target again. */
export function listMilestones(user: User, entries: readonly SunsetEntry[]): Milestone[] {
  const milestoneEntries = entries.filter(({ reason }) => reason === "milestone");
  return user.rewardRules.milestoneCounts.map((targetCount) => ({
    targetCount,
    completionCount: user.completionCount,
    isEarned:
      user.completionCount >= targetCount ||
      milestoneEntries.some(({ threshold }) => threshold === targetCount),
  }));
}
