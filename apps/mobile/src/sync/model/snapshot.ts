import { replaceEqualDeep } from "@tanstack/react-query";

import type { SyncResponse, User } from "@/api/generated";

import { createEmptyPlanner, type Planner } from "./planner";

/** The server's data as of revision `cursor`. */
export interface Snapshot {
  /** Null until the first pull. */
  cursor: number | null;
  planner: Planner;
}

export function createEmptySnapshot(user: User): Snapshot {
  return { cursor: null, planner: createEmptyPlanner(user) };
}

/** Applies a pull. Unchanged rows and tables keep their identity. */
export function applyChanges(snapshot: Snapshot, changes: SyncResponse): Snapshot {
  const base = changes.isFullSnapshot ? createEmptyPlanner(changes.user) : snapshot.planner;
  const deletedIds = new Set(changes.deletions.map(({ id }) => id));

  return {
    cursor: changes.cursor,
    planner: {
      user: replaceEqualDeep(base.user, changes.user),
      courses: mergeRows(base.courses, changes.courses, deletedIds),
      sessions: mergeRows(base.sessions, changes.sessions, deletedIds),
      assignments: mergeRows(base.assignments, changes.assignments, deletedIds),
      modules: mergeRows(base.modules, changes.modules, deletedIds),
      resources: mergeRows(base.resources, changes.resources, deletedIds),
      events: mergeRows(base.events, changes.events, deletedIds),
      sunsetEntries: mergeRows(base.sunsetEntries, changes.sunsetEntries, deletedIds),
    },
  };
}

function mergeRows<Item extends { id: string }>(
  rows: readonly Item[],
  changedRows: readonly Item[],
  deletedIds: ReadonlySet<string>,
): readonly Item[] {
  if (changedRows.length === 0 && !rows.some((row) => deletedIds.has(row.id))) {
    return rows;
  }

  const unmergedRows = new Map(changedRows.map((row) => [row.id, row]));
  const mergedRows: Item[] = [];
  for (const row of rows) {
    if (!deletedIds.has(row.id)) {
      mergedRows.push(unmergedRows.get(row.id) ?? row);
      unmergedRows.delete(row.id);
    }
  }
  return [...mergedRows, ...unmergedRows.values()];
}
