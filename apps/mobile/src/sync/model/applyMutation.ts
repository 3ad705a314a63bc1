import type { Assignment, ResourceType } from "@/api/generated";

import { buildLocalRow } from "./buildLocalRow";
import {
  type CreateMutation,
  getReferences,
  type LeadHoursMutation,
  type Mutation,
  type SkippedDateMutation,
  type StatusMutation,
  type UpdateMutation,
} from "./mutation";
import { findRow, getRows, type Planner } from "./planner";
import type { QueuedMutation } from "./queuedMutation";
import { removeRow } from "./removeRow";

/** Returns `planner` as it is expected to be after the server has applied the mutation. */
export function applyMutation(
  planner: Planner,
  { mutation, updatedAt }: Pick<QueuedMutation, "mutation" | "updatedAt">,
): Planner {
  if (requiresMissingCourse(planner, mutation)) {
    return planner;
  }
  switch (mutation.kind) {
    case "create":
      return applyCreate(planner, mutation, updatedAt);
    case "update":
      return applyUpdate(planner, mutation, updatedAt);
    case "setStatus":
      return applyStatus(planner, mutation, updatedAt);
    case "setSkippedDate":
      return applySkippedDate(planner, mutation, updatedAt);
    case "setLeadHours":
      return applyLeadHours(planner, mutation, updatedAt);
    case "delete":
      return removeRow(planner, mutation.type, mutation.rowId);
    case "updateProfile":
      return { ...planner, user: { ...planner.user, ...mutation.fields, updatedAt } };
  }
}

/** An event's course is optional. The server refuses any other item of a deleted course. */
function requiresMissingCourse(planner: Planner, mutation: Mutation): boolean {
  const { courseId } = getReferences(mutation);
  if (!courseId || mutation.type === "events") {
    return false;
  }
  return !findRow(planner, "courses", courseId);
}

function applyCreate(planner: Planner, mutation: CreateMutation, createdAt: string): Planner {
  const { type, rowId } = mutation;
  if (findRow(planner, type, rowId)) {
    return planner;
  }
  return { ...planner, [type]: [...planner[type], buildLocalRow(mutation, createdAt)] };
}

function applyUpdate(planner: Planner, mutation: UpdateMutation, updatedAt: string): Planner {
  const { type, rowId, fields } = mutation;
  const changesSchedule = type === "assignments" && ("dueAt" in fields || "kind" in fields);
  return setFields(planner, type, rowId, {
    ...fields,
    ...(changesSchedule && { scheduleChangedAt: updatedAt }),
    updatedAt,
  });
}

function applyStatus(planner: Planner, mutation: StatusMutation, updatedAt: string): Planner {
  const fields: Partial<Assignment> =
    mutation.fields.status === "done"
      ? { status: "done", completedAt: mutation.fields.completedAt ?? updatedAt }
      : { status: "open", completedAt: null, sunsetsAwarded: 0 };
  return setFields(planner, "assignments", mutation.rowId, { ...fields, updatedAt });
}

function applySkippedDate(
  planner: Planner,
  mutation: SkippedDateMutation,
  updatedAt: string,
): Planner {
  const { date, isSkipped } = mutation.fields;
  const storedDates = findRow(planner, "sessions", mutation.rowId)?.skippedDates ?? [];
  const otherDates = storedDates.filter((storedDate) => storedDate !== date);
  const skippedDates = isSkipped ? [...otherDates, date].sort() : otherDates;
  return setFields(planner, "sessions", mutation.rowId, { skippedDates, updatedAt });
}

function applyLeadHours(planner: Planner, mutation: LeadHoursMutation, updatedAt: string): Planner {
  const reminderLeadHours = { ...planner.user.reminderLeadHours, ...mutation.fields };
  return { ...planner, user: { ...planner.user, reminderLeadHours, updatedAt } };
}

function setFields(planner: Planner, type: ResourceType, rowId: string, fields: object): Planner {
  const rows = getRows(planner, type).map((row) =>
    row.id === rowId ? { ...row, ...fields } : row,
  );
  return { ...planner, [type]: rows };
}
