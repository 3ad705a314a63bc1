import type { ResourceType, SunsetEntry, SyncResponse, User } from "@/api/generated";

export type Row<Type extends ResourceType = ResourceType> = SyncResponse[Type][number];

export type Tables = { readonly [Type in ResourceType]: readonly Row<Type>[] };

/** All synced data of one account. It is immutable, so identity shows what has changed. */
export interface Planner extends Tables {
  readonly user: User;
  readonly sunsetEntries: readonly SunsetEntry[];
}

export function createEmptyPlanner(user: User): Planner {
  return {
    user,
    courses: [],
    sessions: [],
    assignments: [],
    modules: [],
    resources: [],
    events: [],
    sunsetEntries: [],
  };
}

export function getRows<Type extends ResourceType>(
  tables: Tables,
  type: Type,
): readonly Row<Type>[] {
  return tables[type];
}

export function findRow<Type extends ResourceType>(
  tables: Tables,
  type: Type,
  rowId: string,
): Row<Type> | undefined {
  return getRows(tables, type).find((row) => row.id === rowId);
}
