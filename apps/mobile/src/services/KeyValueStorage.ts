import type { MMKV } from "react-native-mmkv";

/** Synchronous persistent storage. */
export type KeyValueStorage = Pick<
  MMKV,
  "getString" | "set" | "remove" | "getAllKeys" | "clearAll"
>;
