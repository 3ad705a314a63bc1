import type { Mutation } from "../model/mutation";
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
  const [firstEntry] = engine.enqueueMutations(mutations);

  return new Promise((resolve) => {
    const timer = setTimeout(() => stopWaiting(), SUBMIT_TIMEOUT_MS);
    const unsubscribe = engine.store.state.subscribe(checkDelivery);
    checkDelivery(engine.getState());

    function checkDelivery(state: SyncState): void {
      const delivery = state.queue.find(({ id }) => id === firstEntry?.id)?.delivery;
      if (delivery?.status === "rejected") {
        stopWaiting(delivery.rejection);
        // Store listeners are synchronous, so this precedes the request for the next entry.
        rollBackMutations(engine, mutations);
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

/** Keeps a mutation that was merged into an earlier entry, which would be discarded with it. */
function rollBackMutations(engine: SyncEngine, mutations: readonly Mutation[]): void {
  const entries = engine.getState().queue.filter(({ mutation }) => mutations.includes(mutation));
  engine.store.discardEntries(entries.map(({ id }) => id));
}
