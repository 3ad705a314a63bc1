import { getReferences, isCourseMove, type Mutation } from "./mutation";
import type { Delivery, QueuedMutation, RejectedMutation } from "./queuedMutation";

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

/** Returns the oldest pending entry that does not have to wait for an earlier, unsaved one. */
export function findNextEntry(queue: Queue): QueuedMutation | undefined {
  const unsavedEntries = queue.filter(isUnsaved);
  const unsavedRowIds = listCreatedRowIds(unsavedEntries);
  return unsavedEntries.find(
    (entry, index) =>
      isPending(entry) &&
      !requiresAnyRow(entry.mutation, unsavedRowIds) &&
      !wouldDeleteMovedItem(entry.mutation, unsavedEntries.slice(0, index)),
  );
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

export function removeEntries(queue: Queue, entries: Queue): Queue {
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

/** Deleting a course also deletes each item whose move out of it has not reached the server. */
function wouldDeleteMovedItem({ kind, type }: Mutation, earlierEntries: Queue): boolean {
  const isCourseDeletion = kind === "delete" && type === "courses";
  return isCourseDeletion && earlierEntries.some(({ mutation }) => isCourseMove(mutation));
}
