import type {
  AssignmentCreate,
  AssignmentStatus,
  AssignmentUpdate,
  CalendarEventCreate,
  CalendarEventUpdate,
  ClassSessionCreate,
  ClassSessionUpdate,
  CourseCreate,
  CourseModuleCreate,
  CourseModuleUpdate,
  CourseUpdate,
  ReminderLeadHours,
  ResourceCreate,
  ResourceType,
  ResourceUpdate,
  UserUpdate,
} from "@/api/generated";
import type { LocalDate } from "@/lib/time";

interface RequestBodies {
  courses: { create: CourseCreate; update: CourseUpdate };
  sessions: { create: ClassSessionCreate; update: Omit<ClassSessionUpdate, "skippedDates"> };
  assignments: { create: AssignmentCreate; update: AssignmentUpdate };
  modules: { create: CourseModuleCreate; update: CourseModuleUpdate };
  resources: { create: ResourceCreate; update: ResourceUpdate };
  events: { create: CalendarEventCreate; update: CalendarEventUpdate };
}

export type NewRowFields<Type extends ResourceType> = Omit<
  RequestBodies[Type]["create"],
  "id" | "updatedAt"
>;

export type RowChanges<Type extends ResourceType> = Omit<
  RequestBodies[Type]["update"],
  "updatedAt"
>;

export type ProfileChanges = Omit<UserUpdate, "updatedAt" | "reminderLeadHours">;

interface MutationOf<Kind, Type, Fields> {
  kind: Kind;
  type: Type;
  rowId: string;
  fields: Fields;
}

export type CreateMutation<Type extends ResourceType = ResourceType> = {
  [Each in Type]: MutationOf<"create", Each, NewRowFields<Each>>;
}[Type];

export type UpdateMutation<Type extends ResourceType = ResourceType> = {
  [Each in Type]: MutationOf<"update", Each, RowChanges<Each>>;
}[Type];

export type DeleteMutation = MutationOf<"delete", ResourceType, null>;
export type StatusMutation = MutationOf<
  "setStatus",
  "assignments",
  { status: AssignmentStatus; completedAt?: string }
>;
export type ProfileMutation = MutationOf<"updateProfile", "user", ProfileChanges>;

// These change one key of a field, so that two devices can each change a different key.
export type SkippedDateMutation = MutationOf<
  "setSkippedDate",
  "sessions",
  { date: LocalDate; isSkipped: boolean }
>;
export type LeadHoursMutation = MutationOf<"setLeadHours", "user", Partial<ReminderLeadHours>>;

/** One write, as plain data that can be stored, applied locally and sent. */
export type Mutation =
  | CreateMutation
  | UpdateMutation
  | DeleteMutation
  | StatusMutation
  | ProfileMutation
  | SkippedDateMutation
  | LeadHoursMutation;

export interface References {
  courseId?: string | null;
  moduleId?: string | null;
}

/** Returns the foreign keys that `mutation` sets. */
export function getReferences({ fields }: Mutation): References {
  return (fields ?? {}) as References;
}

export function isUpdate(mutation: Mutation): mutation is UpdateMutation | ProfileMutation {
  return mutation.kind === "update" || mutation.kind === "updateProfile";
}

export function isEmptyUpdate(mutation: Mutation): boolean {
  return isUpdate(mutation) && Object.keys(mutation.fields).length === 0;
}

export function isCourseMove(mutation: Mutation): boolean {
  return mutation.kind === "update" && "courseId" in mutation.fields;
}
