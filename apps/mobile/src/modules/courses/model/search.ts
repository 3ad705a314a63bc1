import type { Assignment, Course } from "@/api/generated";
import { sortByDueTime } from "@/modules/assignments/model/deadlines";
import { ASSIGNMENT_KIND_LABELS } from "@/modules/assignments/model/labels";

interface IndexEntry<Row> {
  row: Row;
  normalizedText: string;
  /** Words that match only in full, so that "quiz 1" does not find every quiz of BIO 101. */
  wholeWords?: string[];
}

export interface SearchIndex {
  courses: IndexEntry<Course>[];
  assignments: IndexEntry<Assignment>[];
}

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
// iOS types curly apostrophes, and syllabi use either kind.
const APOSTROPHE_PATTERN = /['’]/g;
const NUMBER_PATTERN = /\d+/g;
const WHITESPACE_PATTERN = /\s+/g;

export function buildSearchIndex(
  courses: readonly Course[],
  assignments: readonly Assignment[],
): SearchIndex {
  const courseTexts = new Map(
    courses.map(({ id, name, code }) => [id, normalizeFields(name, code)]),
  );

  return {
    courses: courses.map((row) => ({
      row,
      normalizedText: normalizeFields(row.name, row.code, row.instructor, row.term),
    })),
    assignments: sortByDueTime(assignments).map((row) =>
      indexAssignment(row, courseTexts.get(row.courseId) ?? ""),
    ),
  };
}

/** An assignment also matches its kind and course, so "bio quiz" finds Biology's quizzes. */
function indexAssignment(row: Assignment, courseText: string): IndexEntry<Assignment> {
  const ownText = normalizeFields(row.title, ASSIGNMENT_KIND_LABELS[row.kind]);
  return {
    row,
    normalizedText: `${ownText} ${courseText.replace(NUMBER_PATTERN, "")}`,
    wholeWords: courseText.match(NUMBER_PATTERN) ?? [],
  };
}

/** Returns the rows that contain every word of `query`, ignoring case and accents. */
export function findMatches<Row>(entries: readonly IndexEntry<Row>[], query: string): Row[] {
  const words = normalizeFields(query).split(" ");
  return entries
    .filter(({ normalizedText, wholeWords }) =>
      words.every((word) => normalizedText.includes(word) || wholeWords?.includes(word)),
    )
    .map(({ row }) => row);
}

/** Numbers become words of their own, so "BIO101" equals "BIO 101". */
function normalizeFields(...fields: (string | null)[]): string {
  return fields
    .join(" ")
    .normalize("NFD")
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, "")
    .replace(APOSTROPHE_PATTERN, "")
    .replace(NUMBER_PATTERN, " $& ")
    .replace(WHITESPACE_PATTERN, " ")
    .trim();
}
