import type { Queue } from "@/sync/model/queue";

/** Returns the assignments that are done on this device, but whose award is not yet pulled. */
export function findPendingCompletionIds(queue: Queue): Set<string> {
  const assignmentIds = new Set<string>();
  for (const { mutation } of queue) {
    if (mutation.kind === "setStatus" && mutation.fields.status === "done") {
      assignmentIds.add(mutation.rowId);
    } else if (mutation.kind === "setStatus") {
      assignmentIds.delete(mutation.rowId);
    }
  }
  return assignmentIds;
}
