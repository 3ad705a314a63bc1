import type { AssignmentStatus, ReminderLeadHours, ResourceType, User } from "@/api/generated";
import { createId } from "@/lib/createId";
import type { LocalDate } from "@/lib/time";

import { findChangedFields } from "./model/findChangedFields";
import type {
  CreateMutation,
  DeleteMutation,
  LeadHoursMutation,
  NewRowFields,
  ProfileChanges,
  ProfileMutation,
  RowChanges,
  SkippedDateMutation,
  StatusMutation,
  UpdateMutation,
} from "./model/mutation";
import type { Row } from "./model/planner";

/** The result's `rowId` is the id of the new row. */
export function buildCreate<Type extends ResourceType>(
  type: Type,
  fields: NewRowFields<Type>,
): CreateMutation<Type> {
  return { kind: "create", type, rowId: createId(), fields };
}

/**
 * Keeps only the `values` that differ from `original`, which is the row as the student saw it.
 * Another device's edits of the other fields therefore survive.
 */
export function buildUpdate<Type extends ResourceType>(
  type: Type,
  original: Row<Type>,
  values: RowChanges<Type>,
): UpdateMutation<Type> {
  return { kind: "update", type, rowId: original.id, fields: findChangedFields(original, values) };
}

export function buildDelete(type: ResourceType, rowId: string): DeleteMutation {
  return { kind: "delete", type, rowId, fields: null };
}

/** `completedAt` restores an earlier completion, with its early bonus and its streak day. */
export function buildStatusChange(
  assignmentId: string,
  status: AssignmentStatus,
  completedAt?: string,
): StatusMutation {
  return {
    kind: "setStatus",
    type: "assignments",
    rowId: assignmentId,
    fields: { status, completedAt },
  };
}

export function buildProfileUpdate(original: User, values: ProfileChanges): ProfileMutation {
  const fields = findChangedFields(original, values);
  return { kind: "updateProfile", type: "user", rowId: original.id, fields };
}

export function buildSkippedDateChange(
  sessionId: string,
  date: LocalDate,
  isSkipped: boolean,
): SkippedDateMutation {
  return {
    kind: "setSkippedDate",
    type: "sessions",
    rowId: sessionId,
    fields: { date, isSkipped },
  };
}

export function buildLeadHoursChange(
  userId: string,
  leadHours: Partial<ReminderLeadHours>,
): LeadHoursMutation {
  return { kind: "setLeadHours", type: "user", rowId: userId, fields: leadHours };
}
