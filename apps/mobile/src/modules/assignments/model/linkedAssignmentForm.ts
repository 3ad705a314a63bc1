import { z } from "zod";

import type { Assignment } from "@/api/generated";
import type { LocalDate } from "@/lib/time";

import {
  type AssignmentFormValues,
  type AssignmentInput,
  assignmentValuesSchema,
  resolveDueAt,
} from "./assignmentForm";
import { findRepeatError, listWeeklyDates, numberTitle } from "./weeklyRepeats";

export type LinkedAssignmentInput = AssignmentInput & Pick<Assignment, "courseId" | "moduleId">;

/** An assignment's own fields, and its links to a stored course and module. */
export interface LinkedAssignmentValues extends AssignmentFormValues {
  courseId: string | null;
  moduleId: string | null;
}

export interface AssignmentSeriesValues extends LinkedAssignmentValues {
  repeatUntil: LocalDate | null;
}

const linkedValuesSchema = assignmentValuesSchema.extend({
  courseId: z.string("Choose a course."),
  moduleId: z.string().nullable(),
});

const seriesValuesSchema = linkedValuesSchema
  .extend({ repeatUntil: z.string().nullable() })
  .superRefine(({ dueDate, repeatUntil }, context) => {
    const message = dueDate && findRepeatError(dueDate, repeatUntil);
    if (message) {
      context.addIssue({ code: "custom", path: ["repeatUntil"], message });
    }
  });

export function createLinkedAssignmentSchema(timeZone: string): z.ZodType<LinkedAssignmentInput> {
  return linkedValuesSchema.transform((values) => resolveDueAt(values, timeZone));
}

/** Outputs one assignment, or a numbered one for each week up to `repeatUntil`. */
export function createAssignmentSeriesSchema(timeZone: string): z.ZodType<LinkedAssignmentInput[]> {
  return seriesValuesSchema
    .transform((values) => expandSeries(values).map((item) => resolveDueAt(item, timeZone)))
    .refine((series) => series.every(({ title }) => isValidTitle(title)), {
      path: ["title"],
      error: "Shorten the title to leave room for its number.",
    });
}

function expandSeries({
  repeatUntil,
  ...values
}: z.output<typeof seriesValuesSchema>): z.output<typeof linkedValuesSchema>[] {
  if (values.dueDate === null || repeatUntil === null) {
    return [values];
  }
  return listWeeklyDates(values.dueDate, repeatUntil).map((dueDate, index) => ({
    ...values,
    title: numberTitle(values.title, index),
    dueDate,
  }));
}

function isValidTitle(title: string): boolean {
  return assignmentValuesSchema.shape.title.safeParse(title).success;
}
