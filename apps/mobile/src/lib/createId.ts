import { randomUUID } from "expo-crypto";

/** Returns the id of a new row. The app generates ids so that a retried create is idempotent. */
export function createId(): string {
  return randomUUID();
}
