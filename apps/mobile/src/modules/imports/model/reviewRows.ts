import type { CourseDetail } from "./courseDetails";
import type { ItemType } from "./draft";
import type { Review, ReviewEntry } from "./review";

export type ReviewFilter = "all" | "flagged" | "changed" | ItemType;

export interface FilterOption {
  filter: ReviewFilter;
  label: string;
  count: number;
}

interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of the virtualised review list. */
export type ReviewRow = { key: string } & (
  | { kind: "header"; title: string; entries: ReviewEntry[] }
  | ({ kind: "entry"; entry: ReviewEntry } & GroupPosition)
  | ({ kind: "add"; type: ItemType } & GroupPosition)
  | ({ kind: "detail"; detail: CourseDetail } & GroupPosition)
);

const SECTIONS: { type: ItemType; title: string }[] = [
  { type: "sessions", title: "Classes" },
  { type: "assignments", title: "Assignments" },
  { type: "modules", title: "Modules" },
  { type: "resources", title: "Resources" },
];

/** Lists the filters that match at least one item. "All" also counts the course. */
export function listFilterOptions({ entries }: Review): FilterOption[] {
  // Without duplicates every item is new, so that filter would repeat "All".
  const hasDuplicates = entries.some((entry) => entry.isDuplicate);
  const changedCount = hasDuplicates ? filterEntries(entries, "changed").length : 0;
  const options: FilterOption[] = [
    { filter: "all", label: "All", count: entries.length + 1 },
    { filter: "flagged", label: "Check", count: filterEntries(entries, "flagged").length },
    { filter: "changed", label: "New or moved", count: changedCount },
    ...SECTIONS.map(({ type, title }) => ({
      filter: type,
      label: title,
      count: filterEntries(entries, type).length,
    })),
  ];
  return options.filter(({ count }) => count > 0);
}

export function listReviewRows({ entries, details }: Review, filter: ReviewFilter): ReviewRow[] {
  const visibleEntries = filterEntries(entries, filter);
  const itemRows = SECTIONS.flatMap(({ type, title }): ReviewRow[] => {
    const sectionEntries = filterEntries(visibleEntries, type);
    const hasAddRow = filter === "all" || filter === type;
    const rows = listEntryRows(type, sectionEntries, hasAddRow);
    const header: ReviewRow = { kind: "header", key: type, title, entries: sectionEntries };
    return rows.length > 0 ? [header, ...rows] : [];
  });
  return filter === "all" ? [...itemRows, ...listDetailRows(details)] : itemRows;
}

function filterEntries(entries: ReviewEntry[], filter: ReviewFilter): ReviewEntry[] {
  switch (filter) {
    case "all":
      return entries;
    case "flagged":
      return entries.filter((entry) => entry.flagReason !== null);
    case "changed":
      return entries.filter((entry) => !entry.isDuplicate);
    default:
      return entries.filter((entry) => entry.item.type === filter);
  }
}

function listEntryRows(type: ItemType, entries: ReviewEntry[], hasAddRow: boolean): ReviewRow[] {
  const rowCount = entries.length + Number(hasAddRow);
  const rows: ReviewRow[] = entries.map((entry, index) => ({
    kind: "entry",
    key: entry.item.id,
    entry,
    ...getPosition(index, rowCount),
  }));
  if (hasAddRow) {
    rows.push({ kind: "add", key: `add-${type}`, type, ...getPosition(entries.length, rowCount) });
  }
  return rows;
}

function listDetailRows(details: CourseDetail[]): ReviewRow[] {
  const header: ReviewRow = {
    kind: "header",
    key: "details",
    title: "Course details",
    entries: [],
  };
  const rows: ReviewRow[] = details.map((detail, index) => ({
    kind: "detail",
    key: detail.name,
    detail,
    ...getPosition(index, details.length),
  }));
  return rows.length > 0 ? [header, ...rows] : [];
}

function getPosition(index: number, rowCount: number): GroupPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}
