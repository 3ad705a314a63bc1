import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiError } from "@/api/ApiError";
import type { SyncResponse, User } from "@/api/generated";

import { applyMutation } from "../model/applyMutation";
import { isEmptyUpdate, type Mutation } from "../model/mutation";
import type { Planner } from "../model/planner";
import { discardEntry, type Queue, removePulledEntries, setDelivery } from "../model/queue";
import { createQueuedMutation, type Delivery, type QueuedMutation } from "../model/queuedMutation";
import { applyChanges, createEmptySnapshot, type Snapshot } from "../model/snapshot";
import { supersedeRejections } from "../model/supersedeRejections";
import type { SyncStorage } from "./SyncStorage";

export interface SyncState {
  snapshot: Snapshot;
  queue: Queue;
  /** What screens show: `snapshot` with `queue` applied. */
  planner: Planner;
  /** Whether the device has a connection. */
  isOnline: boolean;
  /** Why the last attempt to synchronize failed. Null after a success. */
  syncError: ApiError | null;
}

/** One account's data on this device. Each change is persisted before it is published. */
export class LocalStore {
  readonly state: StoreApi<SyncState>;
  private lastEntryId: number;

  constructor(
    private readonly storage: SyncStorage,
    user: User,
  ) {
    const snapshot = storage.loadSnapshot() ?? createEmptySnapshot(user);
    const queue = storage.loadQueue();
    this.lastEntryId = Math.max(0, ...queue.map(({ id }) => id));
    this.state = createStore<SyncState>(() => ({
      snapshot,
      queue,
      planner: applyQueue(snapshot, queue),
      isOnline: true,
      syncError: null,
    }));
  }

  /** Returns the new entries. An update without fields gets none. */
  enqueueMutations(mutations: readonly Mutation[]): Queue {
    const { queue } = this.state.getState();
    let { planner } = this.state.getState();
    const entries: QueuedMutation[] = [];

    for (const mutation of mutations.filter((candidate) => !isEmptyUpdate(candidate))) {
      const id = ++this.lastEntryId;
      const entry = createQueuedMutation(mutation, { id, planner, nowMs: Date.now() });
      planner = applyMutation(planner, entry);
      entries.push(entry);
    }
    this.commitQueue([...queue, ...entries], planner);
    return entries;
  }

  setDelivery(entryId: number, delivery: Delivery): void {
    const { queue, planner } = this.state.getState();
    this.commitQueue(setDelivery(queue, entryId, delivery), planner);
  }

  /** Removes entries and their dependents, which undoes them on screen. */
  discardEntries(entryIds: readonly number[]): void {
    const { snapshot, queue } = this.state.getState();
    const remainingQueue = entryIds.reduce(discardEntry, queue);
    this.commitQueue(remainingQueue, applyQueue(snapshot, remainingQueue));
  }

  applyPull(changes: SyncResponse): void {
    const previous = this.state.getState();
    // A full snapshot can follow a restore from backup, which invalidates earlier revisions.
    const pulledRevision = changes.isFullSnapshot ? Infinity : changes.cursor;
    const queue = removePulledEntries(previous.queue, pulledRevision);
    if (changes.cursor === previous.snapshot.cursor && queue.length === previous.queue.length) {
      return;
    }

    const snapshot = applyChanges(previous.snapshot, changes);
    this.storage.savePull(changes, snapshot);
    this.storage.saveQueue(queue);
    this.state.setState({ snapshot, queue, planner: applyQueue(snapshot, queue) });
  }

  /** `planner` is the snapshot with `queue` applied, which callers can derive more cheaply. */
  private commitQueue(queue: Queue, planner: Planner): void {
    const finalQueue = supersedeRejections(queue);
    this.storage.saveQueue(finalQueue);
    this.state.setState(({ snapshot }) => ({
      queue: finalQueue,
      planner: finalQueue === queue ? planner : applyQueue(snapshot, finalQueue),
    }));
  }
}

function applyQueue(snapshot: Snapshot, queue: Queue): Planner {
  return queue.reduce(applyMutation, snapshot.planner);
}

/** Returns whether a write can be expected to reach the server right away. */
export function isServerReachable({ isOnline, syncError }: SyncState): boolean {
  return isOnline && syncError === null;
}
