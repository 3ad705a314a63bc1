import {
  formatShortDate,
  formatTime,
  type LocalDateTime,
  type TimeSettings,
  toIsoInstant,
  toLocalDateTime,
} from "@/lib/time";

import type { DraftItem } from "./draft";
import type { ReviewEntry } from "./review";

/** A one-tap correction, with the item as it is afterwards. */
export interface QuickFix {
  label: string;
  result: DraftItem;
}

export function listQuickFixes(entry: ReviewEntry, settings: TimeSettings): QuickFix[] {
  const { item, flagReason, classTime } = entry;
  const confirmedItem = { ...item, isConfirmed: true };
  const otherDate = item.type === "assignments" && item.extracted?.conflictingDate?.dueDate;
  const fixes: QuickFix[] = [];
  if (flagReason) {
    fixes.push({ label: "Looks right", result: confirmedItem });
  }
  if (flagReason && otherDate) {
    fixes.push({
      label: `Use ${formatShortDate(otherDate, settings)}`,
      result: changeDueTime(confirmedItem, { date: otherDate }, settings.timeZone),
    });
  }
  if (classTime) {
    fixes.push({
      label: `Use class time, ${formatTime(classTime, settings)}`,
      result: changeDueTime(item, { time: classTime }, settings.timeZone),
    });
  }
  return fixes;
}

function changeDueTime(
  item: DraftItem,
  change: Partial<LocalDateTime>,
  timeZone: string,
): DraftItem {
  if (item.type !== "assignments" || item.fields.dueAt === null) {
    return item;
  }
  const { date, time } = { ...toLocalDateTime(item.fields.dueAt, timeZone), ...change };
  return { ...item, fields: { ...item.fields, dueAt: toIsoInstant(date, time, timeZone) } };
}
