import type { SyncEngine } from "@/sync/engine/SyncEngine";
import { isUnsaved } from "@/sync/model/queue";

import type { StudyContext } from "../model/chatSettings";

/** Sends queued planner edits first, because the server reads `context` from its own rows. */
export async function flushContext(
  syncEngine: SyncEngine,
  context: Partial<StudyContext>,
): Promise<void> {
  if ((context.courseId || context.assignmentId) && syncEngine.getState().queue.some(isUnsaved)) {
    await syncEngine.synchronize();
  }
}
