import { createEmitter } from "@/lib/createEmitter";
import type { PushPermission, PushScheduler, ScheduledPush } from "@/services/PushScheduler";

/** A `PushScheduler` that records calls and delivers nothing. */
export class FakePushScheduler implements PushScheduler {
  /** The answer to the permission prompt. */
  promptResult: PushPermission = "granted";
  pushToken: string | null = "fake-push-token";
  /** The id of the notification whose tap launched the app. */
  launchTapId: string | null = null;
  readonly scheduledById = new Map<string, ScheduledPush>();
  readonly calls: { method: "schedule" | "cancel"; id: string }[] = [];
  readonly taps = createEmitter<string>();

  constructor(public permission: PushPermission = "undetermined") {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === "undetermined") {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async schedule(id: string, at: number, title: string, body: string): Promise<void> {
    this.calls.push({ method: "schedule", id });
    this.scheduledById.set(id, { id, at, title, body });
  }

  async cancel(id: string): Promise<void> {
    this.calls.push({ method: "cancel", id });
    this.scheduledById.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.scheduledById.clear();
  }

  async listScheduled(): Promise<ScheduledPush[]> {
    return [...this.scheduledById.values()];
  }

  async getPushToken(): Promise<string | null> {
    return this.pushToken;
  }

  subscribeToTaps(listener: (id: string) => void): () => void {
    if (this.launchTapId !== null) {
      listener(this.launchTapId);
      this.launchTapId = null;
    }
    return this.taps.subscribe(listener);
  }
}
