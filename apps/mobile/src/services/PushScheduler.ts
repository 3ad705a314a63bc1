export type PushPermission = "undetermined" | "granted" | "denied";

export interface ScheduledPush {
  id: string;
  /** The delivery time, in epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

/** Notifications that the device delivers at a set time, with or without a connection. */
export interface PushScheduler {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Replaces any scheduled notification that has the same `id`. */
  schedule: (id: string, at: number, title: string, body: string) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also removes the notifications that were already delivered. */
  cancelAll: () => Promise<void>;
  listScheduled: () => Promise<ScheduledPush[]>;
  /** Resolves to null when the platform issues no token. */
  getPushToken: () => Promise<string | null>;
  /** Reports the id of each tapped notification, including the one that launched the app. */
  subscribeToTaps: (listener: (id: string) => void) => () => void;
}
