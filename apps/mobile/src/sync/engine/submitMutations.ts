import type { Mutation } from "../model/mutation";
import { isRejected } from "../model/queue";
import type { Rejection } from "../model/queuedMutation";
import { isServerReachable, type SyncState } from "./LocalStore";
import type { SyncEngine } from "./SyncEngine";

export const SUBMIT_TIMEOUT_MS = 1000;

/**
 * Enqueues a form's mutations, and waits briefly for the server's answer to the first one. If that
 * is a rejection, the mutations are rolled back so that the form can submit them again. Any later
 * rejection stays in the queue.
 */
export function submitMutations(
  engine: SyncEngine,
  mutations: readonly Mutation[],
): Promise<Rejection | undefined> {
  const rejectedEntries = engine.getState().queue.filter(isRejected);
  const rejectedRowIds = new Set(rejectedEntries.map(({ mutation }) => mutation.rowId));
  const entries = engine.enqueueMutations(mutations);
  // An edit of a rejected entry is merged into it, so a rollback would discard that entry too.
  const rollbackIds = entries
    .filter(({ mutation }) => !rejectedRowIds.has(mutation.rowId))
    .map(({ id }) => id);

  return new Promise((resolve) => {
    const timer = setTimeout(() => stopWaiting(), SUBMIT_TIMEOUT_MS);
    const unsubscribe = engine.store.state.subscribe(checkDelivery);
    checkDelivery(engine.getState());

    function checkDelivery(state: SyncState): void {
      const delivery = state.queue.find(({ id }) => id === entries[0]?.id)?.delivery;
      if (delivery?.status === "rejected") {
        stopWaiting(delivery.rejection);
        // Store listeners are synchronous, so this precedes the request for the next entry.
        engine.store.discardEntries(rollbackIds);
      } else if (delivery?.status !== "pending" || !isServerReachable(state)) {
        stopWaiting();
      }
    }

    function stopWaiting(rejection?: Rejection): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(rejection);
    }
  });
}
