import { z } from "zod";

const DEFAULT_INVALID_MESSAGE = "Check this field.";

/**
 * Validates a form value with the API's generated schema for that field. An exceeded maximum
 * length has its own message, and any other failure reports `invalidMessage`.
 */
export function createApiRule<Output>(
  apiSchema: z.ZodType<Output>,
  invalidMessage = DEFAULT_INVALID_MESSAGE,
): z.ZodType<Output> {
  return z.transform((value, context) => {
    const result = apiSchema.safeParse(value);
    if (result.success) {
      return result.data;
    }
    for (const issue of result.error.issues) {
      const message = describeMaximumLength(issue) ?? invalidMessage;
      // `continue` lets the form's cross-field checks report in the same pass.
      context.issues.push({ code: "custom", input: value, message, continue: true });
    }
    return z.NEVER;
  });
}

/** Like `createApiRule`, for typed text: it is trimmed, and blank text becomes null. */
export function createTextRule<Output>(
  apiSchema: z.ZodType<Output>,
  invalidMessage?: string,
): z.ZodType<Output> {
  return z.preprocess(
    (text: string) => text.trim() || null,
    createApiRule(apiSchema, invalidMessage),
  );
}

function describeMaximumLength(issue: z.core.$ZodIssue): string | undefined {
  if (issue.code === "too_big" && issue.origin === "string") {
    return `Use at most ${issue.maximum} characters.`;
  }
  if (issue.code === "too_big" && issue.origin === "array") {
    return `List at most ${issue.maximum}.`;
  }
  return undefined;
}
