import type { Assignment, Course } from "@/api/generated";
import { sortByDueTime } from "@/modules/assignments/model/deadlines";
import { ASSIGNMENT_KIND_LABELS } from "@/modules/assignments/model/labels";

interface IndexEntry<Row> {
  row: Row;
  normalizedText: string;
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

/** An assignment also matches its kind and course, so "bio quiz" finds Biology's quizzes. */
export function buildSearchIndex(
  courses: readonly Course[],
  assignments: readonly Assignment[],
): SearchIndex {
  // Without its course number, "quiz 1" does not match every quiz of BIO 101.
  const courseTexts = new Map(
    courses.map(({ id, name, code }) => [
      id,
      normalizeFields(name, code).replace(NUMBER_PATTERN, ""),
    ]),
  );

  return {
    courses: courses.map((row) => ({
      row,
      normalizedText: normalizeFields(row.name, row.code, row.instructor, row.term),
    })),
    assignments: sortByDueTime(assignments).map((row) => ({
      row,
      normalizedText: [
        normalizeFields(row.title, ASSIGNMENT_KIND_LABELS[row.kind]),
        courseTexts.get(row.courseId),
      ].join(" "),
    })),
  };
}

/** Returns the rows that contain every word of `query`, ignoring case and accents. */
export function findMatches<Row>(entries: readonly IndexEntry<Row>[], query: string): Row[] {
  const words = normalizeFields(query).split(" ");
  return entries
    .filter(({ normalizedText }) => words.every((word) => normalizedText.includes(word)))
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
