import type { ApiError } from "@/api/ApiError";
import type { User } from "@/api/generated";

import type { Mutation } from "./mutation";
import { findRow, type Planner, type Row } from "./planner";

export type Rejection = Pick<ApiError, "code" | "fieldErrors">;

export type Delivery =
  | { status: "pending"; serverErrorCount: number }
  | { status: "acknowledged"; revision: number }
  | { status: "rejected"; rejection: Rejection };

export const PENDING: Delivery = { status: "pending", serverErrorCount: 0 };

export interface QueuedMutation {
  /** Unique within the queue. */
  id: number;
  mutation: Mutation;
  /** When the student made the change. The newer of two edits of one field wins. */
  updatedAt: string;
  /** The row's name or title, which is still needed for messages after the row is deleted. */
  rowName: string | null;
  delivery: Delivery;
}

export interface RejectedMutation extends QueuedMutation {
  delivery: Extract<Delivery, { status: "rejected" }>;
}

export function createQueuedMutation(
  mutation: Mutation,
  { id, planner, nowMs }: { id: number; planner: Planner; nowMs: number },
): QueuedMutation {
  const target = findTarget(planner, mutation);
  // With a slow device clock, an edit would otherwise lose to the version that it replaces.
  const earliestMs = target ? Date.parse(target.updatedAt) + 1 : 0;
  return {
    id,
    mutation,
    updatedAt: new Date(Math.max(nowMs, earliestMs)).toISOString(),
    rowName: getName(mutation.fields) ?? getName(target),
    delivery: PENDING,
  };
}

function findTarget(planner: Planner, { type, rowId }: Mutation): Row | User | undefined {
  return type === "user" ? planner.user : findRow(planner, type, rowId);
}

function getName(fields: object | null | undefined): string | null {
  const { name, title }: { name?: string; title?: string } = fields ?? {};
  return name ?? title ?? null;
}
