import type { FlagReason, OptionalSessionReason } from "@/api/generated";
import { formatCount, joinDetails } from "@/lib/text";
import {
  formatDate,
  formatShortDate,
  formatTime,
  type TimeSettings,
  toLocalDateTime,
} from "@/lib/time";
import {
  ASSIGNMENT_KIND_LABELS,
  formatDueAt,
  formatWeight,
} from "@/modules/assignments/model/labels";
import {
  formatInterval,
  formatSessionTimes,
  SESSION_KIND_LABELS,
} from "@/modules/courses/model/labels";
import { formatLink } from "@/modules/courses/model/links";
import type { ToneName } from "@/theme";

import type { DraftItem, ItemFields, ItemType } from "./draft";
import { overridesManualDate, type Review, type ReviewEntry } from "./review";

export interface EntryTag {
  label: string;
  tone: ToneName;
}

export const DUPLICATE_TAG: EntryTag = { label: "Already added", tone: "neutral" };
const NEW_LOCATION_TAG: EntryTag = { label: "Location differs from yours", tone: "warning" };

export const ITEM_NOUNS: Record<ItemType, string> = {
  sessions: "class time",
  assignments: "assignment",
  modules: "module",
  resources: "resource",
};

export const FLAG_REASON_LABELS: Record<FlagReason, string> = {
  conflicting_dates: "The syllabus gives two dates",
  weekday_mismatch: "The weekday and the date don't match",
  ambiguous_date_order: "Day and month could be swapped",
  date_inferred: "The syllabus gives a week or range, not a day",
  date_outside_term: "This date is outside the term",
  recurrence_rule: "Worked out from a repeating rule",
  tentative: "The syllabus calls this optional or tentative",
  possible_duplicate: "This may be the same as another item that day",
  due_not_stated: "Listed on this day, but not marked as due",
  time_inferred: "The end time or am/pm isn't stated",
  weak_evidence: "We're not sure about this one",
};

const OPTIONAL_SESSION_TAGS: Record<OptionalSessionReason, EntryTag> = {
  alternative_section: { label: "Is this your section?", tone: "warning" },
  assistant_hours: { label: "Teaching assistant", tone: "neutral" },
};

export function getItemTitle(item: DraftItem): string {
  return item.type === "sessions" ? SESSION_KIND_LABELS[item.fields.kind] : item.fields.title;
}

export function describeEntry(
  { item, isTimeMissing }: ReviewEntry,
  settings: TimeSettings,
): string {
  const formatDue = isTimeMissing ? formatUntimedDueAt : formatDueAt;
  switch (item.type) {
    case "sessions":
      return describeSession(item.fields, settings);
    case "assignments":
      return joinDetails(
        ASSIGNMENT_KIND_LABELS[item.fields.kind],
        item.fields.dueAt && formatDue(item.fields.dueAt, settings),
        item.fields.weightPct !== null && formatWeight(item.fields.weightPct),
      );
    case "modules":
      return joinDetails(
        item.fields.startDate && `From ${formatShortDate(item.fields.startDate, settings)}`,
        item.fields.topics.join(", "),
      );
    case "resources":
      return joinDetails(item.fields.url && formatLink(item.fields.url), item.fields.note);
  }
}

/** "CS 160 · Spring 2027 · 4 more details". */
export function describeCourse({ target, details }: Review): string {
  const checkedDetails = details.filter((detail) => detail.isChecked);
  if (target) {
    const count = checkedDetails.length;
    return count > 0 ? `Adds ${formatCount(count, "course detail")}` : "Details stay as they are";
  }
  const shown = checkedDetails.filter(({ name }) => name === "code" || name === "term");
  const otherCount = checkedDetails.length - shown.length;
  const noun = shown.length > 0 ? "more detail" : "detail";
  const values = shown.map((detail) => detail.value);
  return joinDetails(...values, otherCount > 0 && formatCount(otherCount, noun)) || "Name only";
}

export function listEntryTags(entry: ReviewEntry, settings: TimeSettings): EntryTag[] {
  const { item, isDuplicate, isDone, movedAssignment } = entry;
  if (isDuplicate) {
    return entry.hasNewLocation ? [DUPLICATE_TAG, NEW_LOCATION_TAG] : [DUPLICATE_TAG];
  }
  if (item.type === "sessions" && item.extracted?.optionalReason) {
    return [OPTIONAL_SESSION_TAGS[item.extracted.optionalReason]];
  }
  if (item.type !== "assignments") {
    return [];
  }
  if (item.fields.dueAt === null) {
    return [{ label: "Needs a date", tone: "warning" }];
  }
  if (movedAssignment) {
    const label = describeMove(movedAssignment.dueAt, item.fields.dueAt, settings);
    const moveTag: EntryTag = { label, tone: "primary" };
    const manualTag: EntryTag = { label: "You set the current date", tone: "neutral" };
    return overridesManualDate(entry) ? [moveTag, manualTag] : [moveTag];
  }
  return isDone ? [{ label: "Done", tone: "primary" }] : [];
}

function describeSession(session: ItemFields["sessions"], settings: TimeSettings): string {
  const skippedCount = session.skippedDates.length;
  const times = formatSessionTimes(session, settings);
  const dates = joinDetails(
    `${formatShortDate(session.startDate, settings)} – ${formatShortDate(session.endDate, settings)}`,
    session.intervalWeeks > 1 && formatInterval(session.intervalWeeks),
    skippedCount > 0 && `${formatCount(skippedCount, "day")} off`,
  );
  return [times, session.location, dates].filter(Boolean).join("\n");
}

function formatUntimedDueAt(dueAt: string, settings: TimeSettings): string {
  const { date } = toLocalDateTime(dueAt, settings.timeZone);
  return joinDetails(formatDate(date, settings), "Time not stated");
}

function describeMove(storedDueAt: string | null, dueAt: string, settings: TimeSettings): string {
  const next = toLocalDateTime(dueAt, settings.timeZone);
  if (storedDueAt === null) {
    return `Now has a date: ${formatShortDate(next.date, settings)}`;
  }
  const stored = toLocalDateTime(storedDueAt, settings.timeZone);
  return stored.date === next.date
    ? `Moved from ${formatTime(stored.time, settings)} to ${formatTime(next.time, settings)}`
    : `Moved from ${formatShortDate(stored.date, settings)} to ${formatShortDate(next.date, settings)}`;
}
