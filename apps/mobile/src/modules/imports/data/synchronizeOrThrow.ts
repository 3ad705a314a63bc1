import { toApiError } from "@/api/ApiError";
import type { SyncEngine } from "@/sync/engine/SyncEngine";

/** Flushes the queue and pulls. Rejects with the cause if either fails. */
export async function synchronizeOrThrow(engine: SyncEngine): Promise<void> {
  if (!(await engine.synchronize())) {
    throw toApiError(engine.getState().syncError);
  }
}
