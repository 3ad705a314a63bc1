/** "1 task", "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot: "BIO 101 · Hale 204". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

// On Hermes, each call of localeCompare constructs a collator.
const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders text as a reader expects: "Quiz 2" precedes "Quiz 10". */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}
