import type { ReminderLeadHours } from "@/api/generated";
import type { Option } from "@/components/Option";
import { formatHourCount } from "@/lib/time";

export type LeadTimeKind = keyof ReminderLeadHours;

const LEAD_HOUR_CHOICES = [1, 2, 3, 6, 12, 24, 48, 72, 120, 168, 336];

export const LEAD_TIME_OPTIONS: Option<number>[] = LEAD_HOUR_CHOICES.map((value) => ({
  value,
  label: formatLeadTime(value),
}));

/** "2 days before". */
export function formatLeadTime(leadHours: number): string {
  return `${formatHourCount(leadHours)} before`;
}

/** "1 day before", "1 to 3 days before" or "6 hours to 3 days before". */
export function formatLeadTimeRange(leadHours: ReminderLeadHours): string {
  const minHours = Math.min(...Object.values(leadHours));
  const maxHours = Math.max(...Object.values(leadHours));
  if (minHours === maxHours) {
    return formatLeadTime(maxHours);
  }

  const start = formatHourCount(minHours);
  const end = formatLeadTime(maxHours);
  const hasSameUnit = start.includes("day") === end.includes("day");
  return `${hasSameUnit ? Number.parseInt(start, 10) : start} to ${end}`;
}
