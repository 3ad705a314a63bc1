import type { Course, FlagReason } from "@/api/generated";
import { type ClockTime, toLocalDateTime } from "@/lib/time";
import { DEFAULT_DUE_TIME } from "@/modules/assignments/model/assignmentForm";
import { getDueMs } from "@/modules/assignments/model/deadlines";
import { expandSessionOccurrences } from "@/modules/courses/model/sessionOccurrences";

import { type CourseDetail, listCourseDetails } from "./courseDetails";
import { type DraftItem, isOptionalSession, type ItemFields, type ReviewDraft } from "./draft";
import { type CourseRows, createItemMatcher, type ItemMatch } from "./matching";

export interface ReviewContext {
  target: Course | undefined;
  targetRows: CourseRows;
  nowMs: number;
  timeZone: string;
}

export interface ReviewEntry extends ItemMatch {
  item: DraftItem;
  isChecked: boolean;
  flagReason: FlagReason | null;
  /** A new assignment whose due time has passed. */
  isPast: boolean;
  isDone: boolean;
  /** An exam or a quiz that still has the default due time. */
  isTimeMissing?: boolean;
  /** The start of the class on its day, when `isTimeMissing`. */
  classTime?: ClockTime;
}

/** A draft with the review rules applied. */
export interface Review extends Pick<ReviewContext, "target" | "targetRows"> {
  draft: ReviewDraft;
  details: CourseDetail[];
  entries: ReviewEntry[];
}

export function buildReview(draft: ReviewDraft, context: ReviewContext): Review {
  const { target, targetRows, nowMs, timeZone } = context;
  const matchItem = createItemMatcher(draft.items, targetRows, timeZone);
  const entries = draft.items.map((item) => buildEntry(draft, item, matchItem(item), nowMs));
  const checkedSessions = entries.flatMap(({ item, isChecked }) =>
    isChecked && item.type === "sessions" ? [item.fields] : [],
  );
  const classes = [...targetRows.sessions, ...checkedSessions].filter(
    (session) => session.kind !== "office_hours",
  );
  return {
    draft,
    target,
    targetRows,
    details: listCourseDetails(draft, target),
    entries: entries.map((entry) => ({ ...entry, ...suggestTime(entry, classes, timeZone) })),
  };
}

/** The course counts as one item when saving creates it or changes its details. */
export function countCheckedItems({ target, details, entries }: Review): number {
  const savesCourse = !target || details.some((detail) => detail.isChecked);
  return Number(savesCourse) + entries.filter((entry) => entry.isChecked).length;
}

function buildEntry(
  { pastItemChoice }: ReviewDraft,
  item: DraftItem,
  match: ItemMatch,
  nowMs: number,
): ReviewEntry {
  const isNew = !match.isDuplicate && !match.movedAssignment;
  const isPast = isNew && item.type === "assignments" && getDueMs(item.fields) < nowMs;
  const isExcludedAsPast = isPast && pastItemChoice === "unchecked";
  const isChecked = item.selection ?? (!isExcludedAsPast && isCheckedByDefault(item, match));
  return {
    ...match,
    item,
    isChecked,
    isPast,
    isDone: isPast && isChecked && pastItemChoice === "done",
    flagReason: item.isConfirmed || match.isDuplicate ? null : (item.extracted?.flagReason ?? null),
  };
}

function isCheckedByDefault(item: DraftItem, match: ItemMatch): boolean {
  return !match.isDuplicate && !isOptionalSession(item) && !overridesManualDate(match);
}

export function overridesManualDate({ movedAssignment }: ItemMatch): boolean {
  return movedAssignment?.dueAtSource === "manual" && movedAssignment.dueAt !== null;
}

function suggestTime(
  { item, isChecked, isDone }: ReviewEntry,
  classes: readonly ItemFields["sessions"][],
  timeZone: string,
): Pick<ReviewEntry, "isTimeMissing" | "classTime"> {
  if (!isChecked || isDone || item.type !== "assignments" || item.fields.dueAt === null) {
    return {};
  }
  const isExamOrQuiz = item.fields.kind === "exam" || item.fields.kind === "quiz";
  if (!isExamOrQuiz || item.extracted?.isTimeStated !== false) {
    return {};
  }
  const { date, time } = toLocalDateTime(item.fields.dueAt, timeZone);
  if (time !== DEFAULT_DUE_TIME) {
    return {};
  }
  const sessions = expandSessionOccurrences(classes, date, date).map(({ session }) => session);
  const session = sessions.find(({ kind }) => kind === "lecture") ?? sessions[0];
  return { isTimeMissing: true, classTime: session?.startTime };
}
