import type { ExtractedCourse, ExtractedSyllabus } from "@/api/generated";
import type { LocalDate } from "@/lib/time";
import type { AssignmentInput } from "@/modules/assignments/model/assignmentForm";
import type { CourseInput } from "@/modules/courses/model/courseForm";
import type { ModuleInput } from "@/modules/courses/model/moduleForm";
import type { ResourceInput } from "@/modules/courses/model/resourceForm";
import type { SessionInput } from "@/modules/courses/model/sessionForm";

export interface ItemFields {
  sessions: SessionInput & { skippedDates: LocalDate[] };
  assignments: AssignmentInput;
  modules: ModuleInput;
  resources: ResourceInput;
}

export type ItemType = keyof ItemFields;

export interface DraftItemOf<Type extends ItemType> {
  type: Type;
  /** Becomes the saved row's id. */
  id: string;
  fields: ItemFields[Type];
  /** Null for an item that the student added. */
  extracted: ExtractedSyllabus[Type][number] | null;
  /** The student's choice. While it is null, the review rules decide. */
  selection: boolean | null;
  /** True once the student has edited or confirmed the item, which clears its flag. */
  isConfirmed: boolean;
}

export type DraftItem = { [Type in ItemType]: DraftItemOf<Type> }[ItemType];

export type CourseDetailName = Exclude<keyof CourseInput, "name" | "color">;

export type PastItemChoice = "open" | "done" | "unchecked";

/** The stored state of a review. What depends on the planner or the clock is derived from it. */
export interface ReviewDraft {
  newCourseId: string;
  /** The existing course that receives the items, or null to create one. */
  targetCourseId: string | null;
  course: CourseInput;
  extractedCourse: ExtractedCourse;
  isCourseConfirmed: boolean;
  detailSelections: Partial<Record<CourseDetailName, boolean>>;
  items: DraftItem[];
  pastItemChoice: PastItemChoice;
}

export type UpdateDraft = (update: (draft: ReviewDraft) => ReviewDraft) => void;

export function isOptionalSession(item: DraftItem): boolean {
  return item.type === "sessions" && Boolean(item.extracted?.optionalReason);
}

/** Replaces the item that has the same id, or appends `item`. */
export function upsertItem(draft: ReviewDraft, item: DraftItem): ReviewDraft {
  const items = draft.items.some(({ id }) => id === item.id)
    ? draft.items.map((other) => (other.id === item.id ? item : other))
    : [...draft.items, item];
  return { ...draft, items };
}

export function selectItems(
  draft: ReviewDraft,
  itemIds: readonly string[],
  selection: boolean | null,
): ReviewDraft {
  const ids = new Set(itemIds);
  const items = draft.items.map((item) => (ids.has(item.id) ? { ...item, selection } : item));
  return { ...draft, items };
}

export function selectDetails(
  draft: ReviewDraft,
  names: readonly CourseDetailName[],
  isChecked: boolean,
): ReviewDraft {
  const selections = Object.fromEntries(names.map((name) => [name, isChecked]));
  return { ...draft, detailSelections: { ...draft.detailSelections, ...selections } };
}

/** Lets the review rules uncheck again whatever the new target already has. */
export function changeTarget(draft: ReviewDraft, targetCourseId: string | null): ReviewDraft {
  const selectedIds = draft.items
    .filter((item) => item.selection && !isOptionalSession(item))
    .map((item) => item.id);
  return { ...selectItems(draft, selectedIds, null), targetCourseId, detailSelections: {} };
}

export function applyPastItemChoice(
  draft: ReviewDraft,
  pastItemIds: readonly string[],
  pastItemChoice: PastItemChoice,
): ReviewDraft {
  const overriddenIds = pastItemChoice === "unchecked" ? pastItemIds : [];
  return { ...selectItems(draft, overriddenIds, null), pastItemChoice };
}
