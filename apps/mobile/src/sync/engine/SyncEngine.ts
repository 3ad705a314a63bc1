import { toApiError } from "@/api/ApiError";
import type { ApiClient } from "@/api/createApiClient";
import { pullChanges, type ServerFrame } from "@/api/generated";
import { createEmitter } from "@/lib/createEmitter";
import type { Network } from "@/services/Network";

import type { Mutation } from "../model/mutation";
import { findNextEntry, type Queue } from "../model/queue";
import { PENDING, type QueuedMutation } from "../model/queuedMutation";
import { deliverEntry } from "./deliverEntry";
import { LiveConnection, type LiveConnectionOptions } from "./LiveConnection";
import type { LocalStore, SyncState } from "./LocalStore";
import { RetryTimer } from "./RetryTimer";

interface SyncEngineOptions extends Omit<LiveConnectionOptions, "onFrame"> {
  client: ApiClient;
  store: LocalStore;
}

/** Keeps a `LocalStore` and the server in step, with one request in flight at a time. */
export class SyncEngine {
  readonly store: LocalStore;
  readonly serverFrames = createEmitter<ServerFrame>();
  /** Emits each entry that is discarded because its row or course was deleted elsewhere. */
  readonly droppedEntries = createEmitter<QueuedMutation>();

  private readonly client: ApiClient;
  private readonly network: Network;
  private readonly connection: LiveConnection;
  private readonly retryTimer = new RetryTimer(() => void this.synchronize());
  private isStarted = false;
  private needsPull = false;
  private activeCycle: Promise<boolean> | undefined;
  private unsubscribeFromConnectivity: (() => void) | undefined;

  constructor({ client, store, ...options }: SyncEngineOptions) {
    this.client = client;
    this.store = store;
    this.network = options.network;
    this.connection = new LiveConnection({
      ...options,
      onFrame: (frame) => void this.handleFrame(frame),
    });
  }

  start(): void {
    this.isStarted = true;
    this.unsubscribeFromConnectivity = this.network.subscribeToConnectivity((isOnline) =>
      this.handleConnectivity(isOnline),
    );
    this.reconnect();
  }

  stop(): void {
    this.isStarted = false;
    this.unsubscribeFromConnectivity?.();
    this.retryTimer.cancel();
    this.connection.close();
  }

  reconnect(): void {
    this.retryTimer.resetBackoff();
    this.connection.connect();
    void this.synchronize();
  }

  getState(): SyncState {
    return this.store.state.getState();
  }

  /** Applies `mutations` locally, and sends them as soon as possible. */
  enqueueMutations(mutations: readonly Mutation[]): Queue {
    const entries = this.store.enqueueMutations(mutations);
    // After a failure the retry timer is running, and a write must not bypass its backoff.
    if (entries.length > 0 && !this.getState().syncError) {
      void this.synchronize();
    }
    return entries;
  }

  retryEntry(entryId: number): Promise<boolean> {
    this.store.setDelivery(entryId, PENDING);
    return this.synchronize();
  }

  /** Flushes the queue, then pulls. Resolves to whether both succeeded, and never rejects. */
  synchronize(): Promise<boolean> {
    this.needsPull = true;
    // The cycle clears `activeCycle` when it ends, so it must not start before this assignment.
    this.activeCycle ??= Promise.resolve().then(() => this.runCycle());
    return this.activeCycle;
  }

  private async runCycle(): Promise<boolean> {
    this.retryTimer.cancel();
    try {
      while (this.isStarted && (this.needsPull || findNextEntry(this.getState().queue))) {
        await this.sendNextRequest();
        this.retryTimer.resetBackoff();
        this.store.state.setState({ syncError: null });
      }
      return this.isStarted;
    } catch (error) {
      this.store.state.setState({ syncError: toApiError(error) });
      if (this.isStarted) {
        this.retryTimer.schedule();
      }
      return false;
    } finally {
      this.activeCycle = undefined;
    }
  }

  private async sendNextRequest(): Promise<void> {
    const { client, store } = this;
    const { queue, snapshot } = this.getState();
    const entry = findNextEntry(queue);

    if (entry) {
      this.needsPull = true;
      await deliverEntry(entry, { client, store, onDropped: this.droppedEntries.emit });
    } else {
      this.needsPull = false;
      const { data } = await pullChanges({ client, query: { cursor: snapshot.cursor ?? 0 } });
      store.applyPull(data);
    }
  }

  private handleConnectivity(isOnline: boolean): void {
    const wasOnline = this.getState().isOnline;
    this.store.state.setState({ isOnline });
    if (isOnline && !wasOnline) {
      this.store.state.setState({ syncError: null });
      this.reconnect();
    }
  }

  private async handleFrame(frame: ServerFrame): Promise<void> {
    this.serverFrames.emit(frame);
    // The frame may announce this device's own write, which the active cycle is about to pull.
    await this.activeCycle;
    const cursor = this.getState().snapshot.cursor ?? 0;
    const hasNewRevision = frame.type === "revision_committed" && frame.revision > cursor;
    if (hasNewRevision || frame.type === "ready") {
      await this.synchronize();
    }
  }
}
