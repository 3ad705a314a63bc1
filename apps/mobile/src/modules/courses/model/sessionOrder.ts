import type { ClassSession } from "@/api/generated";
import { zClassSessionKind } from "@/api/generated/zod.gen";
import { toMinuteOfDay } from "@/lib/time";

const KIND_ORDER = zClassSessionKind.options;

/** Returns a copy ordered by kind, with lectures first, and then by time in the week. */
export function sortSessions(sessions: readonly ClassSession[]): ClassSession[] {
  return [...sessions].sort(
    (a, b) =>
      KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) ||
      Math.min(...a.weekdays) - Math.min(...b.weekdays) ||
      toMinuteOfDay(a.startTime) - toMinuteOfDay(b.startTime),
  );
}
