import type { KeyValueStorage } from "./KeyValueStorage";

/** JSON values in one namespace of a `KeyValueStorage`. */
export interface JsonStorage {
  read: <Value>(key: string) => Value | undefined;
  write: (key: string, value: unknown) => void;
  remove: (key: string) => void;
  clear: () => void;
  /** Ignores later writes and removals, such as those that follow a request in flight. */
  close: () => void;
}

export function createJsonStorage(storage: KeyValueStorage, namespace: string): JsonStorage {
  const prefix = `${namespace}/`;
  let isClosed = false;

  return {
    read: (key) => {
      const json = storage.getString(prefix + key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    write: (key, value) => {
      if (!isClosed) {
        storage.set(prefix + key, JSON.stringify(value));
      }
    },
    remove: (key) => {
      if (!isClosed) {
        storage.remove(prefix + key);
      }
    },
    clear: () => {
      const ownKeys = storage.getAllKeys().filter((key) => key.startsWith(prefix));
      ownKeys.forEach((key) => storage.remove(key));
    },
    close: () => {
      isClosed = true;
    },
  };
}
