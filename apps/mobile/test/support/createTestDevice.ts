import { FakePushScheduler } from "@dev/FakePushScheduler";
import type { FakeApi } from "@test/fakeApi/createFakeApi";
import { FakeNetwork } from "@test/fakeApi/FakeNetwork";

import { APP_REDIRECT_URI } from "@/services/AuthBrowser";
import type { Services } from "@/services/Services";

import { createMemoryStorage } from "./createMemoryStorage";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { createFakeFileService } from "./fakeFileService";

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Returns the `Services` of one phone. Its storage outlives the app, as a real phone's does. */
export function createTestDevice(api: FakeApi) {
  return {
    apiUrl: "https://api.sundue.test",
    storage: createMemoryStorage(),
    network: new FakeNetwork(api),
    pushScheduler: new FakePushScheduler("granted"),
    openSystemSettings: jest.fn(),
    files: createFakeFileService(),
    authBrowser: { redirectUri: APP_REDIRECT_URI, openAuthSession: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}
