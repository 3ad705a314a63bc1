import { getRandomBytes } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage } from "../KeyValueStorage";

const KEYCHAIN_ENTRY = "storage-encryption-key";
// MMKV accepts a key of at most 32 bytes, and 24 bytes encode to 32 Base64 characters.
const KEY_BYTE_COUNT = 24;

export function createEncryptedStorage(): KeyValueStorage {
  return createMMKV({
    id: "sundue",
    encryptionType: "AES-256",
    encryptionKey: SecureStore.getItem(KEYCHAIN_ENTRY) ?? createEncryptionKey(),
  });
}

function createEncryptionKey(): string {
  const key = btoa(String.fromCharCode(...getRandomBytes(KEY_BYTE_COUNT)));
  // iOS can prewarm the app while the phone is locked, when the default class is unreadable.
  SecureStore.setItem(KEYCHAIN_ENTRY, key, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
  return key;
}
