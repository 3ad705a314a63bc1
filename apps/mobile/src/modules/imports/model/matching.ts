import type { Assignment, Course, ExtractedCourse } from "@/api/generated";
import { toLocalDate } from "@/lib/time";
import { getDueMs } from "@/modules/assignments/model/deadlines";
import type { Tables } from "@/sync/model/planner";

import type { DraftItem, DraftItemOf, ItemFields, ItemType } from "./draft";

export type CourseRows = Pick<Tables, ItemType>;

/** How an item relates to what the target course already has. */
export interface ItemMatch {
  isDuplicate: boolean;
  /** The stored assignment to which the item gives a new date. */
  movedAssignment?: Assignment;
  /** A duplicate class time whose location differs from the stored one. */
  hasNewLocation?: boolean;
}

const WHITESPACE_PATTERN = /\s+/g;
const CODE_SEPARATOR_PATTERN = /[\s._-]/g;

/** Prefers a match by code, since two departments can use one name. */
export function findMatchingCourse(
  { name, code }: Pick<ExtractedCourse, "name" | "code">,
  courses: readonly Course[],
): Course | undefined {
  // A student who enters a course by hand often types its code as the name.
  const hasCode = (course: Course): boolean =>
    code !== null && normalizeCode(course.code ?? course.name) === normalizeCode(code);
  const hasName = (course: Course): boolean =>
    name !== null && normalizeText(course.name) === normalizeText(name);
  return courses.find(hasCode) ?? courses.find(hasName);
}

/** Indexes `rows` once, and returns the function that matches each of `items` against them. */
export function createItemMatcher(
  items: readonly DraftItem[],
  rows: CourseRows,
  timeZone: string,
): (item: DraftItem) => ItemMatch {
  const moduleKeys = new Set(rows.modules.map(getTitleKey));
  const resourceKeys = new Set(rows.resources.map(getResourceKey));
  const storedByTitle = groupByTitle(rows.assignments);
  const importedByTitle = groupByTitle(
    items.filter((item) => item.type === "assignments").map((item) => item.fields),
  );

  function matchAssignment(item: DraftItemOf<"assignments">): ItemMatch {
    const titleKey = getTitleKey(item.fields);
    const stored = storedByTitle.get(titleKey) ?? [];
    if (stored.some((assignment) => isSameDeadline(item, assignment, timeZone))) {
      return { isDuplicate: true };
    }
    const isTitleUnique = stored.length === 1 && importedByTitle.get(titleKey)?.length === 1;
    return { isDuplicate: false, movedAssignment: isTitleUnique ? stored[0] : undefined };
  }

  return (item) => {
    switch (item.type) {
      case "sessions":
        return matchSession(item.fields, rows.sessions);
      case "assignments":
        return matchAssignment(item);
      case "modules":
        return { isDuplicate: moduleKeys.has(getTitleKey(item.fields)) };
      case "resources":
        return { isDuplicate: resourceKeys.has(getResourceKey(item.fields)) };
    }
  };
}

function matchSession(session: ItemFields["sessions"], rows: CourseRows["sessions"]): ItemMatch {
  const stored = rows
    .filter((row) => row.startDate <= session.endDate && session.startDate <= row.endDate)
    .find((row) => getSessionKey(row) === getSessionKey(session));
  if (!stored) {
    return { isDuplicate: false };
  }
  const hasNewLocation =
    session.location !== null &&
    normalizeText(session.location) !== normalizeText(stored.location ?? "");
  return { isDuplicate: true, hasNewLocation };
}

/** A date or a time that the syllabus does not state never replaces a stored one. */
function isSameDeadline(
  { fields, extracted }: DraftItemOf<"assignments">,
  stored: Assignment,
  timeZone: string,
): boolean {
  if (fields.dueAt === null || getDueMs(fields) === getDueMs(stored)) {
    return true;
  }
  const hasDefaultTime = extracted?.isTimeStated === false && extracted.dueAt === fields.dueAt;
  return (
    hasDefaultTime &&
    stored.dueAt !== null &&
    toLocalDate(fields.dueAt, timeZone) === toLocalDate(stored.dueAt, timeZone)
  );
}

function groupByTitle<Item extends { title: string }>(items: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getTitleKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}

function getSessionKey({ kind, weekdays, startTime, endTime }: ItemFields["sessions"]): string {
  return [kind, [...weekdays].sort((a, b) => a - b).join(), startTime, endTime].join(" ");
}

function getTitleKey({ title }: { title: string }): string {
  return normalizeText(title);
}

function getResourceKey(resource: ItemFields["resources"]): string {
  return resource.url ?? getTitleKey(resource);
}

function normalizeText(text: string): string {
  return text.trim().replace(WHITESPACE_PATTERN, " ").toLowerCase();
}

function normalizeCode(code: string): string {
  return code.replace(CODE_SEPARATOR_PATTERN, "").toLowerCase();
}
