import { getReferences, isCourseMove, isUpdate, type Mutation } from "./mutation";
import {
  discardEntry,
  findDependents,
  isPending,
  isRejected,
  type Queue,
  removeEntries,
} from "./queue";
import { PENDING, type QueuedMutation } from "./queuedMutation";

/**
 * Lets later changes of a row supersede its rejected entry. A deletion discards the entry, and an
 * edit is merged into it, after which it is pending again.
 */
export function supersedeRejections(queue: Queue): Queue {
  const rejectedEntries = queue.filter(isRejected);
  const blockedCreates = rejectedEntries
    .flatMap((entry) => findDependents(queue, entry))
    .filter(({ mutation }) => mutation.kind === "create");
  return rejectedEntries.reduce(supersedeRejection, blockedCreates.reduce(unblockMovedItem, queue));
}

/** Creates an item that was moved out of a rejected course directly in its new course. */
function unblockMovedItem(queue: Queue, create: QueuedMutation): Queue {
  const laterEntries = findLaterEntries(queue, create);
  const edits = laterEntries.filter(({ mutation }) => isUpdate(mutation));
  if (!edits.some(({ mutation }) => isCourseMove(mutation))) {
    return queue;
  }
  // The item's entries go last, because its new course may itself be created in the queue.
  return [
    ...removeEntries(queue, [create, ...laterEntries]),
    edits.reduce(mergeEdit, create),
    ...removeEntries(laterEntries, edits),
  ];
}

function supersedeRejection(queue: Queue, rejected: QueuedMutation): Queue {
  const laterEntries = findLaterEntries(queue, rejected);
  if (laterEntries.some(({ mutation }) => mutation.kind === "delete")) {
    return discardEntry(clearModuleLinks(queue, rejected.mutation.rowId), rejected.id);
  }

  const edits = laterEntries.filter(({ mutation }) => canMerge(rejected.mutation, mutation));
  if (edits.length === 0) {
    return queue;
  }
  const merged = edits.reduce(mergeEdit, rejected);
  return removeEntries(queue, edits).map((entry) => (entry === rejected ? merged : entry));
}

/** The items of a deleted module are kept, so they must not be discarded as its dependents. */
function clearModuleLinks(queue: Queue, deletedRowId: string): Queue {
  return queue.map((entry) =>
    getReferences(entry.mutation).moduleId === deletedRowId
      ? { ...entry, mutation: overrideFields(entry.mutation, { moduleId: null }) }
      : entry,
  );
}

/** Returns the pending entries of the same row that follow `earlier`. */
function findLaterEntries(queue: Queue, earlier: QueuedMutation): Queue {
  return queue
    .slice(queue.indexOf(earlier) + 1)
    .filter((entry) => isPending(entry) && entry.mutation.rowId === earlier.mutation.rowId);
}

function canMerge(earlier: Mutation, later: Mutation): boolean {
  return later.kind === "setStatus"
    ? earlier.kind === "setStatus"
    : isUpdate(later) && (earlier.kind === "create" || isUpdate(earlier));
}

/** The result has the id of `edit`, so that the form that submitted it sees the outcome. */
function mergeEdit({ mutation }: QueuedMutation, edit: QueuedMutation): QueuedMutation {
  return { ...edit, mutation: overrideFields(mutation, edit.mutation.fields), delivery: PENDING };
}

function overrideFields(mutation: Mutation, fields: object | null): Mutation {
  return { ...mutation, fields: { ...mutation.fields, ...fields } } as Mutation;
}
