import { getReferences, isUpdate, type Mutation } from "./mutation";
import {
  type Delivery,
  PENDING,
  type QueuedMutation,
  type RejectedMutation,
} from "./queuedMutation";

export type Queue = readonly QueuedMutation[];

export function isPending(entry: QueuedMutation): boolean {
  return entry.delivery.status === "pending";
}

export function isRejected(entry: QueuedMutation): entry is RejectedMutation {
  return entry.delivery.status === "rejected";
}

export function isUnsaved(entry: QueuedMutation): boolean {
  return entry.delivery.status !== "acknowledged";
}

/** Returns the oldest pending entry whose required rows all exist on the server. */
export function findNextEntry(queue: Queue): QueuedMutation | undefined {
  const unsavedRowIds = listCreatedRowIds(queue.filter(isUnsaved));
  return queue.find((entry) => isPending(entry) && !requiresAnyRow(entry.mutation, unsavedRowIds));
}

/** Returns the entries that cannot be sent, directly or indirectly, until `entry` is saved. */
export function findDependents(queue: Queue, entry: QueuedMutation): Queue {
  const blockedRowIds = listCreatedRowIds([entry]);
  const dependents: QueuedMutation[] = [];
  for (const candidate of queue) {
    if (requiresAnyRow(candidate.mutation, blockedRowIds)) {
      dependents.push(candidate);
      if (candidate.mutation.kind === "create") {
        blockedRowIds.add(candidate.mutation.rowId);
      }
    }
  }
  return dependents;
}

export function setDelivery(queue: Queue, entryId: number, delivery: Delivery): Queue {
  return queue.map((entry) => (entry.id === entryId ? { ...entry, delivery } : entry));
}

/** Removes an entry together with its dependents. */
export function discardEntry(queue: Queue, entryId: number): Queue {
  const entry = queue.find(({ id }) => id === entryId);
  return entry ? removeEntries(queue, [entry, ...findDependents(queue, entry)]) : queue;
}

/** Removes the acknowledged entries that a snapshot at `cursor` already contains. */
export function removePulledEntries(queue: Queue, cursor: number): Queue {
  return queue.filter(
    ({ delivery }) => delivery.status !== "acknowledged" || delivery.revision > cursor,
  );
}

/**
 * Lets later changes of a row supersede its rejected entry. A deletion discards the entry, and an
 * edit is merged into it, after which it is pending again.
 */
export function supersedeRejections(queue: Queue): Queue {
  return queue.filter(isRejected).reduce(supersedeRejection, queue);
}

function supersedeRejection(queue: Queue, rejected: QueuedMutation): Queue {
  const { mutation } = rejected;
  const laterEntries = queue.filter(
    (entry) =>
      isPending(entry) && entry.id > rejected.id && entry.mutation.rowId === mutation.rowId,
  );
  if (laterEntries.some((entry) => entry.mutation.kind === "delete")) {
    return discardEntry(queue, rejected.id);
  }

  const edits = laterEntries.filter((entry) => isUpdate(entry.mutation));
  const isEditable = mutation.kind === "create" || isUpdate(mutation);
  if (!isEditable || edits.length === 0) {
    return queue;
  }
  const merged = edits.reduce(mergeEdit, rejected);
  return removeEntries(queue, edits).map((entry) => (entry === rejected ? merged : entry));
}

/** The result has the id of `edit`, so that the form that submitted it sees the outcome. */
function mergeEdit({ mutation }: QueuedMutation, edit: QueuedMutation): QueuedMutation {
  const fields = { ...mutation.fields, ...edit.mutation.fields };
  return { ...edit, mutation: { ...mutation, fields } as Mutation, delivery: PENDING };
}

function removeEntries(queue: Queue, entries: Queue): Queue {
  return queue.filter((entry) => !entries.includes(entry));
}

function listCreatedRowIds(entries: Queue): Set<string> {
  const creates = entries.filter(({ mutation }) => mutation.kind === "create");
  return new Set(creates.map(({ mutation }) => mutation.rowId));
}

function requiresAnyRow(mutation: Mutation, rowIds: ReadonlySet<string>): boolean {
  const { courseId, moduleId } = getReferences(mutation);
  const targetId = mutation.kind === "create" ? null : mutation.rowId;
  return [targetId, courseId, moduleId].some((rowId) => rowId && rowIds.has(rowId));
}
