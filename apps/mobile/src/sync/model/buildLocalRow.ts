import type { ResourceType } from "@/api/generated";

import type { CreateMutation } from "./mutation";
import type { Row } from "./planner";

const ROW_DEFAULTS: { [Type in ResourceType]: Partial<Row<Type>> } = {
  courses: {
    code: null,
    instructor: null,
    term: null,
    startDate: null,
    endDate: null,
    gradingNotes: null,
    source: "manual",
  },
  sessions: { location: null, intervalWeeks: 1, skippedDates: [] },
  assignments: {
    moduleId: null,
    dueAt: null,
    dueAtSource: "manual",
    weightPct: null,
    notes: null,
    confidence: null,
    status: "open",
    completedAt: null,
    sunsetsAwarded: 0,
  },
  modules: { topics: [], startDate: null },
  resources: { moduleId: null, url: null, note: null },
  events: { courseId: null, note: null },
};

/** Returns the row that screens show until the server's version of it is pulled. */
export function buildLocalRow({ type, rowId, fields }: CreateMutation, createdAt: string): Row {
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  return {
    ...ROW_DEFAULTS[type],
    ...Object.fromEntries(definedFields),
    ...(type === "assignments" && { scheduleChangedAt: createdAt }),
    id: rowId,
    createdAt,
    updatedAt: createdAt,
  } as Row;
}
