import type { SyncResponse } from "@/api/generated";
import type { JsonStorage } from "@/services/JsonStorage";

import type { Queue } from "../model/queue";
import { applyChanges, type Snapshot } from "../model/snapshot";

const QUEUE_KEY = "queue";
const SNAPSHOT_KEY = "snapshot";
const JOURNAL_KEY = "journal";

export const MAX_JOURNAL_LENGTH = 20;

/**
 * Persists the queue and the snapshot. A large snapshot exceeds a megabyte, so each pull is
 * appended to a journal, and the snapshot is rewritten only when the journal is full.
 */
export class SyncStorage {
  constructor(private readonly storage: JsonStorage) {}

  loadQueue(): Queue {
    return this.storage.read<Queue>(QUEUE_KEY) ?? [];
  }

  saveQueue(queue: Queue): void {
    this.storage.write(QUEUE_KEY, queue);
  }

  loadSnapshot(): Snapshot | undefined {
    const snapshot = this.storage.read<Snapshot>(SNAPSHOT_KEY);
    return snapshot && this.loadJournal().reduce(applyChanges, snapshot);
  }

  /** `snapshot` is the result of applying `changes`. */
  savePull(changes: SyncResponse, snapshot: Snapshot): void {
    const journal = this.loadJournal();
    if (!changes.isFullSnapshot && journal.length < MAX_JOURNAL_LENGTH) {
      this.storage.write(JOURNAL_KEY, [...journal, changes]);
      return;
    }
    // In this order, a crash between the two steps leaves an older but consistent snapshot.
    this.storage.remove(JOURNAL_KEY);
    this.storage.write(SNAPSHOT_KEY, snapshot);
  }

  private loadJournal(): SyncResponse[] {
    return this.storage.read<SyncResponse[]>(JOURNAL_KEY) ?? [];
  }
}
