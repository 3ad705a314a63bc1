import { z } from "zod";

import type { Assignment, AssignmentKind } from "@/api/generated";
import { zAssignmentCreate } from "@/api/generated/zod.gen";
import { createApiRule, createTextRule } from "@/lib/fieldRules";
import { type ClockTime, type LocalDate, toIsoInstant, toLocalDateTime } from "@/lib/time";

export type AssignmentInput = Pick<Assignment, "title" | "kind" | "dueAt" | "weightPct" | "notes">;

export interface AssignmentFormValues {
  title: string;
  kind: AssignmentKind;
  dueDate: LocalDate | null;
  dueTime: ClockTime;
  weightPct: string;
  notes: string;
}

export const DEFAULT_DUE_TIME = "23:59";
const DECIMAL_NUMBER = String.raw`\d+[.,]?\d*|[.,]\d+`;
const PERCENTAGE_PATTERN = new RegExp(String.raw`^%?\s*(${DECIMAL_NUMBER})\s*%?$`);

const apiFields = zAssignmentCreate.required().shape;

export const assignmentValuesSchema = z.object({
  title: createTextRule(apiFields.title, "Enter a title."),
  kind: createApiRule(apiFields.kind),
  dueDate: z.string().nullable(),
  dueTime: z.string(),
  weightPct: z.preprocess(
    parsePercentage,
    createApiRule(apiFields.weightPct, "Enter a number from 0 to 100."),
  ),
  notes: createTextRule(apiFields.notes),
});

export function createAssignmentSchema(timeZone: string): z.ZodType<AssignmentInput> {
  return assignmentValuesSchema.transform((values) => resolveDueAt(values, timeZone));
}

export function toAssignmentFormValues(
  assignment: Partial<AssignmentInput>,
  timeZone: string,
): AssignmentFormValues {
  const due = assignment.dueAt ? toLocalDateTime(assignment.dueAt, timeZone) : undefined;
  return {
    title: assignment.title ?? "",
    kind: assignment.kind ?? "homework",
    dueDate: due?.date ?? null,
    dueTime: due?.time ?? DEFAULT_DUE_TIME,
    weightPct: String(assignment.weightPct ?? ""),
    notes: assignment.notes ?? "",
  };
}

/** Replaces `dueDate` and `dueTime` with the instant that they name in `timeZone`. */
export function resolveDueAt<Values extends Pick<AssignmentFormValues, "dueDate" | "dueTime">>(
  { dueDate, dueTime, ...otherValues }: Values,
  timeZone: string,
): Omit<Values, "dueDate" | "dueTime"> & Pick<Assignment, "dueAt"> {
  const dueAt = dueDate === null ? null : toIsoInstant(dueDate, dueTime, timeZone);
  return { ...otherValues, dueAt };
}

/** Accepts "15", "15 %" and "12,5". Returns null for blank text and NaN for any other text. */
function parsePercentage(text: string): number | null {
  if (text.trim() === "") {
    return null;
  }
  const number = PERCENTAGE_PATTERN.exec(text.trim())?.[1];
  return number === undefined ? NaN : Number(number.replace(",", "."));
}
