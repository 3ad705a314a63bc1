import type * as api from "@/api/generated";
import { zResourceType } from "@/api/generated/zod.gen";
import { applyMutation } from "@/sync/model/applyMutation";
import { getReferences, type Mutation } from "@/sync/model/mutation";
import { findRow, type Row } from "@/sync/model/planner";
import { buildSkippedDateChange } from "@/sync/mutationBuilders";

import type { FakeAccount } from "./FakeAccount";
import { type FakeServer, HttpError } from "./FakeServer";

interface RowWrite {
  url: `/${api.ResourceType}` | `/${api.ResourceType}/{id}`;
  body: { id: string; updatedAt: string };
}

export function addPlannerRoutes(server: FakeServer): void {
  server.addRoute<api.PullChangesData, api.SyncResponse>("GET /sync", ({ query }, account) =>
    account.readChanges(Number(query.get("cursor"))),
  );
  zResourceType.options.forEach((type) => addRowRoutes(server, type));
}

function addRowRoutes(server: FakeServer, type: api.ResourceType): void {
  const editTimesByField = new Map<string, string>();

  server.addRoute<RowWrite, Row>(`POST /${type}`, ({ body }, account) => {
    const { id: rowId, updatedAt, ...fields } = body;
    return writeRow(account, { kind: "create", type, rowId, fields } as Mutation, updatedAt);
  });

  server.addRoute<RowWrite, Row>(`PATCH /${type}/{id}`, ({ path, body }, account) => {
    const { id: rowId } = getStoredRow(account, type, path.id!);
    const { updatedAt, skippedDates, ...changes } = body as api.ClassSessionUpdate;
    if (skippedDates) {
      const [date, isSkipped] = Object.entries(skippedDates)[0]!;
      return writeRow(account, buildSkippedDateChange(rowId, date, isSkipped), updatedAt);
    }

    const newerChanges = Object.entries(changes).filter(
      ([name]) => updatedAt >= (editTimesByField.get(`${rowId}.${name}`) ?? ""),
    );
    newerChanges.forEach(([name]) => editTimesByField.set(`${rowId}.${name}`, updatedAt));
    const fields = Object.fromEntries(newerChanges);
    return writeRow(account, { kind: "update", type, rowId, fields } as Mutation, updatedAt);
  });

  server.addRoute<RowWrite, void>(`DELETE /${type}/{id}`, ({ path }, account) =>
    account.deleteRow(type, path.id!),
  );

  function writeRow(account: FakeAccount, mutation: Mutation, updatedAt: string): Row {
    const { courseId } = getReferences(mutation);
    if (courseId && type !== "events") {
      getStoredRow(account, "courses", courseId);
    }

    const planner = applyMutation(account.planner, { mutation, updatedAt });
    const row = findRow(planner, type, mutation.rowId)!;
    if (
      "name" in row &&
      planner.courses.some((other) => other !== row && other.name === row.name)
    ) {
      throw buildCourseNameError();
    }
    account.commitPlanner(planner);
    return row;
  }
}

export function getStoredRow<Type extends api.ResourceType>(
  account: FakeAccount,
  type: Type,
  rowId: string,
): Row<Type> {
  const row = findRow(account.planner, type, rowId);
  if (row) {
    return row;
  }
  throw account.isDeleted(type, rowId)
    ? new HttpError(410, "row_deleted")
    : new HttpError(404, "not_found");
}

function buildCourseNameError(): HttpError {
  const code = "course_name_taken";
  return new HttpError(409, code, { fieldErrors: [{ field: "name", code, message: code }] });
}
