import { formatCount } from "@/lib/text";

export type CourseItemCounts = Record<
  "assignments" | "sessions" | "modules" | "resources" | "events",
  number
>;

/** Returns the confirmation's text, which counts what is deleted with the course. */
export function describeCourseDeletion(counts: CourseItemCounts): string {
  const phrases = [
    { count: counts.assignments, noun: "assignment" },
    { count: counts.sessions, noun: "class time" },
    { count: counts.modules, noun: "module" },
    { count: counts.resources, noun: "resource" },
    { count: counts.events, noun: "event" },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));

  const warning = "This can't be undone.";
  return phrases.length === 0 ? warning : `Its ${joinPhrases(phrases)} will go too. ${warning}`;
}

// Hermes has no Intl.ListFormat.
function joinPhrases(phrases: string[]): string {
  return [phrases.slice(0, -1).join(", "), phrases.at(-1)].filter(Boolean).join(" and ");
}
