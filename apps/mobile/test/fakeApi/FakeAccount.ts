import { buildSyncResponse } from "@test/support/builders";

import type { Deletion, ServerFrame, SyncResponse } from "@/api/generated";
import { zResourceType } from "@/api/generated/zod.gen";
import { createEmitter } from "@/lib/createEmitter";
import { findRow, type Planner, type Row } from "@/sync/model/planner";
import { removeRow } from "@/sync/model/removeRow";
import { applyChanges } from "@/sync/model/snapshot";

/** One user's data on the fake server. A test calls its methods to act as another device. */
export class FakeAccount {
  readonly frames = createEmitter<ServerFrame>();
  /** The planner as of revision `index + 1`. */
  private readonly history: Planner[];

  constructor(planner: Planner) {
    this.history = [planner];
  }

  get planner(): Planner {
    return this.history.at(-1)!;
  }

  get revision(): number {
    return this.history.length;
  }

  commitPlanner(planner: Planner): void {
    this.history.push(planner);
    this.frames.emit({ type: "revision_committed", revision: this.revision });
  }

  /** Inserts or replaces rows by id. */
  saveRows(rows: Partial<Pick<SyncResponse, keyof Planner>>): void {
    const { planner, revision } = this;
    const changes = buildSyncResponse({ user: planner.user, ...rows });
    this.commitPlanner(applyChanges({ planner, cursor: revision }, changes).planner);
  }

  deleteRow(type: Deletion["type"], rowId: string): void {
    this.commitPlanner(removeRow(this.planner, type, rowId));
  }

  isDeleted(type: Deletion["type"], rowId: string): boolean {
    const hasExisted = this.history.some((planner) => findRow(planner, type, rowId));
    return hasExisted && !findRow(this.planner, type, rowId);
  }

  readChanges(cursor: number): SyncResponse {
    const { planner } = this;
    const base = this.history[cursor - 1];
    const response = buildSyncResponse({ cursor: this.revision, isFullSnapshot: !base });
    if (!base) {
      return Object.assign(response, planner);
    }

    for (const table of [...zResourceType.options, "sunsetEntries"] as const) {
      const knownRows = new Set<object>(base[table]);
      Object.assign(response, { [table]: planner[table].filter((row) => !knownRows.has(row)) });
    }
    const deletions = zResourceType.options.flatMap((type) =>
      base[type].flatMap(({ id }: Row) => (findRow(planner, type, id) ? [] : [{ type, id }])),
    );
    return { ...response, user: planner.user, deletions };
  }
}
