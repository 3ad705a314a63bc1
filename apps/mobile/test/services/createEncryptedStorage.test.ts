import * as SecureStore from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import { createEncryptedStorage } from "@/services/device/createEncryptedStorage";

jest.mock("expo-secure-store", () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

function getEncryptionKey() {
  return jest.mocked(createMMKV).mock.lastCall?.[0]?.encryptionKey ?? "";
}

test("a new key has the 32 bytes that AES-256 takes", () => {
  jest.mocked(SecureStore.getItem).mockReturnValue(null);

  createEncryptedStorage();

  expect(Buffer.byteLength(getEncryptionKey())).toBe(32);
});

test("a new key is saved in the keychain", () => {
  jest.mocked(SecureStore.getItem).mockReturnValue(null);

  createEncryptedStorage();

  expect(jest.mocked(SecureStore.setItem).mock.lastCall?.[1]).toBe(getEncryptionKey());
});

test("a later launch opens the storage with the saved key", () => {
  jest.mocked(SecureStore.getItem).mockReturnValue("saved-key");

  createEncryptedStorage();

  expect(getEncryptionKey()).toBe("saved-key");
});
