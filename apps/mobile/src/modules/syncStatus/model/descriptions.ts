import { getCodeMessage } from "@/api/errorMessages";
import { getReferences, type Mutation } from "@/sync/model/mutation";
import type { Queue } from "@/sync/model/queue";
import type { QueuedMutation, Rejection } from "@/sync/model/queuedMutation";

const TYPE_LABELS: Record<Mutation["type"], string> = {
  courses: "course",
  sessions: "class time",
  assignments: "assignment",
  modules: "module",
  resources: "resource",
  events: "event",
  user: "profile",
};

/** "New course", "Edited assignment". */
export function describeMutation(mutation: Mutation): string {
  const typeLabel = TYPE_LABELS[mutation.type];
  switch (mutation.kind) {
    case "create":
      return `New ${typeLabel}`;
    case "update":
    case "updateProfile":
      return `Edited ${typeLabel}`;
    case "delete":
      return `Deleted ${typeLabel}`;
    case "setStatus":
      return mutation.fields.status === "done" ? "Marked done" : "Reopened";
    case "setSkippedDate":
      return mutation.fields.isSkipped ? "Skipped class" : "Restored class";
    case "setLeadHours":
      return "Changed reminder time";
  }
}

export function describeRejection({ code }: Rejection): string {
  const message = getCodeMessage(code);
  return code === "course_name_taken" ? `${message} Rename this one to keep it.` : message;
}

export function describeDroppedEntries(entries: Queue): string {
  const [first] = entries;
  const isOneRow = entries.every(({ mutation }) => mutation.rowId === first?.mutation.rowId);
  return first && isOneRow
    ? describeDroppedEntry(first)
    : `${entries.length} changes weren't saved, because their items were deleted on another device.`;
}

function describeDroppedEntry({ mutation, rowName }: QueuedMutation): string {
  const subject = rowName === null ? `Your ${TYPE_LABELS[mutation.type]}` : `“${rowName}”`;
  return getReferences(mutation).courseId
    ? `${subject} wasn't saved, because its course was deleted on another device.`
    : `${subject} was deleted on another device, so your change wasn't saved.`;
}
