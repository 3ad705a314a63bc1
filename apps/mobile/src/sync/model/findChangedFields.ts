const INSTANT_FIELDS = new Set(["dueAt", "startAt", "endAt"]);

/** Returns the entries of `values` that are defined and differ from those of `original`. */
export function findChangedFields<Values extends object>(
  original: Record<string, unknown>,
  values: Values,
): Values {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== undefined && !isSameValue(name, original[name], value),
  );
  return Object.fromEntries(changedEntries) as Values;
}

function isSameValue(fieldName: string, first: unknown, second: unknown): boolean {
  // The server omits zero milliseconds, and `toISOString` does not.
  if (INSTANT_FIELDS.has(fieldName) && typeof first === "string" && typeof second === "string") {
    return Date.parse(first) === Date.parse(second);
  }
  return JSON.stringify(first) === JSON.stringify(second);
}
