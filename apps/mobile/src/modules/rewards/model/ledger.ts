import type { SunsetEntry, SunsetReason } from "@/api/generated";
import type { IconName } from "@/components/Icon";

export const REASON_ICONS: Record<SunsetReason, IconName> = {
  task_done: "checkmark-circle",
  early_bonus: "flash",
  streak: "flame",
  milestone: "trophy",
  reopen: "arrow-undo",
};

/** The entries of one completion share `createdAt`, and are paid in this order. */
const PAYMENT_ORDER: SunsetReason[] = ["task_done", "early_bonus", "streak", "milestone", "reopen"];

export function sortNewestFirst(entries: readonly SunsetEntry[]): SunsetEntry[] {
  return entries
    .map((entry) => ({
      entry,
      createdMs: Date.parse(entry.createdAt),
      paymentIndex: PAYMENT_ORDER.indexOf(entry.reason),
    }))
    .sort((a, b) => b.createdMs - a.createdMs || b.paymentIndex - a.paymentIndex)
    .map(({ entry }) => entry);
}

export function getEntryLabel({ reason, threshold }: SunsetEntry): string {
  switch (reason) {
    case "task_done":
      return "Task done";
    case "early_bonus":
      return "Finished early";
    case "streak":
      return `${threshold}-day streak`;
    case "milestone":
      return `${threshold} tasks done`;
    case "reopen":
      return "Task reopened";
  }
}

/** "+10" or "−15". */
export function formatAmount(amount: number): string {
  return `${amount < 0 ? "−" : "+"}${Math.abs(amount)}`;
}

/** Returns the streak and milestone entries of `entries` that `previousEntries` lacks. */
export function findNewBonuses(
  previousEntries: readonly SunsetEntry[],
  entries: readonly SunsetEntry[],
): SunsetEntry[] {
  const previousIds = new Set(previousEntries.filter(isBonus).map(({ id }) => id));
  return entries.filter((entry) => isBonus(entry) && !previousIds.has(entry.id));
}

function isBonus({ reason }: SunsetEntry): boolean {
  return reason === "streak" || reason === "milestone";
}
